import type { BackendClient, Credentials, Report, ReportPatch } from '@toeboard/shared';
import { buildReportInput, generateId } from '../support/builders';
import { createTableClients } from './tableClients';

/** Signs in, and returns the session with shorthands for the calls that most tests make. */
export async function signInUser(client: BackendClient, credentials: Credentials) {
  const { user, access_token, refresh_token } = await client.signIn(credentials);
  const options = { accessToken: access_token };

  async function getConfig() {
    return (await client.getConfig(null, options))!.body;
  }

  const config = await getConfig();

  async function upsertReport(id: string, fields: ReportPatch, idempotencyKey?: string) {
    const { record } = await client.upsertRecord(
      { table: 'reports', id, fields, idempotencyKey },
      options,
    );
    return record as Report;
  }

  function createReport({ id = generateId(), ...overrides }: ReportPatch & { id?: string } = {}) {
    return upsertReport(id, buildReportInput(config, overrides));
  }

  async function getReport(id: string) {
    return (await client.getRecord('reports', id, options)).record as Report;
  }

  return {
    ...user,
    credentials,
    refreshToken: refresh_token,
    options,
    config,
    getConfig,
    upsertReport,
    createReport,
    getReport,
    ...createTableClients(client, options, user, config),
  };
}

export type SignedInUser = Awaited<ReturnType<typeof signInUser>>;
