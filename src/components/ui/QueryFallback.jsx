import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Returns whether every query has data to show. Render QueryFallback otherwise. */
export function hasLoaded(...queries) {
  return queries.every((query) => query.data !== undefined && !query.isError);
}

/** The loading or error state of RTK Query results. */
export default function QueryFallback({ queries }) {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t load this"
      message="Nothing was changed or deleted."
      action={{
        title: 'Try again',
        onPress: () => failedQueries.forEach((query) => query.refetch()),
      }}
    />
  );
}
