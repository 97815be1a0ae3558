import { parseInput } from '../errors';
import { actionPatchSchema, type ActionPatch } from './correctiveAction';
import { inspectionPatchSchema, type InspectionPatch } from './inspection';
import type { RecordTable } from './recordBase';
import { reportPatchSchema, type ReportPatch } from './report';

/** A `PUT /records/{table}/{id}`. An update holds only the changed fields. */
export type RecordUpsert =
  | { table: 'reports'; id: string; fields: ReportPatch }
  | { table: 'corrective_actions'; id: string; fields: ActionPatch }
  | { table: 'inspections'; id: string; fields: InspectionPatch };

export function parseRecordUpsert(table: RecordTable, id: string, body: unknown): RecordUpsert {
  switch (table) {
    case 'reports':
      return { table, id, fields: parseInput(reportPatchSchema, body) };
    case 'corrective_actions':
      return { table, id, fields: parseInput(actionPatchSchema, body) };
    case 'inspections':
      return { table, id, fields: parseInput(inspectionPatchSchema, body) };
  }
}
