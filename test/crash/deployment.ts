import { expect, onTestFinished } from 'vitest';
import { createTestEnvironment, spawnServerProcess } from '../support/server';
import { downloadFile } from '../support/server/testMedia';
import { createTestTenant, getReport, type TestUser } from '../support/server/testTenant';
import { waitUntil } from '../support/server/waitUntil';
import { startWorkload, type Submission } from './workload';

const SUBMISSIONS_BETWEEN_FAULTS = 8;

/** Runs a real server process with one tenant, for the current test. */
export async function startDeployment() {
  const environment = await createTestEnvironment();
  let server = await spawnServerProcess(environment);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    await environment.destroy();
  });
  return {
    ...(await createTestTenant({ ...environment, url: server.url })),
    environment,
    killAndRestart: async () => {
      await server.stop('SIGKILL');
      server = await spawnServerProcess({ ...environment, port: server.port });
    },
    /** Ends the server's own connections to this test's database. */
    terminateConnections: () =>
      environment.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = 'toeboard'`,
      ),
  };
}

/** Calls `injectFault` while the workload is running, `faultCount` times. */
export async function runWorkloadWithFaults(
  user: TestUser,
  faultCount: number,
  injectFault: () => Promise<unknown>,
) {
  const { submissions, outcomes, stop } = startWorkload(user);
  for (let index = 0; index < faultCount; index += 1) {
    const targetCount = submissions.length + SUBMISSIONS_BETWEEN_FAULTS;
    await waitUntil(() => submissions.length >= targetCount);
    await injectFault();
  }
  await stop();
  return { submissions, outcomes: [...outcomes] };
}

export async function expectStoredOnce(user: TestUser, submissions: Submission[]) {
  for (const { reportId, files } of submissions) {
    expect((await getReport(user, reportId)).body.record).toMatchObject({
      status_events: [{ transition: 'submit' }],
      media: files.map(({ id }) => ({ id, upload_state: 'uploaded' })),
    });
    for (const { id, bytes } of files) {
      expect((await downloadFile(user, id)).bytes.equals(bytes), `bytes of ${id}`).toBe(true);
    }
  }
}
