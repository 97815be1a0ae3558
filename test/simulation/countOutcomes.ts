import { getFieldValue, listWriteTransitions, type ServerState } from './invariants/serverState';
import type { ExpectedWrite } from './model/Ledger';
import type { Simulation } from './model/Simulation';

function listWriteOutcomes(write: ExpectedWrite, server: ServerState): string[] {
  const { effect, recordId, uploads } = write;
  if (effect.type === 'create' && effect.sourceId) {
    const sourceType = getFieldValue(server.recordsById.get(recordId)!, 'source_type');
    return [`action raised from: ${sourceType === 'none' ? 'discarded report' : sourceType}`];
  }
  return listWriteTransitions(server, write).map(
    ({ record_type, transition }) =>
      `applied: ${record_type} ${transition}${uploads.length > 0 ? ' with photos' : ''}`,
  );
}

/** Shows that the runs reach the cases which the invariants are about. */
export function countOutcomes({ ledger, network, statistics }: Simulation, server: ServerState) {
  for (const write of ledger.listRequiredWrites()) {
    for (const outcome of listWriteOutcomes(write, server)) statistics.countOutcome(outcome);
  }
  const bodiesByKey = new Map(
    network.conflicts.map(({ request }) => [request.idempotencyKey, request.body]),
  );
  for (const { table, transition } of bodiesByKey.values()) {
    statistics.countOutcome(`409: ${table} ${transition}`);
  }
}
