import { useTranslation } from 'react-i18next';
import { useDevice } from '../providers/DeviceContext';
import { useToast } from '../providers/ToastProvider';
import { selectCanSync } from '../store';
import { useAppStore } from './storeHooks';

/** Returns a function that confirms a queued change with a haptic and a toast headed `title`. */
export function useQueuedFeedback(): (title: string) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { haptics } = useDevice();
  const { showToast } = useToast();
  return function showQueuedFeedback(title) {
    const status = selectCanSync(store.getState()) ? 'sending' : 'waiting';
    haptics.playFeedback('success');
    showToast({ title, message: t(`forms.queued.${status}`) });
  };
}
