import type { ConnectionEvent } from '@toeboard/shared';
import { expect, it, vi } from 'vitest';
import { buildMediaBytes, buildMediaFile, buildMediaUpload } from '../../../test/support/builders';
import { DEMO_USERS } from '../../demo';
import { createDemoBackend } from '../../fake-backend';
import { bindToConnectivity } from './bindToConnectivity';

async function createSignedInClient() {
  const backend = createDemoBackend();
  let setOnline!: (isOnline: boolean) => void;
  const client = bindToConnectivity(backend, {
    subscribe: (listener) => {
      setOnline = listener;
      return () => undefined;
    },
  });
  const { access_token: accessToken } = await client.signIn(DEMO_USERS.worker);

  function connectEvents() {
    const eventTypes: ConnectionEvent['type'][] = [];
    const connection = client.connectEvents(accessToken, ({ type }) => eventTypes.push(type));
    return { connection, eventTypes };
  }

  function startDelayedUpload(signal?: AbortSignal) {
    let resumeUpload!: () => void;
    const until = new Promise<void>((resolve) => (resumeUpload = resolve));
    backend.injectFault('uploadMedia', { type: 'delay', until });
    const file = buildMediaFile(buildMediaBytes('photo', 1000));
    const upload = client.uploadMedia(buildMediaUpload(), file, { accessToken, signal });
    return { upload, resumeUpload };
  }

  return { backend, client, accessToken, setOnline, connectEvents, startDelayedUpload };
}

it('rejects a request while offline', async () => {
  const { client, accessToken, setOnline } = await createSignedInClient();

  setOnline(false);

  await expect(client.getConfig(null, { accessToken })).rejects.toMatchObject({
    code: 'no_response',
  });
});

it('reports a failed health check while offline', async () => {
  const { client, setOnline } = await createSignedInClient();

  setOnline(false);

  expect(await client.checkHealth()).toBe(false);
});

it('sends requests again after reconnecting', async () => {
  const { client, accessToken, setOnline } = await createSignedInClient();

  setOnline(false);
  setOnline(true);

  expect(await client.getConfig(null, { accessToken })).toHaveProperty('body.tenant');
});

it('cancels an upload in flight when it goes offline', async () => {
  const { backend, setOnline, startDelayedUpload } = await createSignedInClient();
  const { upload, resumeUpload } = startDelayedUpload();

  setOnline(false);
  resumeUpload();

  await expect(upload).rejects.toMatchObject({ code: 'no_response' });
  await new Promise((resolve) => setTimeout(resolve));
  expect(backend.listMedia()).toEqual([]);
});

it("honours the caller's abort signal", async () => {
  const { startDelayedUpload } = await createSignedInClient();
  const controller = new AbortController();
  const { upload } = startDelayedUpload(controller.signal);

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: 'aborted' });
});

it('closes an open socket when it goes offline', async () => {
  const { setOnline, connectEvents } = await createSignedInClient();
  const { eventTypes } = connectEvents();
  await vi.waitUntil(() => eventTypes.includes('ready'));

  setOnline(false);

  expect(eventTypes).toEqual(['ready', 'closed']);
});

it('closes a socket that is opened while offline', async () => {
  const { setOnline, connectEvents } = await createSignedInClient();
  setOnline(false);

  const { eventTypes } = connectEvents();

  await expect.poll(() => eventTypes).toEqual(['closed']);
});

it('sends no event to a socket that its caller closed', async () => {
  const { setOnline, connectEvents } = await createSignedInClient();
  const { connection, eventTypes } = connectEvents();
  await vi.waitUntil(() => eventTypes.includes('ready'));

  connection.close();
  setOnline(false);

  expect(eventTypes).toEqual(['ready']);
});
