import assert from 'node:assert/strict';
import type { RecordTable } from '@toeboard/shared';
import type { Simulation } from '../model/Simulation';
import { listWriteTransitions, type ServerState } from './serverState';

/**
 * Each table's legal histories, as `transition:to_status` steps. They restate the rules on purpose,
 * so that a mistake in the rules cannot pass. Every simulated report has a two-step chain.
 */
const REJECTION = '( approve:in_review)? reject:rejected';
const COMPLETION = ' complete:done_pending_verification';
const HISTORY_PATTERNS: Record<RecordTable, RegExp> = {
  reports: new RegExp(
    `^submit:in_review(${REJECTION} resubmit:in_review)*` +
      `(${REJECTION}| approve:in_review( approve:approved( close:closed)?)?)?$`,
  ),
  corrective_actions: new RegExp(
    `^raise:open(${COMPLETION} reopen:reopened)*(${COMPLETION})?( close:closed)?$`,
  ),
  inspections: /^(schedule|start):planned( complete:completed| cancel:cancelled)?$/,
};

export function checkHistoriesAreLegal(_simulation: Simulation, server: ServerState): void {
  for (const { table, record } of server.recordsById.values()) {
    const events = record.status_events;
    const history = events.map((event) => `${event.transition}:${event.to_status}`).join(' ');
    assert.match(history, HISTORY_PATTERNS[table]);
    assert.deepEqual(
      [...events.slice(1).map((event) => event.from_status), record.status],
      events.map((event) => event.to_status),
    );
    assert.equal(record.status_version, events.length - 1);
  }
}

/** A required transition is one that was neither discarded nor left on the phone as failed. */
export function checkTransitionsArrivedOnce({ ledger }: Simulation, server: ServerState): void {
  for (const write of ledger.writes) {
    const { effect, outcome, userId } = write;
    if (effect.type !== 'transition') continue;
    const events = listWriteTransitions(server, write);
    assert(
      ledger.listAllowedApplicationCounts(write).includes(events.length),
      `${outcome} ${JSON.stringify(effect)} was applied ${events.length} times`,
    );
    for (const { transition, actor_id, reason, statusVersion, record_id } of events) {
      assert.deepEqual(
        [transition, actor_id, reason],
        [effect.transition, userId, effect.note ?? null],
      );
      assert(
        statusVersion === effect.statusVersion,
        `${transition} of record ${record_id} was applied at status_version ${statusVersion}, but its user saw ${effect.statusVersion}`,
      );
    }
  }
}

export function checkNoConflictWithOwnRetry({ network }: Simulation): void {
  for (const { request, serverCopy } of network.conflicts) {
    const { transition, transitioned_at } = request.body;
    assert(
      serverCopy.record.status_events.slice(1).every(({ at }) => at !== transitioned_at),
      `${transition} of record ${request.id} got a 409 after it had been applied`,
    );
  }
}

export function checkRunsArrivedIntact({ ledger }: Simulation, server: ServerState): void {
  const serverAnswers = [...server.recordsById.values()].flatMap(({ table, record }) =>
    table === 'inspections' ? record.answers : [],
  );
  for (const write of ledger.listRequiredWrites()) {
    if (write.effect.type !== 'transition') continue;
    const inspection_id = listWriteTransitions(server, write)[0]!.record_id;
    for (const answer of write.effect.answers ?? []) {
      assert.deepEqual(
        serverAnswers.filter(({ id }) => id === answer.id),
        [{ ...answer, inspection_id }],
      );
    }
  }
}
