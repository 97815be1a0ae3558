import { selectAllSchedules } from '../db/owner/scheduleRepository';
import type { JobContext } from '../jobs/JobRunner';
import { expandSchedule } from './scheduleService';

/** Expands every tenant's schedules. One schedule's failure does not stop the others. */
export async function expandAllSchedules({ database, logger, signal }: JobContext): Promise<void> {
  for (const schedule of await selectAllSchedules(database)) {
    if (signal.aborted) return;
    await expandSchedule(database, schedule, new Date().toISOString()).catch((error: unknown) =>
      logger.error({ err: error, schedule_id: schedule.id }, 'schedule expansion failed'),
    );
  }
}
