import { describe, expect, it } from 'vitest';
import { DEMO_USERS } from '../../../../dev/demo';
import { DAY_MS } from '../../../../test/support/durations';
import { createDeferred, flushPromises, startSignedInApp } from '../../../../test/support/runtime';
import { selectConfig, selectRecords } from '.';

const { worker, supervisor } = DEMO_USERS;

/** Leaves the worker's report queued on a phone that shows the sign-in screen. */
async function startAppWithEndedSession() {
  const app = await startSignedInApp({ isOnline: false });
  await app.submitReport({ media: ['photo'] });
  app.backend.setUserActive(worker.email, false);
  await app.setOnline(true);
  await app.runtime.leaveEndedSession();
  return app;
}

describe('start', () => {
  it('opens a valid cached session offline', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.advanceTime(89 * DAY_MS);
    await app.restartApp();
    expect(app.runtime.getSnapshot().status).toBe('signed_in');
  });

  it('asks for sign-in when the cached session has expired', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.advanceTime(90 * DAY_MS);
    await app.restartApp();
    expect(app.runtime.getSnapshot()).toEqual({
      status: 'signed_out',
      endedSession: { reason: 'session_expired', email: worker.email },
    });
  });

  it('delivers 20 reports after 90 days offline and a new sign-in', async () => {
    const app = await startSignedInApp({ isOnline: false });
    for (let index = 0; index < 20; index += 1) await app.submitReport();
    await app.advanceTime(90 * DAY_MS);
    await app.restartApp();
    await app.setOnline(true);
    await app.signIn(worker);
    expect(app.backend.listReports()).toHaveLength(20);
  });

  it.each([365, -365])(
    'opens offline when the device clock is off by %i days',
    async (dayCount) => {
      const app = await startSignedInApp();
      app.clock.shiftDate(dayCount * DAY_MS);
      await app.restartApp();
      await app.setOnline(false);
      await app.restartApp();
      expect(app.runtime.getSnapshot().status).toBe('signed_in');
    },
  );

  it('opens the session on a second start after the secure store was locked', async () => {
    const app = await startSignedInApp();
    app.phone.secureStore.isLocked = true;
    await app.restartApp();
    const lockedStatus = app.runtime.getSnapshot().status;
    app.phone.secureStore.isLocked = false;
    await app.runtime.start();
    expect([lockedStatus, app.runtime.getSnapshot().status]).toEqual([
      'storage_error',
      'signed_in',
    ]);
  });
});

describe('signIn', () => {
  it('opens without a configuration when loading it fails', async () => {
    const app = await startSignedInApp();
    await app.runtime.signOut();
    app.backend.injectFault('getConfig', { type: 'timeout' }, Infinity);
    await app.signIn(worker);
    expect(selectConfig(app.state)).toBeNull();
  });

  it("neither shows nor sends the previous user's queue", async () => {
    const app = await startAppWithEndedSession();
    await app.signIn(supervisor);
    expect([app.queueItems, selectRecords(app.state), app.backend.listReports()]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('sends the kept queue when its user returns after another user signed out', async () => {
    const app = await startAppWithEndedSession();
    await app.signIn(supervisor);
    await app.runtime.signOut();
    app.backend.setUserActive(worker.email, true);
    await app.signIn(worker);
    expect(app.backend.listReports()).toMatchObject([
      { author_id: app.backend.getUser(worker.email).id, media: [{ upload_state: 'uploaded' }] },
    ]);
  });
});

describe('signOut', () => {
  it("removes the user's tokens, rows, files and cached images", async () => {
    const app = await startSignedInApp();
    await app.submitReport({ media: ['photo'] });
    await app.setOnline(false);
    await app.submitReport({ media: ['photo'] });
    await app.createDraft();
    await app.runtime.signOut();
    const { secureStore, durableStore, cacheStore, files, imageCacheClearCount } = app.phone;
    expect([
      ...secureStore.rows,
      ...durableStore.rows,
      ...cacheStore.rows,
      ...files.documents,
    ]).toEqual([]);
    expect(imageCacheClearCount).toBe(1);
  });

  it('revokes the session on the server', async () => {
    const app = await startSignedInApp();
    const { refresh_token } = JSON.parse(app.phone.secureStore.rows.get('session')).entity;
    await app.runtime.signOut();
    await flushPromises();
    await expect(app.backend.refreshSession(refresh_token)).rejects.toMatchObject({ status: 401 });
  });

  it('stores nothing from a token refresh that answers afterwards', async () => {
    const app = await startSignedInApp();
    const response = createDeferred();
    app.backend.injectFault('refreshSession', { type: 'delay', until: response.promise });
    app.backend.injectFault('signOut', { type: 'drop_request' });
    await app.restartApp();
    await app.runtime.signOut();
    response.resolve();
    await flushPromises();
    expect([...app.phone.secureStore.rows, ...app.phone.cacheStore.rows]).toEqual([]);
  });

  it('stays signed in with the queue intact when rows cannot be deleted', async () => {
    const app = await startSignedInApp({ isOnline: false });
    await app.submitReport();
    app.phone.durableStore.injectFailure('multiRemove');
    await expect(app.runtime.signOut()).rejects.toThrow('multiRemove');
    expect(app.queueItems).toHaveLength(1);
  });
});
