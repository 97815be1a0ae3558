import type {
  BackendClient,
  RecordBase,
  RecordByTable,
  RecordTable,
  RecordTransition,
  RequestOptions,
  TenantConfig,
  User,
} from '@toeboard/shared';
import { generateId } from '../support/builders';
import { buildRecordInput } from '../support/server/testRecords';

type NewRecordFields = { id?: string; [field: string]: unknown };

/** The same four calls for each table. A new record is the user's own unless `fields` says otherwise. */
export function createTableClients(
  client: BackendClient,
  options: RequestOptions,
  user: User,
  config: TenantConfig,
) {
  function createTableClient<Table extends RecordTable>(table: Table) {
    async function upsertRecord(id: string, fields: object, idempotencyKey?: string) {
      const { record } = await client.upsertRecord({ table, id, fields, idempotencyKey }, options);
      return record as RecordByTable[Table];
    }

    function createRecord({ id = generateId(), ...fields }: NewRecordFields = {}) {
      return upsertRecord(id, buildRecordInput({ id: user.id, config }, table, fields));
    }

    async function getRecord(id: string) {
      return (await client.getRecord(table, id, options)).record as RecordByTable[Table];
    }

    async function transitionRecord(
      { id, status_version }: Pick<RecordBase, 'id' | 'status_version'>,
      name: RecordTransition['transition'],
      fields: object = {},
      idempotencyKey?: string,
    ) {
      const body = { table, transition: name, status_version, ...fields } as RecordTransition;
      const { record } = await client.transitionRecord({ id, body, idempotencyKey }, options);
      return record as RecordByTable[Table];
    }

    return {
      create: createRecord,
      upsert: upsertRecord,
      get: getRecord,
      transition: transitionRecord,
    };
  }

  return {
    reports: createTableClient('reports'),
    actions: createTableClient('corrective_actions'),
    inspections: createTableClient('inspections'),
  };
}
