import { getPendingWork } from '../../reminders/pendingWork';
import type { NotificationPermission } from '../dependencies';
import type { RootState } from '../rootReducer';
import { selectFailedRecordIds } from './queueSelectors';
import { selectMetadata } from './sessionSelectors';
import { selectIsOffline } from './syncSelectors';

export function selectReminderPermission(state: RootState): NotificationPermission | null {
  return state.reminders.permission;
}

/** True once a reminder would be useful, until the user answers the offer. */
export function selectShouldOfferReminders(state: RootState): boolean {
  if (selectReminderPermission(state) !== 'undetermined') return false;
  if (selectMetadata(state).reminder_offer_answered_at) return false;
  const { assignments, approvals, queueItems } = getPendingWork(state);
  // A queue that is about to drain would show the offer for only a moment.
  const isQueueBlocked = selectIsOffline(state) || selectFailedRecordIds(state).length > 0;
  return assignments.length + approvals.length > 0 || (isQueueBlocked && queueItems.length > 0);
}
