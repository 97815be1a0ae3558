import { createApiError, type ApiError } from '../errors';
import type { Tenant } from '../schemas/config';
import type { RecordTable } from '../schemas/recordBase';
import type { TableRecord } from '../schemas/records';
import type { Role } from '../schemas/user';
import type { Actor } from './context';
import { hasModule, MODULE_BY_TABLE } from './modules';

/** The part of a record that decides who may see it. */
export interface RecordAudience {
  table: RecordTable;
  tenant_id: string;
  participant_ids: string[];
}

/** Supervisors and office staff review records, and see the whole tenant. */
export function isReviewer(role: Role): boolean {
  return role === 'supervisor' || role === 'office';
}

/** The users whose own record this is. */
export function getParticipantIds({ table, record }: TableRecord): string[] {
  switch (table) {
    case 'reports':
      return [record.author_id];
    case 'inspections':
      return [record.assignee_id];
    case 'corrective_actions':
      return [record.owner_id, record.raised_by];
  }
}

export function getRecordAudience(tableRecord: TableRecord): RecordAudience {
  return {
    table: tableRecord.table,
    tenant_id: tableRecord.record.tenant_id,
    participant_ids: getParticipantIds(tableRecord),
  };
}

export function isInAudience(actor: Actor, tenant: Tenant, audience: RecordAudience): boolean {
  if (audience.tenant_id !== actor.tenant_id) return false;
  if (!hasModule(tenant, actor.role, MODULE_BY_TABLE[audience.table])) return false;
  return isReviewer(actor.role) || audience.participant_ids.includes(actor.id);
}

export function canViewRecord(actor: Actor, tenant: Tenant, tableRecord: TableRecord): boolean {
  return isInAudience(actor, tenant, getRecordAudience(tableRecord));
}

/** The same error for a missing record and a hidden one, so that neither reveals the other. */
export function createRecordNotFoundError(table: RecordTable, id: string): ApiError {
  return createApiError('not_found', `no record with id ${id} in ${table}`);
}
