import { addDays, getLocalDate } from '@toeboard/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildMediaBytes, buildMediaFile, buildMediaUpload, generateId } from '../support/builders';
import { BACKENDS, createStaffedTenant } from './backends';
import type { SignedInUser } from './signInUser';

const COMPLETION = { completion_note: 'Toe board fitted' };

function buildPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, () => ({ id: generateId(), kind: 'photo' }));
}

describe.each(BACKENDS)('corrective actions on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();
  let worker: SignedInUser, supervisor: SignedInUser;
  beforeAll(async () => {
    ({ worker, supervisor } = await createStaffedTenant(backend));
  });

  function raiseAction(fields: object = {}) {
    return supervisor.actions.create({ owner_id: worker.id, ...fields });
  }

  async function createCompletedAction() {
    return worker.actions.transition(await raiseAction(), 'complete', COMPLETION);
  }

  it('sets the raiser and the status itself', async () => {
    const action = await raiseAction({ raised_by: worker.id, status: 'closed' });

    expect(action).toMatchObject({ raised_by: supervisor.id, status: 'open' });
  });

  it("stores only the completion's files as evidence", async () => {
    const action = await worker.actions.create({ media: buildPhotos(1) });

    await worker.actions.transition(action, 'complete', { ...COMPLETION, media: buildPhotos(1) });

    const { media } = await worker.actions.get(action.id);
    expect(media.map((item) => item.is_completion_evidence)).toEqual([false, true]);
  });

  it("carries its report's site", async () => {
    const { id, site_id } = await worker.reports.create();
    const otherSiteId = worker.config.sites[1]!.id;

    const action = await raiseAction({
      source_type: 'report',
      source_id: id,
      site_id: otherSiteId,
    });

    expect(action.site_id).toBe(site_id);
  });

  it('accepts an action that syncs five days after it was due, for an owner disabled since', async () => {
    const tenant = await createStaffedTenant(backend);
    await backend.admin.setUserActive(tenant.worker.email, false);
    const fields = { owner_id: tenant.worker.id, due_date: addDays(getLocalDate(Date.now()), -5) };

    expect(await tenant.supervisor.actions.create(fields)).toMatchObject(fields);
  });

  it.each([
    ['title', { title: ' ' }],
    ['due_date', { due_date: '2026-02-30' }],
    ['owner_id', { owner_id: generateId() }],
    ['source_id', { source_type: 'report' }],
    ['source_id', { source_type: 'report', source_id: generateId() }],
    ['source_id', { source_type: 'none', source_id: generateId() }],
  ])('refuses an invalid %s (%#)', async (field, fields) => {
    await expect(raiseAction(fields)).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });

  it('refuses a change of source', async () => {
    const [action, report] = [await raiseAction(), await worker.reports.create()];

    const result = supervisor.actions.upsert(action.id, {
      source_type: 'report',
      source_id: report.id,
    });

    await expect(result).rejects.toThrow('source_type: cannot change');
  });

  it('records a moved due date', async () => {
    const { id } = await raiseAction({ due_date: '2026-03-15' });

    const { field_changes } = await supervisor.actions.upsert(id, { due_date: '2026-04-01' });

    expect(field_changes).toMatchObject([
      { field: 'due_date', old_value: '2026-03-15', new_value: '2026-04-01' },
    ]);
  });

  it('waits for verification once it is marked done', async () => {
    expect(await createCompletedAction()).toMatchObject({
      ...COMPLETION,
      status: 'done_pending_verification',
      completed_by: worker.id,
    });
  });

  it("adds the owner's photo after the raiser's", async () => {
    const action = await raiseAction({ media: buildPhotos(1) });
    const upload = buildMediaUpload({ parent_type: 'action', parent_id: action.id });
    await backend.client.uploadMedia(
      upload,
      buildMediaFile(buildMediaBytes('photo')),
      worker.options,
    );

    const { media } = await worker.actions.transition(action, 'complete', {
      ...COMPLETION,
      media: [upload],
    });

    expect(media).toMatchObject([action.media[0], { id: upload.id, upload_state: 'uploaded' }]);
  });

  it('accepts a completion that brings the media to ten items', async () => {
    const action = await raiseAction({ media: buildPhotos(9) });
    const fields = { ...COMPLETION, media: buildPhotos(1) };

    expect((await worker.actions.transition(action, 'complete', fields)).media).toHaveLength(10);
  });

  it('refuses a completion that brings the media to eleven items', async () => {
    const action = await raiseAction({ media: buildPhotos(9) });
    const fields = { ...COMPLETION, media: buildPhotos(2) };

    const result = worker.actions.transition(action, 'complete', fields);

    await expect(result).rejects.toThrow('media: must have at most 10 items, received 11');
  });

  it("closes a done action without a reason, at the device's time", async () => {
    const transitioned_at = '2026-03-16T08:00:00.000Z';

    const action = await supervisor.actions.transition(await createCompletedAction(), 'close', {
      transitioned_at,
    });

    expect(action).toMatchObject({ status: 'closed', closed_at: transitioned_at });
  });

  it('needs a reason to close an action that is not done', async () => {
    const result = supervisor.actions.transition(await raiseAction(), 'close', { reason: ' ' });

    await expect(result).rejects.toThrow('reason: is required');
  });

  it('needs a reason to reopen an action', async () => {
    const result = supervisor.actions.transition(await createCompletedAction(), 'reopen');

    await expect(result).rejects.toMatchObject({ fields: { reason: expect.any(String) } });
  });

  it('keeps every note in the history when an action is done twice', async () => {
    const action = await supervisor.actions.transition(await createCompletedAction(), 'reopen', {
      reason: 'Loose',
    });

    const { status_events } = await worker.actions.transition(action, 'complete', {
      completion_note: 'Clipped',
    });

    expect(status_events.map(({ reason }) => reason)).toEqual([
      null,
      'Toe board fitted',
      'Loose',
      'Clipped',
    ]);
  });
});
