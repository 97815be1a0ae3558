import { z } from 'zod';
import { correctiveActionSchema, type CorrectiveAction } from './correctiveAction';
import { inspectionSchema, type Inspection } from './inspection';
import { idSchema, timestampSchema } from './primitives';
import { recordTableSchema, type RecordTable } from './recordBase';
import { reportSchema, type Report } from './report';

export interface RecordByTable {
  reports: Report;
  inspections: Inspection;
  corrective_actions: CorrectiveAction;
}

/** A record with the name of its table, which narrows the record's type. */
export const tableRecordSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('reports'), record: reportSchema }),
  z.object({ table: z.literal('inspections'), record: inspectionSchema }),
  z.object({ table: z.literal('corrective_actions'), record: correctiveActionSchema }),
]);
export type TableRecord<Table extends RecordTable = RecordTable> = {
  [Name in Table]: { table: Name; record: RecordByTable[Name] };
}[Table];

export const WORKING_SET_PAGE_SIZE = 100;

/** The body of `GET /mine`. */
export const workingSetPageSchema = z.object({
  reports: z.array(reportSchema),
  inspections: z.array(inspectionSchema),
  corrective_actions: z.array(correctiveActionSchema),
  next_cursor: z.string().nullable(),
});
export type WorkingSetPage = z.infer<typeof workingSetPageSchema>;

export const manifestEntrySchema = z.object({
  table: recordTableSchema,
  id: idSchema,
  updated_at: timestampSchema,
});
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

/** The body of `GET /mine/manifest`. */
export const manifestSchema = z.object({ entries: z.array(manifestEntrySchema) });
export type Manifest = z.infer<typeof manifestSchema>;

export function listPageRecords(page: WorkingSetPage): TableRecord[] {
  return [
    ...page.reports.map((record) => ({ table: 'reports' as const, record })),
    ...page.inspections.map((record) => ({ table: 'inspections' as const, record })),
    ...page.corrective_actions.map((record) => ({ table: 'corrective_actions' as const, record })),
  ];
}
