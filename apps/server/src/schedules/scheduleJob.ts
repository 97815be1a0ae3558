import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { selectAllSchedules } from '../db/owner/scheduleRepository';
import { expandSchedule } from './scheduleService';

const INTERVAL_MS = 60 * 60 * 1000;

/** Expands every tenant's schedules when `app` starts listening, and then hourly. */
export function registerScheduleJob(app: FastifyInstance, database: Database): void {
  let isClosing = false;

  async function expandSchedules(): Promise<void> {
    for (const schedule of await selectAllSchedules(database)) {
      if (isClosing) return;
      // One schedule's failure must not stop the others.
      await expandSchedule(database, schedule, new Date().toISOString()).catch((error: unknown) =>
        app.log.error({ err: error, schedule_id: schedule.id }, 'schedule expansion failed'),
      );
    }
  }

  const runJob = (): Promise<void> =>
    expandSchedules().catch((error: unknown) =>
      app.log.error({ err: error }, 'schedule job failed'),
    );
  const timer = setInterval(runJob, INTERVAL_MS).unref();
  app.addHook('onListen', runJob);
  app.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(timer);
  });
}
