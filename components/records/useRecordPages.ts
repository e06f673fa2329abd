import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {getRecordPage, type RecordListing} from '../../database/recordsList';
import {records} from '../../database/schema/records';
import {useDatabase} from '../../database/useLiveQuery';

/** The shelf or wantlist, loaded a page at a time and kept up to date. */
export function useRecordPages(listing: RecordListing) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const {status} = listing;
  const {data, isError, refetch, fetchNextPage} = useInfiniteQuery({
    queryKey: ['records', status, listing],
    queryFn: ({pageParam}) =>
      getRecordPage(database.reader, listing, pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  useEffect(
    () =>
      database.subscribe([records], async () => {
        const filters = {queryKey: ['records', status]};
        // A first load in progress may have read the rows before the commit.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      }),
    [database, queryClient, status],
  );

  const loadedRecords = useMemo(
    () => data?.pages.flatMap(page => page.records) ?? [],
    [data],
  );
  return {
    records: loadedRecords,
    /** Undefined until the first page has loaded. */
    counts: data?.pages[0].counts,
    isError,
    retry: () => refetch(),
    loadNextPage: () => fetchNextPage({cancelRefetch: false}),
  };
}

export type RecordPages = ReturnType<typeof useRecordPages>;
