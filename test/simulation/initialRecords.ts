import type { RecordUpsert, ReportTransition, Role } from '@toeboard/shared';
import { buildReportInput } from '../support/builders';
import type { SimulationTenant } from './backends/SimulationBackend';
import { DUE_DATE, INCIDENT_ANSWERS } from './backends/tenantFile';

/** The device time of every write that no simulated phone sends. */
export const EXTERNAL_TIMESTAMP = '2027-01-08T08:00:00.000Z';

async function signInWriter(
  { client, credentialsByRole, generateId }: SimulationTenant,
  role: Role,
) {
  const { access_token: accessToken, user } = await client.signIn(credentialsByRole[role]);
  return {
    userId: user.id,
    getConfig: async () => (await client.getConfig(null, { accessToken }))!.body,
    async createRecord(table: RecordUpsert['table'], fields: RecordUpsert['fields']) {
      const id = generateId();
      const request = { table, id, fields: { ...fields, created_at: EXTERNAL_TIMESTAMP } };
      await client.upsertRecord(request as RecordUpsert, { accessToken });
      return id;
    },
    async reviewReport(id: string, transition: 'approve' | 'reject', status_version: number) {
      const details = { reason: 'Name the level', transitioned_at: EXTERNAL_TIMESTAMP };
      const body: ReportTransition = { table: 'reports', transition, status_version, ...details };
      await client.transitionRecord({ id, body }, { accessToken });
    },
  };
}

/**
 * Gives every phone shared records to race on: reports in review, rejected and approved, an open
 * action, and a planned inspection for each of `assigneeRoles`.
 */
export async function createInitialRecords(tenant: SimulationTenant, assigneeRoles: Role[]) {
  const writers = {
    worker: await signInWriter(tenant, 'worker'),
    supervisor: await signInWriter(tenant, 'supervisor'),
    office: await signInWriter(tenant, 'office'),
  };
  const { worker, supervisor, office } = writers;
  const config = await office.getConfig();

  const incident = buildReportInput(config, { type: 'incident', answers: INCIDENT_ANSWERS });
  await worker.createRecord('reports', incident);
  await supervisor.reviewReport(await worker.createRecord('reports', incident), 'reject', 0);
  const approvedId = await worker.createRecord('reports', incident);
  await supervisor.reviewReport(approvedId, 'approve', 0);
  await office.reviewReport(approvedId, 'approve', 1);

  await supervisor.createRecord('corrective_actions', {
    source_type: 'none',
    title: 'Fit toe board',
    description: '',
    owner_id: worker.userId,
    due_date: DUE_DATE,
  });
  for (const role of assigneeRoles) {
    await supervisor.createRecord('inspections', {
      kind: 'scheduled',
      checklist_id: config.checklists[0]!.id,
      checklist_version: 1,
      site_id: incident.site_id,
      assignee_id: writers[role].userId,
      scheduled_for: DUE_DATE,
    });
  }
}
