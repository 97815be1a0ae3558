import { describe, expect, it } from 'vitest';
import {
  deleteCachedRecord,
  listServerInspections,
  seedConflict,
  startAnsweredRun,
} from '../../../../../test/support/inspectionFixtures';
import { startAppWithInspection } from '../../../../../test/support/runtime/inspectionFlows';
import { finishInspectionRun, selectCanSendAsAdHoc, selectRunConflict } from '..';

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
