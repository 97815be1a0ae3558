import assert from 'node:assert/strict';
import { listPageRecords, type Report, type Role, type TableRecord } from '@toeboard/shared';
import type { SimulationTenant } from '../backends/SimulationBackend';

export interface ServerState {
  recordsById: Map<string, TableRecord>;
  reportsById: Map<string, Report>;
  readMedia: (mediaId: string) => Promise<Uint8Array>;
}

/** Reads, through the API, what the user with `role` may see. */
export async function loadServerState(tenant: SimulationTenant, role: Role): Promise<ServerState> {
  const { access_token: accessToken } = await tenant.client.signIn(tenant.credentialsByRole[role]);
  const page = await tenant.client.getWorkingSet({}, { accessToken });
  assert.equal(page.next_cursor, null, 'the records of one run must fit on one page');
  return {
    recordsById: new Map(listPageRecords(page).map((entry) => [entry.record.id, entry])),
    reportsById: new Map(page.reports.map((report) => [report.id, report])),
    readMedia: (mediaId) => tenant.readMedia(mediaId, accessToken),
  };
}
