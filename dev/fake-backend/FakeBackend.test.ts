import { MEBIBYTE, type ConnectionEvent } from '@toeboard/shared';
import { jwtDecode } from 'jwt-decode';
import { describe, expect, it, vi } from 'vitest';
import {
  buildAction,
  buildMediaBytes,
  buildMediaFile,
  buildMediaUpload,
  buildReport,
  buildReportInput,
  buildRuleContext,
  calculateSha256,
  generateId,
} from '../../test/support/builders';
import { CONSTRUCTION_TENANT, DEMO_USERS } from '../demo';
import { createDemoBackend, type Fault } from '.';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function createSignedInBackend() {
  const clock = { timeMs: Date.parse(buildRuleContext().now) };
  const backend = createDemoBackend({ getTimeMs: () => clock.timeMs });
  const session = await backend.signIn(DEMO_USERS.supervisor);
  const options = { accessToken: session.access_token };
  const fields = buildReportInput(backend.getTenantConfig(CONSTRUCTION_TENANT.slug));
  const submitReport = (signal?: AbortSignal) =>
    backend.upsertRecord({ table: 'reports', id: generateId(), fields }, { ...options, signal });
  return { backend, clock, session, options, submitReport };
}

describe('tokens', () => {
  it.each([
    ['access_token', 15 * MINUTE_MS],
    ['refresh_token', 90 * DAY_MS],
  ] as const)('issues a JWT as %s that lasts %d ms', async (name, lifetimeMs) => {
    const { session, clock } = await createSignedInBackend();

    expect(jwtDecode(session[name])).toMatchObject({
      iat: clock.timeMs / 1000,
      exp: (clock.timeMs + lifetimeMs) / 1000,
    });
  });

  it('refuses an access token that expired on the injected clock', async () => {
    const { clock, submitReport } = await createSignedInBackend();

    clock.timeMs += 15 * MINUTE_MS;

    await expect(submitReport()).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
  });

  it('accepts the token of an earlier demo backend, as after a page reload', async () => {
    const { refresh_token, user } = await createDemoBackend().signIn(DEMO_USERS.worker);

    expect(await createDemoBackend().refreshSession(refresh_token)).toMatchObject({ user });
  });
});

describe('faults', () => {
  it.each<[Fault, object, number]>([
    [{ type: 'drop_request' }, { code: 'no_response' }, 0],
    [{ type: 'drop_response' }, { code: 'no_response' }, 1],
    [{ type: 'timeout' }, { code: 'timeout' }, 0],
    [{ type: 'captive_portal' }, { code: 'invalid_response' }, 0],
    [{ type: 'status', status: 401 }, { status: 401, code: 'invalid_token' }, 0],
    [{ type: 'status', status: 409 }, { status: 409 }, 0],
    [{ type: 'status', status: 502 }, { status: 502, code: 'internal_error' }, 0],
  ])('with %j, rejects with %j and stores %d reports', async (fault, error, reportCount) => {
    const { backend, submitReport } = await createSignedInBackend();

    backend.injectFault('upsertRecord', fault);

    await expect(submitReport()).rejects.toMatchObject(error);
    expect(backend.listReports()).toHaveLength(reportCount);
  });

  it('applies a fault to the given number of calls', async () => {
    const backend = createDemoBackend();

    backend.injectFault('checkHealth', { type: 'drop_request' }, 2);

    const results = await Promise.all([1, 2, 3].map(() => backend.checkHealth()));
    expect(results).toEqual([false, false, true]);
  });

  it('rejects a delayed call when it is aborted', async () => {
    const { backend, submitReport } = await createSignedInBackend();
    const controller = new AbortController();
    backend.injectFault('upsertRecord', { type: 'delay', until: new Promise(() => {}) });

    const result = submitReport(controller.signal);
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'aborted' });
  });

  it('closes event connections when it becomes unreachable', async () => {
    const { backend, options } = await createSignedInBackend();
    const events: ConnectionEvent[] = [];
    backend.connectEvents(options.accessToken, (event) => events.push(event));

    backend.setReachable(false);

    await vi.waitFor(() => expect(events).toEqual([{ type: 'ready' }, { type: 'closed' }]));
  });

  it('resumes a cut upload after the last complete chunk', async () => {
    const { backend, options } = await createSignedInBackend();
    const upload = buildMediaUpload({ kind: 'video' });
    const bytes = buildMediaBytes('video', 3 * MEBIBYTE);
    const file = buildMediaFile(bytes);
    backend.injectFault('uploadMediaResumable', { type: 'cut', afterBytes: 2.5 * MEBIBYTE });
    await expect(backend.uploadMediaResumable(upload, file, options)).rejects.toThrow('cut');
    const progress: number[] = [];

    await backend.uploadMediaResumable(upload, file, {
      ...options,
      onProgress: (sentBytes) => progress.push(sentBytes),
    });

    expect(progress).toEqual([2 * MEBIBYTE, 3 * MEBIBYTE]);
    expect(calculateSha256(backend.listMedia()[0]!.bytes)).toBe(calculateSha256(bytes));
  });
});

describe('records', () => {
  it('returns a copy of the stored record', async () => {
    const { backend, submitReport } = await createSignedInBackend();
    const { record } = await submitReport();

    record.status_events.pop();

    expect(backend.listReports()[0]!.status_events).toHaveLength(1);
  });

  it.each([
    { ageDays: 29, hasOpenAction: false, isListed: true },
    { ageDays: 31, hasOpenAction: false, isListed: false },
    { ageDays: 31, hasOpenAction: true, isListed: true },
  ])(
    'lists a closed report in the manifest for %j',
    async ({ ageDays, hasOpenAction, isListed }) => {
      const { backend, clock, options } = await createSignedInBackend();
      const now = new Date(clock.timeMs - ageDays * DAY_MS).toISOString();
      const context = { ...buildRuleContext(), now };
      const report = buildReport(context, { status: 'closed' });
      const action = buildAction(context, { source_type: 'report', source_id: report.id });
      backend.seedRecord({ table: 'reports', record: report });
      if (hasOpenAction) backend.seedRecord({ table: 'corrective_actions', record: action });

      const manifest = await backend.getManifest(null, options);

      expect(manifest!.body.entries.some(({ id }) => id === report.id)).toBe(isListed);
    },
  );
});
