import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logError } from '../system/logError';

type SyncFunction = (signal: AbortSignal) => Promise<unknown>;

const TASK_NAME = 'toeboard-sync';

/** The shortest interval that Android allows. Both systems may run the task less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function runSyncTask(syncInBackground: SyncFunction): Promise<BackgroundTaskResult> {
  const controller = new AbortController();
  // Only iOS sends this event, just before it suspends the app.
  const subscription = addExpirationListener(() => controller.abort());
  try {
    await syncInBackground(controller.signal);
    return BackgroundTaskResult.Success;
  } catch (error) {
    logError(error);
    return BackgroundTaskResult.Failed;
  } finally {
    subscription.remove();
  }
}

/** Call it while the entry module loads, because a background launch may mount no component. */
export function registerBackgroundSync(syncInBackground: SyncFunction): void {
  defineTask(TASK_NAME, () => runSyncTask(syncInBackground));
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logError);
}
