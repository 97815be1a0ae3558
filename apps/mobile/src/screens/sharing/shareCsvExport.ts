import { getLocalDate, type ExportTable, type SearchFilter } from '@toeboard/shared';
import { callBackend, type AppThunk } from '../../store';
import { buildFileName } from './buildFileName';

export interface CsvExport {
  table: ExportTable;
  filter: SearchFilter;
  /** The start of the file name. */
  label: string;
}

function hasDataRows(csvText: string): boolean {
  return csvText.trimEnd().includes('\n');
}

/** Downloads the server's export and opens the share sheet, unless it is empty or `signal` aborts. */
export function shareCsvExport(
  { table, filter, label }: CsvExport,
  signal: AbortSignal,
): AppThunk<Promise<'shared' | 'empty' | 'aborted'>> {
  return async (dispatch, _getState, { clock, sharing }) => {
    const text = await dispatch(
      callBackend((backend, options) => backend.exportCsv(table, filter, options), signal),
    );
    if (signal.aborted) return 'aborted';
    if (!hasDataRows(text)) return 'empty';
    await sharing.shareCsv(buildFileName([label, getLocalDate(clock.getTimeMs())], 'csv'), text);
    return 'shared';
  };
}
