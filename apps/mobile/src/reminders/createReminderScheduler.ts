import { getLocalDate } from '@toeboard/shared';
import pLimit from 'p-limit';
import type { NotificationPermission, RuntimeDependencies } from '../store/dependencies';
import type { RootState } from '../store/rootReducer';
import { selectConfig, selectSessionEndReason } from '../store/selectors/sessionSelectors';
import { listNewWorkReminders, listWorkKeys } from './newWork';
import { getPendingWork, isSubjectPending, type PendingWork } from './pendingWork';
import { planReminders } from './planReminders';
import { parseSubject, type NotificationData, type Reminder } from './reminder';
import { createHistoryStorage } from './reminderHistory';
import { removeNotificationsExcept } from './removeNotifications';

/** Longer than the difference between any two time zones. */
const DELIVERY_RETENTION_MS = 27 * 60 * 60 * 1000;

/** Keeps the phone's notifications in line with one user's work. */
export interface ReminderScheduler {
  /**
   * Schedules, delivers and removes notifications to match `state`. `isSeen` means that the app
   * showed `state` in the foreground, so its work is not announced. It logs errors and never rejects.
   */
  reconcileReminders: (state: RootState, isSeen: boolean) => Promise<void>;
  /** Resolves when the reconciliations requested so far have finished. */
  waitUntilIdle: () => Promise<void>;
}

interface SchedulerOptions {
  userId: string;
  dependencies: RuntimeDependencies;
  /** No reconciliation starts after it aborts. */
  signal: AbortSignal;
  onPermissionChanged: (permission: NotificationPermission) => void;
}

interface Reconciliation {
  state: RootState;
  work: PendingWork;
  nowMs: number;
  isPermitted: boolean;
}

/** True when the cache equals the server's working set, so that absent work is really gone. */
function selectIsRefreshed(state: RootState): boolean {
  const { lastOutcome, isRunning } = state.refresh;
  return lastOutcome === 'succeeded' && !isRunning && !selectSessionEndReason(state);
}

export function createReminderScheduler({
  userId,
  dependencies,
  signal,
  onPermissionChanged,
}: SchedulerOptions): ReminderScheduler {
  const { notifications, reminderTranslator, clock, logError } = dependencies;
  const { loadHistory, saveHistory } = createHistoryStorage(userId, dependencies);
  const runExclusive = pLimit(1);
  // It starts empty, so each launch schedules everything again: Android cancels the alarms of an
  // app that was force-stopped, yet still lists its notifications as scheduled.
  const requestJsonById = new Map<string, string>();

  async function scheduleReminder(reminder: Reminder, state: RootState): Promise<void> {
    const { id, timeMs, subject } = reminder;
    const text = reminderTranslator.describeReminder(reminder, {
      terminology: selectConfig(state)?.tenant.terminology,
      endReason: selectSessionEndReason(state),
    });
    const data: NotificationData = { user_id: userId, subject };
    const request = { id, timeMs, data, ...text };
    const requestJson = JSON.stringify(request);
    if (requestJsonById.get(id) === requestJson) return;
    await notifications.scheduleNotification(request);
    requestJsonById.set(id, requestJson);
  }

  async function updateSchedule({
    state,
    work,
    nowMs,
    isPermitted,
  }: Reconciliation): Promise<void> {
    const history = await loadHistory();
    // After travel to the west, the time of a delivered reminder can lie ahead again.
    const pastTimesMs = new Map(
      Object.entries(history.delivery_times_ms).filter(
        ([, timeMs]) => timeMs <= nowMs && timeMs > nowMs - DELIVERY_RETENTION_MS,
      ),
    );
    const reminders = isPermitted
      ? planReminders(work, nowMs).filter(({ id }) => !pastTimesMs.has(id))
      : [];
    const plannedTimesMs = new Map(reminders.map(({ id, timeMs }) => [id, timeMs]));

    for (const id of requestJsonById.keys()) {
      if (!plannedTimesMs.has(id)) requestJsonById.delete(id);
    }
    await removeNotificationsExcept(notifications, ({ id, data, isDelivered }) => {
      const subject = parseSubject(data, userId);
      if (!subject) return false;
      // Android can deliver late, so a reminder whose time has passed counts as delivered.
      if (!isDelivered && !pastTimesMs.has(id)) return plannedTimesMs.has(id);
      return isSubjectPending(subject, work, getLocalDate(nowMs));
    });
    for (const reminder of reminders) await scheduleReminder(reminder, state);
    const delivery_times_ms = Object.fromEntries([...pastTimesMs, ...plannedTimesMs]);
    await saveHistory({ ...history, delivery_times_ms });
  }

  async function markWorkAsKnown({ state, work }: Reconciliation): Promise<void> {
    const history = await loadHistory();
    const retainedKeys = selectIsRefreshed(state) ? [] : history.known_work_keys;
    if (!retainedKeys) return;
    const known_work_keys = [...new Set([...retainedKeys, ...listWorkKeys(work)])];
    await saveHistory({ ...history, known_work_keys });
  }

  async function announceNewWork(reconciliation: Reconciliation): Promise<void> {
    const { state, work, nowMs, isPermitted } = reconciliation;
    const { known_work_keys: knownKeys } = await loadHistory();
    // Saved first, so that a kill can lose an announcement but never repeat one.
    await markWorkAsKnown(reconciliation);
    if (!knownKeys || !isPermitted) return;
    for (const reminder of listNewWorkReminders(work, knownKeys, userId, nowMs)) {
      await scheduleReminder(reminder, state);
    }
  }

  async function reconcileReminders(state: RootState, isSeen: boolean): Promise<void> {
    if (signal.aborted) return;
    await notifications.setChannelName(reminderTranslator.getChannelName());
    const permission = await notifications.getPermission();
    if (permission !== state.reminders.permission) onPermissionChanged(permission);

    const work = getPendingWork(state);
    const isPermitted = permission === 'granted';
    const reconciliation = { state, work, nowMs: clock.getTimeMs(), isPermitted };
    await updateSchedule(reconciliation).catch(logError);
    if (isSeen) await markWorkAsKnown(reconciliation);
    else if (selectIsRefreshed(state)) await announceNewWork(reconciliation);
  }

  return {
    reconcileReminders: (state, isSeen) =>
      runExclusive(() => reconcileReminders(state, isSeen)).catch(logError),
    waitUntilIdle: () => runExclusive(() => undefined),
  };
}
