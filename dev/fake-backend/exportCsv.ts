import {
  BYTE_ORDER_MARK,
  createExportLayout,
  getDateInTimeZone,
  getExportSource,
  type ExportTable,
  type RuleContext,
  type SearchFilter,
  type TableRecord,
} from '@toeboard/shared';
import { filterRecords } from './search';

/** The server's CSV library needs Node's Buffer, which the browser preview lacks. */
function formatLine(cells: string[]): string {
  return `${cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(',')}\r\n`;
}

/** Media addresses are relative, because the fake has no address of its own. */
export function exportCsv(
  allRecords: TableRecord[],
  table: ExportTable,
  filter: SearchFilter,
  context: RuleContext,
): string {
  const { config, now } = context;
  const today = getDateInTimeZone(now, config.tenant.time_zone);
  const layout = createExportLayout(table, { config, today, baseUrl: '' });
  const rows = filterRecords(allRecords, getExportSource(table), filter, context)
    .sort((first, second) => second.record.received_at.localeCompare(first.record.received_at))
    .flatMap(layout.buildRows);
  return BYTE_ORDER_MARK + [layout.headers, ...rows].map(formatLine).join('');
}
