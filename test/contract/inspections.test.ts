import { isInspectionOverdue, type Inspection } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaBytes, buildMediaFile, buildMediaUpload } from '../support/builders';
import { buildAnswer } from '../support/server/testRecords';
import { BACKENDS, createStaffedTenant, createTestTenant } from './backends';
import type { SignedInUser } from './signInUser';

function buildChecklists(...itemIds: string[]) {
  const items = itemIds.map((id) => ({ id, text: `The ${id} are sound` }));
  return { checklists: [{ key: 'ladder', name: 'Ladder', items }] };
}

function buildRun(feetOverrides: object = {}) {
  const feet = buildAnswer({ item_id: 'feet', result: 'fail', note: 'Worn', ...feetOverrides });
  return { checklist_version: 1, answers: [buildAnswer(), feet] as const };
}

describe.each(BACKENDS)('inspections on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let worker: SignedInUser, supervisor: SignedInUser;
  beforeAll(async () => {
    ({ worker, supervisor } = await createStaffedTenant(backend, buildChecklists('rungs', 'feet')));
  });

  function scheduleInspection(fields: object = {}) {
    const schedule = { kind: 'scheduled', scheduled_for: '2026-03-15', assignee_id: worker.id };
    return supervisor.inspections.create({ ...schedule, ...fields });
  }

  function completeInspection(inspection: Inspection, run: object = buildRun()) {
    return worker.inspections.transition(inspection, 'complete', run);
  }

  it('refuses a scheduled inspection without a date', async () => {
    await expect(scheduleInspection({ scheduled_for: null })).rejects.toThrow('scheduled_for');
  });

  it('refuses a change of site', async () => {
    const { id } = await scheduleInspection();

    const result = supervisor.inspections.upsert(id, { site_id: worker.config.sites[1]!.id });

    await expect(result).rejects.toThrow('site_id: cannot change');
  });

  it('stores the answers of a run', async () => {
    const run = buildRun();

    const { id } = await completeInspection(await scheduleInspection(), run);

    expect(await supervisor.inspections.get(id)).toMatchObject({ status: 'completed', ...run });
  });

  it("dates a run that syncs late by the device's time", async () => {
    const run = { ...buildRun(), transitioned_at: '2026-03-15T16:00:00.000Z' };

    const inspection = await completeInspection(await scheduleInspection(), run);

    expect(inspection.completed_at).toBe(run.transitioned_at);
  });

  it('does not count a completed inspection as overdue', async () => {
    const inspection = await completeInspection(await scheduleInspection());

    expect(isInspectionOverdue(inspection, '2026-03-20')).toBe(false);
  });

  it.each([
    ['answers.feet: is required', []],
    ['answers.feet: needs a note', [{ item_id: 'feet', result: 'fail' }]],
    [
      'answers.feet: needs a note when result is fail',
      [{ item_id: 'feet', result: 'fail', note: ' \n' }],
    ],
    ['answers.feet: must be answered once', [{ item_id: 'feet' }, { item_id: 'feet' }]],
    ['answers.rope: is not an item', [{ item_id: 'feet' }, { item_id: 'rope' }]],
  ])('refuses a run with "%s"', async (expectedMessage, otherAnswers) => {
    const answers = [buildAnswer(), ...otherAnswers.map((answer) => buildAnswer(answer))];

    const result = completeInspection(await scheduleInspection(), { ...buildRun(), answers });

    await expect(result).rejects.toThrow(expectedMessage);
  });

  it('refuses answers that another inspection already holds', async () => {
    const run = buildRun();
    await completeInspection(await scheduleInspection(), run);

    const result = completeInspection(await scheduleInspection(), run);

    await expect(result).rejects.toThrow('answers: an answer id belongs to another inspection');
  });

  it.each([
    [1, 'rungs'],
    [2, 'feet'],
  ])('accepts a run on version %i of a changed checklist', async (checklist_version, item_id) => {
    const tenant = await createTestTenant(backend, buildChecklists('rungs'));
    const { inspections } = tenant.worker;
    const inspection = await inspections.create();
    await tenant.updateTenant(buildChecklists('feet'));
    const run = { checklist_version, answers: [buildAnswer({ item_id })] };

    expect(await inspections.transition(inspection, 'complete', run)).toMatchObject(run);
  });

  it('accepts an action that arrives before its answer', async () => {
    const [inspection, run] = [await scheduleInspection(), buildRun()];
    const source = { source_type: 'inspection_answer', source_id: run.answers[1].id };

    const action = await worker.actions.create({ ...source, site_id: inspection.site_id });
    const { answers, site_id } = await completeInspection(inspection, run);

    expect(await worker.actions.get(action.id)).toMatchObject({
      source_id: answers[1]!.id,
      site_id,
    });
  });

  it("gives an action that arrives after its answer the inspection's site", async () => {
    const { answers, site_id } = await completeInspection(await scheduleInspection());

    const source = { source_type: 'inspection_answer', source_id: answers[1]!.id };

    expect(await worker.actions.create(source)).toMatchObject({ site_id });
  });

  it.each<[string, number, (inspection: Inspection) => Promise<unknown>]>([
    [
      'reassigned',
      404,
      ({ id }) => supervisor.inspections.upsert(id, { assignee_id: supervisor.id }),
    ],
    [
      'cancelled',
      409,
      (record) => supervisor.inspections.transition(record, 'cancel', { reason: 'Rain' }),
    ],
    ['completed elsewhere', 409, completeInspection],
  ])(
    'accepts a run as ad hoc after its inspection was %s',
    async (_change, status, applyChange) => {
      const inspection = await scheduleInspection();
      const upload = buildMediaUpload({ parent_type: 'inspection_answer' });
      const run = buildRun({ id: upload.parent_id, media: [upload] });
      await backend.client.uploadMedia(
        upload,
        buildMediaFile(buildMediaBytes('photo')),
        worker.options,
      );
      await applyChange(inspection);
      await expect(completeInspection(inspection, run)).rejects.toMatchObject({ status });

      const { answers, media } = await completeInspection(await worker.inspections.create(), run);

      expect(answers.map(({ id }) => id)).toEqual(run.answers.map(({ id }) => id));
      expect(media).toMatchObject([{ ...upload, upload_state: 'uploaded' }]);
    },
  );
});
