// A long list from the logbook, read a page at a time, that follows the logbook's changes.
import { hashKey, keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { queryClient } from "./queryClient.js";
import { useLogbookQueryOptions } from "./useLogbookQuery.js";
import { useWorld } from "./useRuntime.js";

const FIRST_PAGE = { after: null, limit: 30 };

const itemsOf = (pages) => pages.flatMap(({ items }) => items);

// A change reads every loaded page again. Each page is as long as all before it together, so a
// list scrolled to its thousandth row takes seven reads and not thirty-four.
const pageAfter = ({ next }, pages) => next && { after: next, limit: itemsOf(pages).length };

/**
 * `read(world, { ...request, after, limit })` resolves to `{ items, next }`. While a new request is
 * being read the last answer stays, and `shown` is the request that `items` answer.
 */
export function usePagedRead(name, request, topics, read) {
  const world = useWorld();
  const options = useLogbookQueryOptions([name, request], topics);
  const query = useInfiniteQuery({
    ...options,
    queryFn: async ({ pageParam }) => ({
      ...(await read(world, { ...request, ...pageParam })),
      request,
    }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: pageAfter,
    placeholderData: keepPreviousData,
    gcTime: Infinity,
  });
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const items = useMemo(() => itemsOf(data?.pages ?? []), [data]);

  // A covered list keeps its place for as long as it likes, and one that is left forgets its pages.
  const hash = hashKey(options.queryKey);
  useEffect(
    () => () =>
      queryClient.removeQueries({
        predicate: (cached) => cached.queryHash === hash && cached.getObserversCount() === 0,
      }),
    [hash],
  );

  // The end can be reached during a refresh, so the wish for more waits until that is over.
  const [reached, setReached] = useState(null);
  const wantsMore = reached?.hash === hash && reached.count >= items.length;
  useEffect(() => {
    if (wantsMore && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [wantsMore, hasNextPage, isFetching, error, fetchNextPage]);

  return {
    items,
    shown: data?.pages[0].request ?? null,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => setReached({ hash, count: items.length }),
  };
}
