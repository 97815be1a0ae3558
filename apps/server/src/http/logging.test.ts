import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { buildReportInput } from '../../../../test/support/builders';
import { createTestEnvironment, spawnServerProcess } from '../../../../test/support/server';
import { subscribeToEvents } from '../../../../test/support/server/eventClient';
import { sendRequest, type TestResponse } from '../../../../test/support/server/httpClient';
import {
  createReport,
  createTestTenant,
  putReport,
  type TestUser,
} from '../../../../test/support/server/testTenant';

const REPORT_TEXT = 'CONFIDENTIAL';

const logLines: string[] = [];
let worker: TestUser;
let failedResponse: TestResponse;

/** Sends report text down every path that logs, then stops the server so that its log is complete. */
beforeAll(async () => {
  const environment = await createTestEnvironment();
  const server = await spawnServerProcess({
    ...environment,
    onLogLine: (line) => logLines.push(line),
  });
  ({ worker } = await createTestTenant({ ...environment, url: server.url }));
  const input = buildReportInput(worker.config, {
    description: `${REPORT_TEXT}\n    at ${REPORT_TEXT}`,
  });

  await subscribeToEvents(worker);
  await createReport(worker, input);
  await putReport(worker, randomUUID(), { ...input, answers: { [REPORT_TEXT]: 1 } });
  await sendRequest(worker, 'GET', `/unknown?search_text=${REPORT_TEXT}`);
  await sendRequest(worker, 'POST', '/auth/refresh', {
    json: { refresh_token: worker.refreshToken },
  });
  await sendRequest(worker, 'POST', '/auth/login', {
    body: `{"password":${worker.password}}`,
    headers: { 'content-type': 'application/json' },
  });
  // PostgreSQL quotes the row in the first error's detail, and the value in the second's message.
  for (const check of ['false', 'description::int > 0']) {
    await environment.query(`alter table reports add constraint fault check (${check}) not valid`);
    failedResponse = await putReport(worker, randomUUID(), input);
    await environment.query('alter table reports drop constraint fault');
  }

  await server.stop();
  return environment.destroy;
});

it('logs the method, path and status of a request as JSON', () => {
  const entries = logLines.map((line) => JSON.parse(line));
  const { reqId } = entries.find((entry) => entry.req?.path === '/config');

  expect(entries.filter((entry) => entry.reqId === reqId)).toMatchObject([
    { req: { method: 'GET' } },
    { res: { statusCode: 200 } },
  ]);
});

it('logs the code, constraint and stack frames of a database error', () => {
  const errors = logLines.flatMap((line) => JSON.parse(line).err ?? []);

  expect(errors).toMatchObject([
    { code: '23514', constraint: 'fault', stack: expect.stringContaining('saveRecord') },
    { code: '22P02' },
  ]);
});

it('logs no report text', () => {
  expect(logLines.join('\n')).not.toContain(REPORT_TEXT);
});

it.each(['password', 'email', 'accessToken', 'refreshToken'] as const)('logs no %s', (field) => {
  expect(logLines.join('\n')).not.toContain(worker[field]);
});

it("keeps an unexpected error's details out of the response", () => {
  expect(failedResponse.body).toEqual({
    error: { code: 'internal_error', message: 'unexpected server error' },
  });
});
