import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { removeAbandonedFiles } from '../media/cleanup';
import { indexRecords } from '../reporting/searchIndexJob';
import { expandAllSchedules } from '../schedules/scheduleJob';
import { pruneDeliveries } from '../webhooks/deliveryService';
import { drainDueWebhooks } from '../webhooks/webhookWorker';
import { JobRunner, type JobContext } from './JobRunner';

const SECOND_MS = 1000;
const HOUR_MS = 60 * 60 * SECOND_MS;

/** Runs the background jobs while `app` listens. Any number of processes can run each at once. */
export function registerJobs(
  app: FastifyInstance,
  { database, mediaDirectories }: Dependencies,
): void {
  const runner = new JobRunner(app.log);
  const context: JobContext = { database, logger: app.log, signal: runner.signal };

  app.addHook('onListen', async () => {
    runner.startJob('index records', () => indexRecords(context));
    runner.repeatJob('expand schedules', HOUR_MS, () => expandAllSchedules(context));
    runner.repeatJob('clean up media', HOUR_MS, () => removeAbandonedFiles(mediaDirectories));
    runner.repeatJob('prune deliveries', HOUR_MS, () => pruneDeliveries(context));
    runner.repeatJob('poll webhooks', SECOND_MS, () => drainDueWebhooks(context, runner));
  });
  // Fastify runs onClose hooks in reverse order, so the pool is still open during this one.
  app.addHook('onClose', () => runner.stop());
}
