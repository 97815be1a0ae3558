import { randomUUID } from 'node:crypto';
import type { RecordTable } from '@toeboard/shared';
import { buildReportInput } from '../builders';
import type { TestEnvironment } from './testEnvironment';
import type { TestUser } from './testTenant';

type Environment = Pick<TestEnvironment, 'query'>;

export function getTimestampDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000).toISOString();
}

function buildRow(table: RecordTable, user: TestUser) {
  switch (table) {
    case 'reports':
      return {
        ...buildReportInput(user.config),
        author_id: user.id,
        status: 'in_review',
        approval_chain: ['supervisor'],
        approval_step: 0,
      };
    case 'inspections':
      return {
        checklist_id: user.config.checklists[0]!.id,
        checklist_version: 1,
        site_id: user.config.sites[0]!.id,
        assignee_id: user.id,
        kind: 'scheduled',
        scheduled_for: '2026-03-15',
        status: 'planned',
      };
    case 'corrective_actions':
      return {
        source_type: 'none',
        title: 'Secure the board',
        description: '',
        owner_id: user.id,
        raised_by: user.id,
        due_date: '2026-03-15',
        status: 'open',
      };
  }
}

/** The columns of a record that was received and finished `dayCount` days ago. */
export function buildFinishedColumns(table: RecordTable, dayCount: number) {
  const timestamp = getTimestampDaysAgo(dayCount);
  const status = table === 'inspections' ? 'completed' : 'closed';
  return { status, received_at: timestamp, finished_at: timestamp };
}

/** Inserts unfinished records of `user` with SQL, and returns their ids. */
export async function seedRecords(
  environment: Environment,
  table: RecordTable,
  user: TestUser,
  recordCount: number,
  columns: object = {},
) {
  const now = new Date().toISOString();
  const common = { tenant_id: user.tenant_id, status_version: 0 };
  const timestamps = { created_at: now, received_at: now, updated_at: now };
  const rows = await environment.query<{ id: string }>(
    `insert into ${table}
     select record.*
     from unnest($2::uuid[]) as new_id,
       jsonb_populate_record(null::${table}, $1::jsonb || jsonb_build_object('id', new_id)) as record
     returning id`,
    [
      { ...common, ...timestamps, ...buildRow(table, user), ...columns },
      Array.from({ length: recordCount }, () => randomUUID()),
    ],
  );
  return rows.map(({ id }) => id);
}

export async function seedRecord(
  environment: Environment,
  table: RecordTable,
  user: TestUser,
  columns: object = {},
) {
  const [id] = await seedRecords(environment, table, user, 1, columns);
  return id!;
}

export async function seedAnswer(environment: Environment, user: TestUser, inspectionId: string) {
  const id = randomUUID();
  await environment.query(
    `insert into inspection_answers (id, tenant_id, inspection_id, item_id, result, note)
     values ($1, $2, $3, 'rungs', 'fail', 'Third rung is bent')`,
    [id, user.tenant_id, inspectionId],
  );
  return id;
}
