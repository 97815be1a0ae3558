import { describe, expect, it } from 'vitest';
import {
  deleteCachedRecord,
  listServerInspections,
  seedConflict,
  startAnsweredRun,
} from '../../../../../test/support/inspectionFixtures';
import { startAppWithInspection } from '../../../../../test/support/runtime/inspectionFlows';
import { finishInspectionRun, flushDrafts, selectCanSendAsAdHoc, selectRunConflict } from '..';

describe('a run whose cached inspection is lost in an offline restart', () => {
  async function startUncachedRun() {
    const { app, inspection } = await startAppWithInspection();
    await app.setOnline(false);
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    deleteCachedRecord(app.phone, inspection.id);
    await app.restartApp();
    return { app, inspection, runId };
  }

  it('has no conflict', async () => {
    const { app, runId } = await startUncachedRun();

    expect([app.state.records.entities, selectRunConflict(app.state, runId)]).toEqual([{}, null]);
  });

  it('completes the scheduled inspection', async () => {
    const { app, runId } = await startUncachedRun();

    await app.store.dispatch(finishInspectionRun(runId));
    await app.setOnline(true);

    expect(listServerInspections(app.backend, 'scheduled')).toMatchObject([
      { status: 'completed' },
    ]);
  });

  it('is reassigned once a refresh omits the inspection', async () => {
    const { app, inspection, runId } = await startUncachedRun();
    seedConflict(app.backend, inspection, 'reassigned');

    await app.setOnline(true);

    expect(selectRunConflict(app.state, runId)).toBe('reassigned');
  });

  it('can be sent as ad hoc if the server refuses it', async () => {
    const { app, inspection, runId } = await startUncachedRun();
    seedConflict(app.backend, inspection, 'reassigned');

    await app.store.dispatch(finishInspectionRun(runId));
    await app.setOnline(true);

    expect(selectCanSendAsAdHoc(app.state, inspection.id)).toBe(true);
  });
});

describe('a run whose reassignment the server has confirmed', () => {
  async function startReassignedRun() {
    const { app, inspection } = await startAppWithInspection();
    const runId = await app.store.dispatch(startAnsweredRun(inspection));
    seedConflict(app.backend, inspection, 'reassigned');
    await app.syncNow();
    await app.store.dispatch(flushDrafts());
    return { app, inspection, runId };
  }

  it('stays reassigned after an offline restart', async () => {
    const { app, runId } = await startReassignedRun();
    await app.setOnline(false);

    await app.restartApp();

    expect(selectRunConflict(app.state, runId)).toBe('reassigned');
  });

  it('has no conflict once it is assigned back, even if the cached inspection is lost', async () => {
    const { app, inspection, runId } = await startReassignedRun();
    app.backend.seedRecord({ table: 'inspections', record: inspection });
    await app.syncNow();
    await app.store.dispatch(flushDrafts());
    await app.setOnline(false);
    deleteCachedRecord(app.phone, inspection.id);

    await app.restartApp();

    expect(selectRunConflict(app.state, runId)).toBeNull();
  });
});
