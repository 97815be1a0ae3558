import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/server';
import { runAdmin } from '../../../../test/support/server/adminProcess';
import { createReport, createTestTenant } from '../../../../test/support/server/testTenant';
import { addTestWebhook } from '../../../../test/support/server/testWebhooks';
import { addWebhook, redeliverEvents, removeWebhook, type WebhookTarget } from './webhooks';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function runWebhookCommand(command: string, { tenant, id }: WebhookTarget) {
  return runAdmin(server, ['webhook', command, '--tenant', tenant, '--id', id]);
}

/** Creates a delivery whose first attempt gets `firstStatus` and is final. Later attempts get 200. */
async function createFinishedDelivery(firstStatus: number) {
  const { file, worker } = await createTestTenant(server);
  const statuses = [firstStatus];
  const webhook = await addTestWebhook(server, file.slug, (response) =>
    response.writeHead(statuses.shift() ?? 200).end(),
  );
  await createReport(worker);
  const delivery = await webhook.waitForAttempts(1);
  await server.query(
    `update webhook_deliveries set status = 'failed', finished_at = now()
     where webhook_id = $1 and status = 'pending'`,
    [webhook.id],
  );
  return { worker, webhook, delivery };
}

// These tenants have no records, so nothing is sent to their URLs.
describe('webhook add', () => {
  it('prints the secret that signs the deliveries', async () => {
    const { file, worker } = await createTestTenant(server);

    const { stdout } = await runAdmin(server, [
      'webhook',
      'add',
      '--tenant',
      file.slug,
      '--url',
      server.url,
    ]);

    const rows = await server.query('select secret from webhooks where tenant_id = $1', [
      worker.tenant_id,
    ]);
    expect(rows).toEqual([{ secret: stdout.match(/whsec_\S+/)![0] }]);
  });

  it.each([
    ['receiver.invalid/hook', 'must be a URL'],
    ['ftp://receiver.invalid', 'must be a URL'],
    ['https://user:password@receiver.invalid', 'must not hold a user name or password'],
    ['http://receiver.invalid', '--allow-http'],
  ])('refuses the URL %s', async (url, expectedMessage) => {
    const { file } = await createTestTenant(server);

    await expect(addWebhook(server.database, { tenant: file.slug, url })).rejects.toThrow(
      expectedMessage,
    );
  });

  it('refuses a URL that the tenant already has', async () => {
    const options = { tenant: (await createTestTenant(server)).file.slug, url: server.url };
    await addWebhook(server.database, options);

    await expect(addWebhook(server.database, options)).rejects.toThrow('already has a webhook');
  });
});

describe('webhook list', () => {
  it('lists a failed delivery with its error', async () => {
    const { webhook, delivery } = await createFinishedDelivery(503);

    const { stdout } = await runAdmin(server, ['webhook', 'list', '--tenant', webhook.tenant]);

    expect(stdout).toContain('0 delivered, 0 pending, 1 failed');
    expect(stdout).toMatch(new RegExp(`${delivery.event_id} .* failed .* HTTP 503`));
  });
});

describe('webhook redeliver', () => {
  it('sends a failed delivery again with its event id', async () => {
    const { webhook, delivery } = await createFinishedDelivery(503);

    await runWebhookCommand('redeliver', webhook);

    expect((await webhook.waitForEvents(2))[1]!.id).toBe(delivery.event_id);
  });

  it('skips delivered events', async () => {
    const { webhook } = await createFinishedDelivery(200);

    expect(await redeliverEvents(server.database, webhook)).toBe(0);
  });

  it('sends a delivered event again when it is named', async () => {
    const { webhook, delivery } = await createFinishedDelivery(200);

    await redeliverEvents(server.database, { ...webhook, event: delivery.event_id });

    expect((await webhook.waitForEvents(2))[1]!.id).toBe(delivery.event_id);
  });

  it('fails for an unknown event', async () => {
    const webhook = await addTestWebhook(server, (await createTestTenant(server)).file.slug);

    const redelivery = redeliverEvents(server.database, { ...webhook, event: randomUUID() });

    await expect(redelivery).rejects.toThrow('has no delivery of event');
  });
});

describe('webhook remove', () => {
  it('leaves no delivery of earlier or later changes', async () => {
    const { worker, webhook } = await createFinishedDelivery(503);

    await runWebhookCommand('remove', webhook);
    await createReport(worker);

    expect(await webhook.listDeliveries()).toEqual([]);
  });

  it("refuses another tenant's webhook", async () => {
    const { id } = await addTestWebhook(server, (await createTestTenant(server)).file.slug);
    const { file } = await createTestTenant(server);

    await expect(removeWebhook(server.database, { tenant: file.slug, id })).rejects.toThrow(
      'has no webhook with id',
    );
  });
});
