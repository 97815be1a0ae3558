import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { TableRecord } from '@toeboard/shared';
import { useAppDispatch } from '../../../hooks';
import { callBackend } from '../../../store';
import { findNextPageRequest, mergePages, type PageRequest, type TablePage } from './searchPages';
import type { ServerSearch } from './serverSearch';

const STALE_TIME_MS = 5 * 60_000;

function selectRecords({ pages }: InfiniteData<TablePage[]>): TableRecord[] {
  return mergePages(pages.flat());
}

/** The first fetch loads a page of every table, and each later fetch one more page of one table. */
export function useSearchQuery(
  { tables, filter }: ServerSearch,
  isEnabled: boolean,
): UseInfiniteQueryResult<TableRecord[]> {
  const dispatch = useAppDispatch();

  async function fetchPage(
    { table, cursor }: PageRequest,
    signal: AbortSignal,
  ): Promise<TablePage> {
    const query = { ...filter, cursor };
    const page = await dispatch(
      callBackend((backend, options) => backend.searchRecords(table, query, options), signal),
    );
    return { ...page, table };
  }

  return useInfiniteQuery({
    queryKey: ['search', tables, filter],
    enabled: isEnabled,
    initialPageParam: tables.map((table): PageRequest => ({ table })),
    queryFn: ({ pageParam, signal }) =>
      Promise.all(pageParam.map((request) => fetchPage(request, signal))),
    getNextPageParam: (_lastPages, allPages) => {
      const request = findNextPageRequest(allPages.flat());
      return request && [request];
    },
    select: selectRecords,
    // A refetch repeats every loaded page, and the records outside the cache seldom change.
    staleTime: STALE_TIME_MS,
  });
}
