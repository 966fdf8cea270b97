import { useMemo } from 'react';

/** Adds `items` and `loadMore` to the result of an infinite query hook. */
export function usePagedQuery(query) {
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flat() ?? [], [data]);

  function loadMore() {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }

  return { ...query, items, loadMore };
}
