import assert from 'node:assert/strict';
import {
  listPageRecords,
  type FieldValue,
  type Role,
  type StatusEvent,
  type TableRecord,
} from '@toeboard/shared';
import type { SimulationTenant } from '../backends/SimulationBackend';
import type { ExpectedWrite } from '../model/Ledger';

interface AppliedTransition extends StatusEvent {
  /** The number of transitions that the record had before this one. */
  statusVersion: number;
}

export interface ServerState {
  recordsById: Map<string, TableRecord>;
  /** Every status event except each record's first, which is its creation. */
  transitions: AppliedTransition[];
  readMedia: (mediaId: string) => Promise<Uint8Array>;
}

/** Reads, through the API, what the user with `role` may see. */
export async function loadServerState(tenant: SimulationTenant, role: Role): Promise<ServerState> {
  const { access_token: accessToken } = await tenant.client.signIn(tenant.credentialsByRole[role]);
  const page = await tenant.client.getWorkingSet({}, { accessToken });
  assert.equal(page.next_cursor, null, 'the records of one run must fit on one page');
  const entries = listPageRecords(page);
  return {
    recordsById: new Map(entries.map((entry) => [entry.record.id, entry])),
    transitions: entries.flatMap(({ record }) =>
      record.status_events.slice(1).map((event, statusVersion) => ({ ...event, statusVersion })),
    ),
    readMedia: (mediaId) => tenant.readMedia(mediaId, accessToken),
  };
}

/** Searches every record, because a run that is sent as ad hoc changes its record. */
export function listWriteTransitions(server: ServerState, { effect, timeMs }: ExpectedWrite) {
  if (effect.type !== 'transition') return [];
  return server.transitions.filter(({ at }) => Date.parse(at) === timeMs);
}

/** `field` is named as in `field_changes`. */
export function getFieldValue({ record }: TableRecord, field: string): FieldValue {
  const [name = '', answerKey] = field.split('.');
  const value = Reflect.get(record, name);
  return answerKey ? value[answerKey] : value;
}
