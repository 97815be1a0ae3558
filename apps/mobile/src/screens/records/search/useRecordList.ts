import { useEffect, useMemo } from 'react';
import { useAppSelector } from '../../../hooks';
import { selectConfig, selectOnDemandRecordIds } from '../../../store';
import { filterRecordRows, type RecordFilter } from '../recordFilter';
import type { RecordRow } from '../recordRows';
import { combineRows, type ListRow } from './combineRows';
import { useServerResults, type SearchStatus } from './useServerResults';

interface RecordList {
  rows: ListRow[];
  status: SearchStatus;
  loadMore: () => void;
}

/** The cached rows that match `filter`, followed by the server's other matches. */
export function useRecordList(cachedRows: RecordRow[], filter: RecordFilter): RecordList {
  const config = useAppSelector(selectConfig);
  const onDemandIds = useAppSelector(selectOnDemandRecordIds);
  const { records: serverRecords, status, loadMore } = useServerResults(filter);
  const matchingRows = useMemo(
    () => filterRecordRows(cachedRows, filter, config),
    [cachedRows, filter, config],
  );
  const rows = useMemo(
    () => combineRows({ cachedRows, matchingRows, serverRecords, onDemandIds }),
    [cachedRows, matchingRows, serverRecords, onDemandIds],
  );

  // An empty list has no end to scroll to.
  useEffect(() => {
    if (rows.length === 0 && status === 'partial') loadMore();
  }, [rows.length, status, loadMore]);

  return { rows, status, loadMore };
}
