import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { buildMediaUpload, buildReportInput } from '../support/builders';
import { subscribeToEvents } from '../support/server/eventClient';
import { sendRequest, type TestResponse } from '../support/server/httpClient';
import { runMaintenanceStatement } from '../support/server/testDatabase';
import {
  createParentReport,
  createTusUpload,
  downloadFile,
  generatePhotoBytes,
  patchTusUpload,
  uploadFile,
} from '../support/server/testMedia';
import { createReport, getReport, putReport } from '../support/server/testTenant';
import { waitUntil } from '../support/server/waitUntil';
import { expectStoredOnce, runWorkloadWithFaults, startDeployment } from './deployment';

type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Blocks the request inside its transaction, at the `media` table, and ends its connection there. */
function interruptRequest(deployment: Deployment, sendCall: () => Promise<TestResponse>) {
  const { database, query } = deployment.environment;
  return database.transaction().execute(async (transaction) => {
    await sql`lock table media`.execute(transaction);
    const response = sendCall();
    const blockedQuery = `select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await waitUntil(async () => (await query(blockedQuery)).length > 0);
    await deployment.terminateConnections();
    return response;
  });
}

function retryUntilPassing<Result>(operation: () => Promise<Result>) {
  return vi.waitFor(operation, { timeout: 20_000 });
}

describe('terminated database connections', () => {
  it('lose and duplicate nothing that was acknowledged', async () => {
    const { worker, terminateConnections } = await startDeployment();

    const { submissions, outcomes } = await runWorkloadWithFaults(worker, 10, terminateConnections);

    expect(outcomes).not.toContain(500);
    expect(outcomes).not.toContain('no_response');
    await expectStoredOnce(worker, submissions);
  });

  it('roll back a half-written report, with a 503', async () => {
    const deployment = await startDeployment();
    const { worker } = deployment;
    const upload = buildMediaUpload();
    const input = buildReportInput(worker.config, { media: [upload] });

    const { status } = await interruptRequest(deployment, () =>
      putReport(worker, upload.parent_id, input),
    );

    expect(status).toBe(503);
    await retryUntilPassing(async () =>
      expect((await getReport(worker, upload.parent_id)).status).toBe(404),
    );
  });

  it('serve no file from an interrupted multipart upload', async () => {
    const deployment = await startDeployment();
    const { worker } = deployment;
    const upload = buildMediaUpload();
    await createParentReport(worker, upload);

    const { status } = await interruptRequest(deployment, () =>
      uploadFile(worker, upload, generatePhotoBytes()),
    );

    expect(status).toBe(503);
    await retryUntilPassing(async () =>
      expect((await downloadFile(worker, upload.id)).status).toBe(404),
    );
  });

  it("let an empty PATCH repeat a tus upload's interrupted finish", async () => {
    const deployment = await startDeployment();
    const { worker } = deployment;
    const upload = buildMediaUpload();
    const file = generatePhotoBytes();
    await createTusUpload(worker, upload, file.length);

    const { status } = await interruptRequest(deployment, () =>
      patchTusUpload(worker, upload.id, 0, file),
    );

    expect(status).toBe(503);
    await retryUntilPassing(async () => {
      const { body } = await patchTusUpload(worker, upload.id, file.length, Buffer.alloc(0));
      expect(body).toMatchObject({ id: upload.id, size_bytes: file.length });
    });
  });

  it('close event sockets, so that phones refresh', async () => {
    const { worker, terminateConnections } = await startDeployment();
    const { closeCode } = await subscribeToEvents(worker);

    await terminateConnections();

    expect(await closeCode).toBe(4503);
  });
});

describe('a database that refuses connections', () => {
  async function startOutage() {
    const { worker, environment, terminateConnections } = await startDeployment();
    const name = new URL(environment.databaseUrl).pathname.slice(1);
    const { closeCode } = await subscribeToEvents(worker);
    await runMaintenanceStatement(`alter database ${name} allow_connections false`);
    await terminateConnections();
    await closeCode;
    const endOutage = () =>
      runMaintenanceStatement(`alter database ${name} allow_connections true`);
    return { worker, endOutage };
  }

  it('gives 503 everywhere but on /health', async () => {
    const { worker } = await startOutage();

    const responses = await Promise.all(
      ['/mine', '/ready', '/health'].map((path) => sendRequest(worker, 'GET', path)),
    );

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 204]);
  });

  it('delivers writes and events again when it returns', async () => {
    const { worker, endOutage } = await startOutage();
    // Long enough for attempts to reconnect to fail.
    await sleep(1500);

    await endOutage();

    const client = await retryUntilPassing(() => subscribeToEvents(worker));
    const { id } = await createReport(worker);
    await retryUntilPassing(async () => expect(client.getChangedIds()).toEqual([id]));
  });
});
