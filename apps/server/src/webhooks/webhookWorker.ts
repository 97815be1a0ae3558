import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { selectDueWebhooks } from '../db/owner/webhookRepository';
import { drainWebhook, pruneDeliveries, type WorkerContext } from './deliveryService';

const POLL_INTERVAL_MS = 1000;
const PRUNE_INTERVAL_MS = 60 * 60 * 1000;

/** Sends deliveries until `app` closes. Each webhook has its own task, so none delays another. */
export function registerWebhookWorker(app: FastifyInstance, database: Database): void {
  const controller = new AbortController();
  const context: WorkerContext = { database, logger: app.log, signal: controller.signal };
  const taskByName = new Map<string, Promise<void>>();
  const timers: NodeJS.Timeout[] = [];

  /** Does nothing while a task with the same name is running. */
  function startTask(name: string, operation: () => Promise<void>): void {
    if (taskByName.has(name) || controller.signal.aborted) return;
    const task = operation()
      .catch((error: unknown) => app.log.error({ err: error, task: name }, 'webhook task failed'))
      .finally(() => taskByName.delete(name));
    taskByName.set(name, task);
  }

  function repeatTask(name: string, intervalMs: number, operation: () => Promise<void>): void {
    startTask(name, operation);
    timers.push(setInterval(() => startTask(name, operation), intervalMs));
  }

  async function drainDueWebhooks(): Promise<void> {
    for (const webhook of await selectDueWebhooks(database)) {
      startTask(`drain ${webhook.id}`, () => drainWebhook(context, webhook));
    }
  }

  app.addHook('onReady', async () => {
    repeatTask('poll', POLL_INTERVAL_MS, drainDueWebhooks);
    repeatTask('prune', PRUNE_INTERVAL_MS, () => pruneDeliveries(context));
  });
  // Fastify runs onClose hooks in reverse order, so the pool is still open during this one.
  app.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    controller.abort();
    await Promise.all(taskByName.values());
  });
}
