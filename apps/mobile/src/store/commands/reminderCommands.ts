import { parseSubject, type ReminderSubject } from '../../reminders/reminder';
import type { Unsubscribe } from '../dependencies';
import { metadataActions } from '../slices/metadataSlice';
import { reminderActions } from '../slices/remindersSlice';
import type { AppThunk } from '../types';

export function dismissReminderOffer(): AppThunk {
  return (dispatch, _getState, { getTimestamp }) => {
    dispatch(metadataActions.metadataChanged({ reminder_offer_answered_at: getTimestamp() }));
  };
}

/** Shows the system's prompt. Never rejects. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications, reminderTranslator, logError }) => {
    try {
      await notifications.setChannelName(reminderTranslator.getChannelName());
      dispatch(reminderActions.permissionChecked(await notifications.requestPermission()));
      dispatch(dismissReminderOffer());
    } catch (error) {
      logError(error);
    }
  };
}

/** Calls `listener` once for each tap on a reminder of the signed-in user. */
export function subscribeToReminderTaps(
  listener: (subject: ReminderSubject) => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, getState, { notifications }) =>
    notifications.subscribeToTaps((data) => {
      const subject = parseSubject(data, getState().session.user.id);
      if (subject) listener(subject);
    });
}
