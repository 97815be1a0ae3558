import { randomUUID } from 'node:crypto';
import type { RecordBase, RecordTable } from '@toeboard/shared';
import { buildReportInput } from '../builders';
import { sendRequest, type TestResponse } from './httpClient';
import type { TestUser } from './testTenant';

/** A record as a user last saw it. */
export type RecordReference = Pick<RecordBase, 'id' | 'status_version'> & { table: RecordTable };

/** The valid body of a PUT that creates a record of which `user` is the only participant. */
export function buildRecordInput(
  user: Pick<TestUser, 'id' | 'config'>,
  table: RecordTable,
  overrides: object = {},
) {
  const inputByTable = {
    reports: buildReportInput(user.config),
    corrective_actions: {
      source_type: 'none',
      title: 'Secure the board',
      description: '',
      owner_id: user.id,
      due_date: '2026-03-15',
    },
    inspections: {
      checklist_id: user.config.checklists[0]!.id,
      checklist_version: 1,
      site_id: user.config.sites[0]!.id,
      assignee_id: user.id,
      kind: 'ad_hoc',
    },
  };
  return { ...inputByTable[table], ...overrides };
}

/** Answers the one item of the checklist in `buildMinimalTenantFile`. */
export function buildAnswer(overrides: object = {}) {
  return { id: randomUUID(), item_id: 'rungs', result: 'pass', ...overrides };
}

/** Holds a valid value for the fields of every transition. The server ignores those it does not need. */
function buildTransitionBody(
  { table, status_version }: RecordReference,
  transition: string,
  overrides: object = {},
) {
  const fields = {
    reason: 'Recorded by mistake',
    completion_note: 'Board screwed down',
    checklist_version: 1,
    answers: [buildAnswer()],
  };
  return { table, transition, status_version, ...fields, ...overrides };
}

export function putRecord(
  user: TestUser,
  { table, id = randomUUID() }: { table: RecordTable; id?: string },
  fields: unknown,
) {
  return sendRequest(user, 'PUT', `/records/${table}/${id}`, { json: fields });
}

export function putNewRecord(user: TestUser, table: RecordTable, overrides?: object) {
  return putRecord(user, { table }, buildRecordInput(user, table, overrides));
}

export function postTransition(
  user: TestUser,
  record: RecordReference,
  transition: string,
  overrides?: object,
  idempotencyKey?: string,
) {
  return sendRequest(user, 'POST', `/records/${record.id}/transition`, {
    json: buildTransitionBody(record, transition, overrides),
    headers: idempotencyKey === undefined ? {} : { 'idempotency-key': idempotencyKey },
  });
}

// The functions below throw on a refusal, and return the server's copy with its table.

function parseRecord(table: RecordTable, { status, body, bytes }: TestResponse) {
  if (status !== 200) throw new Error(`Expected status 200, received ${status}: ${bytes}`);
  return { table, ...body.record };
}

export async function createRecord(user: TestUser, table: RecordTable, overrides?: object) {
  return parseRecord(table, await putNewRecord(user, table, overrides));
}

export async function updateRecord(user: TestUser, record: RecordReference, fields: object) {
  return parseRecord(record.table, await putRecord(user, record, fields));
}

export async function transitionRecord(...parameters: Parameters<typeof postTransition>) {
  const [, record] = parameters;
  return parseRecord(record.table, await postTransition(...parameters));
}

export async function readRecord(user: TestUser, { table, id }: RecordReference) {
  return parseRecord(table, await sendRequest(user, 'GET', `/records/${table}/${id}`));
}
