import { addDays, WORKING_SET, type Period, type TableRecord } from '@toeboard/shared';
import { useAppSelector, useDebouncedValue } from '../../../hooks';
import { selectIsOffline } from '../../../store';
import { useTenantToday } from '../../filters/useTenantToday';
import type { RecordFilter } from '../recordFilter';
import { useSearchQuery } from './useSearchQuery';
import { useServerSearch } from './useServerSearch';

/** `partial` means that the server has not been asked yet, or has more pages. */
export type SearchStatus = 'partial' | 'loading' | 'complete' | 'offline' | 'failed';

interface ServerResults {
  records: TableRecord[];
  status: SearchStatus;
  /** Loads the first or the next page, or repeats the request that failed. */
  loadMore: () => void;
}

const TYPING_DELAY_MS = 300;
const NO_RECORDS: TableRecord[] = [];

/** Every record of the last 30 days is cached, so scrolling on need not page through them. */
function excludeCachedDays({ start_date, end_date }: Period, today: string): Period {
  const lastUncachedDate = addDays(today, 1 - WORKING_SET.finishedRetentionDays);
  const maxEndDate = start_date && start_date > lastUncachedDate ? start_date : lastUncachedDate;
  return { start_date, end_date: end_date && end_date < maxEndDate ? end_date : maxEndDate };
}

/** Typed words are searched for at once. Without any, nothing is requested until `loadMore`. */
export function useServerResults(filter: RecordFilter): ServerResults {
  const today = useTenantToday();
  const isOffline = useAppSelector(selectIsOffline);
  const searchText = filter.searchText.trim();
  const hasWords = searchText !== '';
  const isTyping = useDebouncedValue(searchText, TYPING_DELAY_MS) !== searchText;
  const period = hasWords ? filter.period : excludeCachedDays(filter.period, today);
  const query = useSearchQuery(useServerSearch({ ...filter, period }), hasWords && !isTyping);
  const { data, fetchStatus, isError, isPending, hasNextPage, fetchNextPage, refetch } = query;

  function getStatus(): SearchStatus {
    if (isOffline) return 'offline';
    if (fetchStatus !== 'idle' || isTyping) return 'loading';
    if (isError) return 'failed';
    return isPending || hasNextPage ? 'partial' : 'complete';
  }

  return {
    // An uncached record cannot be opened offline, so it is not listed.
    records: isOffline || !data ? NO_RECORDS : data,
    status: getStatus(),
    loadMore: () => void (hasNextPage ? fetchNextPage : refetch)({ cancelRefetch: false }),
  };
}
