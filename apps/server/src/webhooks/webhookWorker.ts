import { selectDueWebhooks } from '../db/owner/webhookRepository';
import type { JobContext, JobRunner } from '../jobs/JobRunner';
import { drainWebhook } from './deliveryService';

/** Starts one job for each webhook with a due delivery, so that none delays another. */
export async function drainDueWebhooks(context: JobContext, runner: JobRunner): Promise<void> {
  for (const webhook of await selectDueWebhooks(context.database)) {
    runner.startJob(`drain webhook ${webhook.id}`, () => drainWebhook(context, webhook));
  }
}
