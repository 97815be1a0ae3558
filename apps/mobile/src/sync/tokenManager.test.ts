import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { HOUR_MS } from '../../../../test/support/durations';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { getRemoteMediaRequest, selectSessionEndReason } from '../store';

const UNAUTHORIZED = { type: 'status', status: 401 } as const;

describe('token refresh', () => {
  it('resends a request at once after a 401', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', UNAUTHORIZED);
    const reportId = await app.submitReport();
    expect(app.getSyncState(reportId)).toBe('synced');
  });

  it('backs off after a second 401 in a row', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', UNAUTHORIZED, Infinity);
    await app.submitReport();
    expect(app.queueItems).toMatchObject([{ attempts: 1, last_error: { is_retryable: true } }]);
  });

  it('counts no failure when an upload outlives two access tokens', async () => {
    const app = await startSignedInApp();
    const slowChunks = Array.from({ length: 2 }, createDeferred);
    for (const { promise } of slowChunks) {
      app.backend.injectFault('uploadMediaResumable', { type: 'delay', until: promise });
    }
    const reportId = await app.submitReport({ media: ['video'] });
    for (const slowChunk of slowChunks) {
      await app.advanceTime(HOUR_MS);
      slowChunk.resolve();
      await flushPromises();
    }
    expect(app.getSyncState(reportId)).toBe('synced');
  });

  it('shares one refresh between concurrent callers', async () => {
    const app = await startSignedInApp();
    const { accessToken } = await app.store.dispatch(getRemoteMediaRequest('first', 'original'));
    app.backend.injectFault('refreshSession', { type: 'timeout' }, 1);
    const results = await Promise.allSettled(
      ['first', 'second'].map((id) =>
        app.store.dispatch(getRemoteMediaRequest(id, 'original', accessToken)),
      ),
    );
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });

  it.each(['drop_response', 'captive_portal'] as const)(
    'keeps the session for an hour after a refresh ends in %s',
    async (type) => {
      const app = await startSignedInApp({ isOnline: false });
      const reportId = await app.submitReport();
      await app.advanceTime(HOUR_MS);
      app.backend.injectFault('refreshSession', { type }, Infinity);
      await app.setOnline(true);
      app.backend.clearFaults();
      await app.advanceTime(HOUR_MS);
      expect([selectSessionEndReason(app.state), app.getSyncState(reportId)]).toEqual([
        null,
        'synced',
      ]);
    },
  );
});

describe('a refused session', () => {
  it('pauses and keeps the queue when the refresh is refused', async () => {
    const app = await startSignedInApp();
    app.backend.injectFault('upsertRecord', UNAUTHORIZED);
    app.backend.injectFault('refreshSession', UNAUTHORIZED);
    await app.submitReport();
    await app.advanceTime(HOUR_MS);
    expect(selectSessionEndReason(app.state)).toBe('session_expired');
    expect(app.queueItems).toMatchObject([{ attempts: 0 }]);
  });

  it('pauses and keeps the queue when the account is disabled', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport();
    app.backend.setUserActive(DEMO_USERS.worker.email, false);
    await app.setOnline(true);
    expect(selectSessionEndReason(app.state)).toBe('account_disabled');
    expect(app.queueItems).toMatchObject([{ attempts: 0 }]);
  });

  it('is detected by an idle app when the server closes its socket', async () => {
    const app = await startSignedInApp();
    app.backend.setUserActive(DEMO_USERS.worker.email, false);
    await flushPromises();
    expect(selectSessionEndReason(app.state)).toBe('account_disabled');
  });
});
