import { createApi } from '@reduxjs/toolkit/query/react';

const TAG_TYPES = [
  'Show',
  'Alignment',
  'Plan',
  'Pose',
  'CheckIn',
  'Photo',
  'Metric',
  'Measurement',
];

/** Tags of a query that returns check-ins or keepers, which include their show and weight. */
export const CHECK_IN_TAGS = ['Show', 'CheckIn', 'Photo', 'Measurement'];

/** An endpoint's `query` returns the operation to run: a function of the services. */
async function runOperation(operation, { extra: services }) {
  try {
    return { data: (await operation(services)) ?? null };
  } catch (error) {
    services.logger.logError(error);
    return { error: { code: error.code ?? null, message: error.message } };
  }
}

/** The cache over the database. Each feature injects its own endpoints. */
export const libraryApi = createApi({
  baseQuery: runOperation,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});

/** Returns the `query` of an endpoint that calls operation(services, argument). */
export function callOperation(operation) {
  return (argument) => (services) => operation(services, argument);
}

/** Returns the `query` of an endpoint that calls repositoryFunction(database, argument). */
export function callRepository(repositoryFunction) {
  return callOperation(({ database }, argument) => repositoryFunction(database, argument));
}

/** Returns an infinite query definition that adds `limit` and `offset` to the argument of query. */
export function paginateQuery(query, pageSize) {
  return {
    query: ({ queryArg, pageParam }) => query({ ...queryArg, limit: pageSize, offset: pageParam }),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage, _pages, offset) =>
        lastPage.length === pageSize ? offset + pageSize : undefined,
    },
  };
}
