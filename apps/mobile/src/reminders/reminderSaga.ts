import { buffers, eventChannel } from 'redux-saga';
import { call, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { RootState } from '../store/rootReducer';
import { selectIsForeground, selectIsSyncIdle } from '../store/selectors/syncSelectors';
import type { SyncContext } from '../store/types';
import { waitForDelay, waitForState } from '../sync/sagaEffects';

/** Batches a burst of changes, such as a draining queue, into one reconciliation. */
export const RECONCILE_DELAY_MS = 2_000;

/** It runs after every action, so it compares references and reads no record. */
function haveInputsChanged(previous: RootState, next: RootState): boolean {
  return (
    previous.records !== next.records ||
    previous.queue !== next.queue ||
    previous.drain.uncommittedItemIds !== next.drain.uncommittedItemIds ||
    previous.config !== next.config ||
    previous.refresh !== next.refresh ||
    previous.session !== next.session ||
    previous.reminders !== next.reminders ||
    selectIsForeground(previous) !== selectIsForeground(next)
  );
}

/** Outside the foreground, the system can suspend the app before a timer fires. */
function shouldSkipDelay(previous: RootState, next: RootState): boolean {
  if (selectIsForeground(previous) !== selectIsForeground(next)) return true;
  return !selectIsForeground(next) && selectIsSyncIdle(next);
}

export function* reconcileRemindersOnChange(context: SyncContext): SagaGenerator<void> {
  const { reminders, reminderTranslator, clock } = context;
  const languageChanges = eventChannel<true>(
    (emit) => reminderTranslator.subscribe(() => emit(true)),
    buffers.sliding(1),
  );
  let wasForeground = false;
  try {
    while (true) {
      const state = yield* select((currentState: RootState) => currentState);
      const isSeen = wasForeground || selectIsForeground(state);
      yield* call(reminders.reconcileReminders, state, isSeen);
      wasForeground = selectIsForeground(state);

      yield* race([
        call(waitForState, (nextState: RootState) => haveInputsChanged(state, nextState)),
        take(languageChanges),
      ]);
      yield* race([
        call(waitForState, (nextState: RootState) => shouldSkipDelay(state, nextState)),
        call(waitForDelay, clock, RECONCILE_DELAY_MS),
      ]);
    }
  } finally {
    languageChanges.close();
  }
}
