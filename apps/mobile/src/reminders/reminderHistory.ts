import { z } from 'zod';
import { decodeRow, encodeRow } from '../storage/rowFormat';
import { getUserKeyPrefix } from '../storage/userPaths';
import type { RuntimeDependencies } from '../store/dependencies';

const reminderHistorySchema = z.object({
  /** The work that the user has seen or been told of. Null until the first refresh has finished. */
  known_work_keys: z.array(z.string()).nullable(),
  /** The delivery time of each planned or recently delivered reminder, by its id. */
  delivery_times_ms: z.record(z.string(), z.number()),
});
/** What prevents a second announcement of the same work, also after a restart. */
type ReminderHistory = z.infer<typeof reminderHistorySchema>;

export interface HistoryStorage {
  loadHistory: () => Promise<ReminderHistory>;
  saveHistory: (history: ReminderHistory) => Promise<void>;
}

const EMPTY_HISTORY: ReminderHistory = { known_work_keys: null, delivery_times_ms: {} };

/** It reads its row once, and writes it only after a change. */
export function createHistoryStorage(
  userId: string,
  { cacheStore, logError }: RuntimeDependencies,
): HistoryStorage {
  const key = `${getUserKeyPrefix(userId)}reminder_history`;
  let storedHistory: ReminderHistory | undefined;
  let storedRow: string | undefined;

  async function readHistory(): Promise<ReminderHistory> {
    const row = (await cacheStore.multiGet([key]))[0]?.[1];
    try {
      return row ? decodeRow(row, reminderHistorySchema) : EMPTY_HISTORY;
    } catch (error) {
      logError(error);
      return EMPTY_HISTORY;
    }
  }

  async function loadHistory(): Promise<ReminderHistory> {
    storedHistory ??= await readHistory();
    storedRow ??= encodeRow(storedHistory);
    return storedHistory;
  }

  async function saveHistory(history: ReminderHistory): Promise<void> {
    const row = encodeRow(history);
    if (row === storedRow) return;
    await cacheStore.multiSet([[key, row]]);
    storedHistory = history;
    storedRow = row;
  }

  return { loadHistory, saveHistory };
}
