import type { RecordTable } from '../schemas/recordBase';
import type { TableRecord } from '../schemas/records';
import type { ExportTable } from '../schemas/search';
import { createActionColumns } from './actionColumns';
import { formatCell } from './cells';
import type { Column, ExportContext } from './columns';
import { createAnswerColumns, createInspectionColumns } from './inspectionColumns';
import { createReportColumns } from './reportColumns';

/** The cells of a CSV export. They are safe to open in a spreadsheet, and not yet quoted. */
export interface ExportLayout {
  headers: string[];
  buildRows: (tableRecord: TableRecord) => string[][];
}

/** The table whose records an export filters and reads. */
export function getExportSource(table: ExportTable): RecordTable {
  return table === 'inspection_answers' ? 'inspections' : table;
}

function createLayout<Row>(
  columns: Column<Row>[],
  listRows: (tableRecord: TableRecord) => Row[],
): ExportLayout {
  return {
    headers: columns.map(([header]) => formatCell(header)),
    buildRows: (tableRecord) =>
      listRows(tableRecord).map((row) => columns.map(([, getCell]) => formatCell(getCell(row)))),
  };
}

export function createExportLayout(exportTable: ExportTable, context: ExportContext): ExportLayout {
  switch (exportTable) {
    case 'reports':
      return createLayout(createReportColumns(context), ({ table, record }) =>
        table === 'reports' ? [record] : [],
      );
    case 'corrective_actions':
      return createLayout(createActionColumns(context), ({ table, record }) =>
        table === 'corrective_actions' ? [record] : [],
      );
    case 'inspections':
      return createLayout(createInspectionColumns(context), ({ table, record }) =>
        table === 'inspections' ? [record] : [],
      );
    case 'inspection_answers':
      return createLayout(createAnswerColumns(context), ({ table, record }) =>
        table === 'inspections' ? record.answers.map((answer) => ({ ...record, answer })) : [],
      );
  }
}
