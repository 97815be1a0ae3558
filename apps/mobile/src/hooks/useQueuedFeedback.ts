import { useTranslation } from 'react-i18next';
import { useDevice } from '../providers/DeviceContext';
import { useToast } from '../providers/ToastProvider';
import { selectCanSync, selectSessionEndReason, type RootState } from '../store';
import { useAppStore } from './storeHooks';

function selectSendStatus(state: RootState): 'sending' | 'waiting' | 'paused' {
  if (selectSessionEndReason(state)) return 'paused';
  return selectCanSync(state) ? 'sending' : 'waiting';
}

/** Returns a function that confirms a queued change with a haptic and a toast headed `title`. */
export function useQueuedFeedback(): (title: string) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { haptics } = useDevice();
  const { showToast } = useToast();
  return function showQueuedFeedback(title) {
    const status = selectSendStatus(store.getState());
    haptics.playFeedback('success');
    showToast({ title, message: t(`forms.queued.${status}`) });
  };
}
