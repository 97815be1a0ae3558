import { randomUUID } from 'node:crypto';
import { addDays, getDateInTimeZone, type HistoryContext } from '@toeboard/shared';
import type { Database, Transaction } from '../db/database';
import { lockRecord, lockSchedule } from '../db/locks';
import { withTenantTransaction } from '../db/tenantTransaction';
import { findRecord, selectRecords } from '../records/recordReadRepository';
import { saveRecord } from '../records/saveRecord';
import { buildScheduledInspection, reconcileInspection } from './occurrenceChanges';
import { listUpcomingDates } from './recurrence';
import {
  deleteOccurrence,
  getSchedule,
  insertOccurrence,
  selectOccurrences,
  type Occurrence,
  type Schedule,
} from './scheduleRepository';

interface Expansion {
  transaction: Transaction;
  schedule: Schedule;
  /** The date in the tenant's time zone. */
  today: string;
  context: HistoryContext;
}

/** Today's inspection is left as it is, because its run may be under way on a phone. */
async function findOutdatedOccurrences(expansion: Expansion): Promise<Occurrence[]> {
  const { transaction, schedule, today, context } = expansion;
  const occurrences = await selectOccurrences(transaction, schedule.id, addDays(today, 1));
  const ids = occurrences.map(({ inspection_id }) => inspection_id);
  const inspections = await selectRecords(transaction, 'inspections', ids);
  return occurrences.filter(({ inspection_id, date }) =>
    inspections.some(
      ({ record }) =>
        record.id === inspection_id &&
        reconcileInspection(record, date, schedule, context) !== record,
    ),
  );
}

/** Reads each inspection again under its lock, because a user may have changed it meanwhile. */
async function reconcileFutureOccurrences(expansion: Expansion): Promise<void> {
  const { transaction, schedule, context } = expansion;
  for (const occurrence of await findOutdatedOccurrences(expansion)) {
    await lockRecord(transaction, occurrence.inspection_id);
    const current = await findRecord(transaction, 'inspections', occurrence.inspection_id);
    if (!current) throw new Error(`no inspection with id ${occurrence.inspection_id}`);

    const record = reconcileInspection(current.record, occurrence.date, schedule, context);
    if (record === current.record) continue;
    await saveRecord(transaction, current, { table: 'inspections', record });
    if (record.status === 'cancelled') await deleteOccurrence(transaction, occurrence);
  }
}

async function createMissingOccurrences(expansion: Expansion): Promise<void> {
  const { transaction, schedule, today, context } = expansion;
  const occurrences = await selectOccurrences(transaction, schedule.id, today);
  for (const date of listUpcomingDates(schedule.recurrence, today)) {
    if (occurrences.some((occurrence) => occurrence.date === date)) continue;
    const record = buildScheduledInspection(schedule, date, context);
    await saveRecord(transaction, undefined, { table: 'inspections', record });
    await insertOccurrence(transaction, {
      tenant_id: schedule.tenant_id,
      schedule_id: schedule.id,
      date,
      inspection_id: record.id,
    });
  }
}

/**
 * Makes a schedule's upcoming inspections match it at the time `now`. Any number of processes can
 * call this at once: each reads the schedule only after it holds the lock.
 */
export function expandSchedule(
  database: Database,
  { id, tenant_id }: Pick<Schedule, 'id' | 'tenant_id'>,
  now: string,
): Promise<void> {
  return withTenantTransaction(database, tenant_id, async (transaction) => {
    await lockSchedule(transaction, id);
    const schedule = await getSchedule(transaction, id);
    const expansion: Expansion = {
      transaction,
      schedule,
      today: getDateInTimeZone(now, schedule.time_zone),
      context: { actor: { id: null, tenant_id }, now, generateId: randomUUID },
    };
    await reconcileFutureOccurrences(expansion);
    if (schedule.is_enabled) await createMissingOccurrences(expansion);
  });
}
