import assert from 'node:assert/strict';
import type { FieldChange } from '@toeboard/shared';
import { selectRecordsById } from '../../../apps/mobile/src/store';
import { isSameOrigin, type ExpectedWrite } from '../model/Ledger';
import type { Simulation } from '../model/Simulation';
import { loadServerState, type ServerState } from './serverState';

function isChangeOfWrite(change: FieldChange, { effect }: ExpectedWrite): boolean {
  return (
    effect.type === 'update' && change.field === effect.field && change.new_value === effect.value
  );
}

function listFieldChanges({ reportsById }: ServerState, recordId: string): FieldChange[] {
  return reportsById.get(recordId)?.field_changes ?? [];
}

/** The ledger's updates of one record, in the order in which the server applied them. */
function listAppliedUpdates({ ledger }: Simulation, server: ServerState, recordId: string) {
  return listFieldChanges(server, recordId).flatMap((change) =>
    ledger.writes.filter((write) => isChangeOfWrite(change, write)),
  );
}

export function checkReportsArrivedOnce({ ledger }: Simulation, server: ServerState): void {
  for (const { effect, recordId, userId } of ledger.listRequiredWrites()) {
    if (effect.type !== 'create') continue;
    const report = server.reportsById.get(recordId);
    assert(report, `queued report ${recordId} is not on the server`);
    const submitEvents = report.status_events.filter(({ transition }) => transition === 'submit');
    assert.equal(submitEvents.length, 1);
    assert.deepEqual(
      [report.author_id, report.title, report.description],
      [userId, effect.title, effect.description],
    );
  }
}

export function checkUpdatesArrivedOnce({ ledger }: Simulation, server: ServerState): void {
  const requiredWrites = ledger.listRequiredWrites();
  for (const write of ledger.writes) {
    const { effect, recordId, userId } = write;
    if (effect.type !== 'update') continue;
    const changes = listFieldChanges(server, recordId).filter((change) =>
      isChangeOfWrite(change, write),
    );
    assert(
      changes.length === 1 || (changes.length === 0 && !requiredWrites.includes(write)),
      `${effect.field} = ${effect.value} was applied ${changes.length} times to report ${recordId}`,
    );
    for (const change of changes) assert.equal(change.actor_id, userId);
  }
}

export function checkUpdatesArrivedInOrder(simulation: Simulation, server: ServerState): void {
  const updates = simulation.ledger
    .listRequiredWrites()
    .filter(({ effect }) => effect.type === 'update');
  for (const [index, update] of updates.entries()) {
    const { recordId } = update;
    const nextUpdate = updates
      .slice(index + 1)
      .find((other) => other.recordId === recordId && isSameOrigin(other, update));
    const appliedUpdates = listAppliedUpdates(simulation, server, recordId);
    assert(
      !nextUpdate || appliedUpdates.indexOf(update) < appliedUpdates.indexOf(nextUpdate),
      `update ${JSON.stringify(update.effect)} of report ${recordId} was overtaken by a later one`,
    );
  }
}

export function checkLastWriteWins(simulation: Simulation, server: ServerState): void {
  for (const report of server.reportsById.values()) {
    const patches = listAppliedUpdates(simulation, server, report.id).flatMap(({ effect }) =>
      effect.type === 'update' ? [effect.patch] : [],
    );
    const { likelihood = null, consequence = null, answers } = Object.assign({}, ...patches);
    assert.deepEqual(
      [report.likelihood, report.consequence, report.answers.days_lost],
      [likelihood, consequence, answers?.days_lost],
    );
  }
}

export async function checkMediaArrivedIntact({ ledger }: Simulation, server: ServerState) {
  for (const write of ledger.listRequiredWrites()) {
    for (const { mediaId, bytes } of ledger.listRequiredUploads(write)) {
      const { media } = server.recordsById.get(write.recordId)!.record;
      assert.deepEqual(
        media
          .filter(({ id }) => id === mediaId)
          .map(({ id, upload_state, uploader_id }) => ({ id, upload_state, uploader_id })),
        [{ id: mediaId, upload_state: 'uploaded', uploader_id: write.userId }],
      );
      const serverBytes = await server.readMedia(mediaId);
      assert(Buffer.compare(serverBytes, bytes) === 0, `the bytes of media ${mediaId} differ`);
    }
  }
}

/** A user who was told "not queued" sends the work again, so it must not arrive on its own. */
export function checkNothingElseArrived(simulation: Simulation, server: ServerState): void {
  for (const { id, description } of server.reportsById.values()) {
    const creation = simulation.ledger.writes.find(
      ({ effect, recordId }) =>
        recordId === id && effect.type === 'create' && effect.description === description,
    );
    assert(creation, `nobody submitted report ${id}`);
    for (const { outcome, effect } of [creation, ...listAppliedUpdates(simulation, server, id)]) {
      assert(
        outcome !== 'not_queued',
        `${JSON.stringify(effect)} was reported as not queued, but reached the server`,
      );
    }
  }
}

export async function checkPhonesMatchServer({ phones, tenant }: Simulation): Promise<void> {
  for (const phone of phones) {
    const state = phone.getSession()!.store.getState();
    const { recordsById } = await loadServerState(tenant, state.session.user.role);
    assert.deepEqual(selectRecordsById(state), recordsById);
  }
}
