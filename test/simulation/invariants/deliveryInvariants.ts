import assert from 'node:assert/strict';
import { selectRecordsById } from '../../../apps/mobile/src/store';
import { EXTERNAL_TIMESTAMP } from '../initialRecords';
import type { Simulation } from '../model/Simulation';
import {
  getFieldValue,
  listWriteTransitions,
  loadServerState,
  type ServerState,
} from './serverState';

export function checkNewRecordsArrived({ ledger }: Simulation, server: ServerState): void {
  for (const { effect, recordId, userId } of ledger.listRequiredWrites()) {
    if (effect.type !== 'create') continue;
    const entry = server.recordsById.get(recordId);
    assert(entry, `queued record ${recordId} is not on the server`);
    assert.equal(entry.record.status_events[0]!.actor_id, userId);
    for (const [field, value] of Object.entries(effect.values)) {
      assert.equal(getFieldValue(entry, field), value);
    }
  }
}

/** Only a Discard of its report may remove an action's link. */
export function checkActionsKeptLinks({ ledger }: Simulation, server: ServerState): void {
  for (const { effect, recordId } of ledger.listRequiredWrites()) {
    if (effect.type !== 'create' || !effect.sourceId) continue;
    const sourceId = getFieldValue(server.recordsById.get(recordId)!, 'source_id');
    if (sourceId === null && ledger.discardedRecordIds.has(effect.sourceId)) continue;
    assert.equal(sourceId, effect.sourceId, `action ${recordId} lost its link`);
  }
}

export async function checkMediaArrivedIntact({ ledger }: Simulation, server: ServerState) {
  for (const write of ledger.listRequiredWrites()) {
    const recordId = listWriteTransitions(server, write)[0]?.record_id ?? write.recordId;
    const { media } = server.recordsById.get(recordId)!.record;
    for (const { mediaId, parentId, bytes } of ledger.listRequiredUploads(write)) {
      assert.deepEqual(
        media
          .filter(({ id }) => id === mediaId)
          .map((item) => [item.id, item.upload_state, item.parent_id, item.uploader_id]),
        [[mediaId, 'uploaded', parentId, write.userId]],
      );
      const serverBytes = await server.readMedia(mediaId);
      assert(Buffer.compare(serverBytes, bytes) === 0, `the bytes of media ${mediaId} differ`);
    }
  }
}

/** A user who was told "not queued" sends the work again, so it must not arrive on its own. */
export function checkNothingElseArrived({ ledger }: Simulation, server: ServerState): void {
  const events = [...server.recordsById.values()]
    .flatMap(({ record }) => record.status_events)
    // An ad hoc inspection starts at the time of its first answer, not at that of a write.
    .filter(({ at, transition }) => at !== EXTERNAL_TIMESTAMP && transition !== 'start');
  for (const { at, transition, record_id } of events) {
    const write = ledger.writes.find(({ timeMs }) => timeMs === Date.parse(at));
    assert(write, `nobody sent ${transition} of record ${record_id}`);
    assert(
      write.outcome !== 'not_queued',
      `${JSON.stringify(write.effect)} was reported as not queued, but reached the server`,
    );
  }
}

export async function checkPhonesMatchServer({ phones, tenant }: Simulation): Promise<void> {
  for (const phone of phones) {
    const state = phone.getSession()!.store.getState();
    const { recordsById } = await loadServerState(tenant, state.session.user.role);
    assert.deepEqual(selectRecordsById(state), recordsById);
  }
}
