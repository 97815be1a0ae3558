import type { RecordTable } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildAnswer } from '../support/server/testRecords';
import { buildMinimalTenantFile } from '../support/server/testTenant';
import { BACKENDS, createStaffedTenant } from './backends';
import type { SignedInUser } from './signInUser';

async function createLinkedRecords(user: SignedInUser) {
  const answer = buildAnswer({ result: 'fail', note: 'Bent' });
  const report = await user.reports.create();
  const inspection = await user.inspections.transition(
    await user.inspections.create(),
    'complete',
    { checklist_version: 1, answers: [answer] },
  );
  return {
    report,
    inspection,
    reportAction: await user.actions.create({ source_type: 'report', source_id: report.id }),
    answerAction: await user.actions.create({
      source_type: 'inspection_answer',
      source_id: answer.id,
    }),
  };
}

type LinkedRecords = Awaited<ReturnType<typeof createLinkedRecords>>;

describe.each(BACKENDS)('search by linked_record_id on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let office: SignedInUser;
  let records: LinkedRecords;

  beforeAll(async () => {
    ({ office } = await createStaffedTenant(backend, buildMinimalTenantFile()));
    await createLinkedRecords(office);
    records = await createLinkedRecords(office);
  });

  it.each<[RecordTable, keyof LinkedRecords, keyof LinkedRecords]>([
    ['corrective_actions', 'report', 'reportAction'],
    ['corrective_actions', 'inspection', 'answerAction'],
    ['reports', 'reportAction', 'report'],
    ['inspections', 'answerAction', 'inspection'],
  ])('in %s, leads from the %s to the %s', async (table, linkedName, expectedName) => {
    const query = { linked_record_id: records[linkedName].id };

    const page = await backend.client.searchRecords(table, query, office.options);

    expect(page.records.map(({ record }) => record.id)).toEqual([records[expectedName].id]);
  });
});
