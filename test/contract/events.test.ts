import type { ConnectionEvent } from '@toeboard/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildMediaBytes, buildMediaFile, buildMediaUpload } from '../support/builders';
import { waitUntil } from '../support/server/waitUntil';
import { BACKENDS, createTestTenant } from './backends';

const READY = { type: 'ready' };
const CLOSED = { type: 'closed' };

function buildChangeEvent(reportId: string) {
  return { type: 'record_changed', record_type: 'reports', record_id: reportId };
}

describe.each(BACKENDS)('events on %s', (_name, setUpBackend) => {
  const backend = setUpBackend();

  /** Resolves after the connection's first event. */
  async function openConnection({ accessToken }: { accessToken: string }) {
    const events: ConnectionEvent[] = [];
    const connection = backend.client.connectEvents(accessToken, (event) => events.push(event));
    onTestFinished(connection.close);

    async function waitForEvents(eventCount: number) {
      await waitUntil(() => events.length >= eventCount);
      return events;
    }

    await waitForEvents(1);
    return { ...connection, events, waitForEvents };
  }

  it('sends a pong for a ping', async () => {
    const { worker } = await createTestTenant(backend);
    const { sendPing, waitForEvents } = await openConnection(worker.options);

    sendPing();

    expect(await waitForEvents(2)).toEqual([READY, { type: 'pong' }]);
  });

  it('closes a connection with an invalid token', async () => {
    const { events } = await openConnection({ accessToken: 'malformed' });

    expect(events).toEqual([CLOSED]);
  });

  it('closes the connection of a user who is disabled', async () => {
    const { worker } = await createTestTenant(backend);
    const { waitForEvents } = await openConnection(worker.options);

    await backend.admin.setUserActive(worker.email, false);

    expect(await waitForEvents(2)).toEqual([READY, CLOSED]);
  });

  it('closes the connection of a session that signs out', async () => {
    const { worker } = await createTestTenant(backend);
    const { waitForEvents } = await openConnection(worker.options);

    await backend.client.signOut(worker.refreshToken);

    expect(await waitForEvents(2)).toEqual([READY, CLOSED]);
  });

  it("notifies a supervisor of a worker's report", async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const { waitForEvents } = await openConnection((await addUser('supervisor')).options);

    const { id } = await worker.reports.create();

    expect(await waitForEvents(2)).toEqual([READY, buildChangeEvent(id)]);
  });

  it('notifies the author when a listed file arrives', async () => {
    const { worker } = await createTestTenant(backend);
    const upload = buildMediaUpload();
    const { waitForEvents } = await openConnection(worker.options);
    const { id } = await worker.reports.create({ id: upload.parent_id, media: [upload] });

    await backend.client.uploadMedia(
      upload,
      buildMediaFile(buildMediaBytes('photo')),
      worker.options,
    );

    expect(await waitForEvents(3)).toEqual([READY, buildChangeEvent(id), buildChangeEvent(id)]);
  });

  it.each([
    ['actions', 'owner_id'],
    ['inspections', 'assignee_id'],
  ] as const)('notifies the previous and the next user of %s.%s', async (table, field) => {
    const { worker, addUser } = await createTestTenant(backend);
    const [supervisor, nextWorker] = [await addUser('supervisor'), await addUser('worker')];
    const connection = await openConnection(worker.options);
    const nextConnection = await openConnection(nextWorker.options);
    const { id } = await supervisor[table].create({ [field]: worker.id });

    await supervisor[table].upsert(id, { [field]: nextWorker.id });

    const event = { type: 'record_changed', record_id: id };
    expect(await connection.waitForEvents(3)).toMatchObject([READY, event, event]);
    expect(await nextConnection.waitForEvents(2)).toMatchObject([READY, event]);
  });

  it('notifies the author of a transition', async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const supervisor = await addUser('supervisor');
    const { waitForEvents } = await openConnection(worker.options);

    const { id } = await supervisor.reports.transition(await worker.reports.create(), 'approve');

    expect(await waitForEvents(3)).toEqual([READY, buildChangeEvent(id), buildChangeEvent(id)]);
  });

  // Events arrive in order, so a later event shows that an earlier one was never sent.
  it("does not notify a worker of another worker's report", async () => {
    const { worker, addUser } = await createTestTenant(backend);
    const { waitForEvents } = await openConnection(worker.options);

    await (await addUser('worker')).reports.create();
    const { id } = await worker.reports.create();

    expect(await waitForEvents(2)).toEqual([READY, buildChangeEvent(id)]);
  });

  it("does not notify an office user of another tenant's report", async () => {
    const office = await (await createTestTenant(backend)).addUser('office');
    const { waitForEvents } = await openConnection(office.options);

    await (await createTestTenant(backend)).worker.reports.create();
    const { id } = await office.reports.create();

    expect(await waitForEvents(2)).toEqual([READY, buildChangeEvent(id)]);
  });

  it('delivers nothing after the client closes the connection', async () => {
    const { worker } = await createTestTenant(backend);
    const closedConnection = await openConnection(worker.options);
    const otherConnection = await openConnection(worker.options);

    closedConnection.close();
    await worker.reports.create();

    await otherConnection.waitForEvents(2);
    expect(closedConnection.events).toEqual([READY]);
  });
});
