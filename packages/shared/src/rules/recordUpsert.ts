import type { TableRecord } from '../schemas/records';
import type { RecordUpsert } from '../schemas/upsert';
import { createAction, updateAction, type UpsertContext } from './actionUpsert';
import { createInspection, updateInspection } from './inspectionUpsert';
import { assertModule, MODULE_BY_TABLE } from './modules';
import { createReport, updateReport } from './reportUpsert';
import { canViewRecord, createRecordNotFoundError } from './visibility';

function createRecord({ table, id, fields }: RecordUpsert, context: UpsertContext): TableRecord {
  switch (table) {
    case 'reports':
      return { table, record: createReport(id, fields, context) };
    case 'corrective_actions':
      return { table, record: createAction(id, fields, context) };
    case 'inspections':
      return { table, record: createInspection(id, fields, context) };
  }
}

function updateRecord(
  current: TableRecord,
  { table, id, fields }: RecordUpsert,
  context: UpsertContext,
): TableRecord {
  if (table === 'reports' && current.table === table) {
    return { table, record: updateReport(current.record, fields, context) };
  }
  if (table === 'corrective_actions' && current.table === table) {
    return { table, record: updateAction(current.record, fields, context) };
  }
  if (table === 'inspections' && current.table === table) {
    return { table, record: updateInspection(current.record, fields, context) };
  }
  throw createRecordNotFoundError(table, id);
}

/**
 * The whole rule for `PUT /records/{table}/{id}`. Returns the record to store, which is
 * `current.record` itself when nothing changes. Throws an `ApiError` when the request is refused.
 */
export function upsertRecord(
  current: TableRecord | undefined,
  request: RecordUpsert,
  context: UpsertContext,
): TableRecord {
  const { actor, config } = context;
  assertModule(config.tenant, actor.role, MODULE_BY_TABLE[request.table]);
  if (!current) return createRecord(request, context);
  if (!canViewRecord(actor, config.tenant, current))
    throw createRecordNotFoundError(request.table, request.id);
  return updateRecord(current, request, context);
}
