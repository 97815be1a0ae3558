import assert from 'node:assert/strict';
import type { FieldChange } from '@toeboard/shared';
import { isSameOrigin, type ExpectedWrite } from '../model/Ledger';
import type { Simulation } from '../model/Simulation';
import { getFieldValue, type ServerState } from './serverState';

function isChangeOfWrite({ field, new_value }: FieldChange, { effect }: ExpectedWrite): boolean {
  if (effect.type !== 'update') return false;
  return field === effect.uniqueField && new_value === effect.values[field];
}

function listFieldChanges({ recordsById }: ServerState, recordId: string): FieldChange[] {
  return recordsById.get(recordId)?.record.field_changes ?? [];
}

/** The ledger's updates of one record, in the order in which the server applied them. */
function listAppliedUpdates({ ledger }: Simulation, server: ServerState, recordId: string) {
  return listFieldChanges(server, recordId).flatMap((change) =>
    ledger.writes.filter((write) => isChangeOfWrite(change, write)),
  );
}

export function checkUpdatesArrivedOnce({ ledger }: Simulation, server: ServerState): void {
  for (const write of ledger.writes.filter(({ effect }) => effect.type === 'update')) {
    const changes = listFieldChanges(server, write.recordId).filter((change) =>
      isChangeOfWrite(change, write),
    );
    assert(
      ledger.listAllowedApplicationCounts(write).includes(changes.length),
      `${write.outcome} ${JSON.stringify(write.effect)} was applied ${changes.length} times`,
    );
    for (const change of changes) assert.equal(change.actor_id, write.userId);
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
      `update ${JSON.stringify(update.effect)} of record ${recordId} was overtaken by a later one`,
    );
  }
}

export function checkLastWriteWins(simulation: Simulation, server: ServerState): void {
  for (const [recordId, entry] of server.recordsById) {
    const patches = listAppliedUpdates(simulation, server, recordId).flatMap(({ effect }) =>
      effect.type === 'update' && effect.uniqueField !== 'media' ? [effect.values] : [],
    );
    for (const [field, value] of Object.entries(Object.assign({}, ...patches))) {
      assert.deepEqual([field, getFieldValue(entry, field)], [field, value]);
    }
  }
}
