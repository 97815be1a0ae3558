import { getLocalDate, type ExportTable, type SearchFilter } from '@toeboard/shared';
import { callBackend, type AppThunk } from '../../store';
import { buildFileName } from './buildFileName';

export interface CsvExport {
  table: ExportTable;
  filter: SearchFilter;
  /** The start of the file name. */
  label: string;
}

/** Downloads the server's export and opens the share sheet, unless `signal` aborts first. */
export function shareCsvExport(
  { table, filter, label }: CsvExport,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, sharing }) => {
    const text = await dispatch(
      callBackend((backend, options) => backend.exportCsv(table, filter, options), signal),
    );
    if (signal.aborted) return;
    await sharing.shareCsv(buildFileName([label, getLocalDate(clock.getTimeMs())], 'csv'), text);
  };
}
