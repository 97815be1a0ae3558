import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../providers/DeviceContext';
import { useToast } from '../providers/ToastProvider';
import { CommandError, logError, type AppThunk } from '../store';
import { useAppDispatch } from './storeHooks';
import { useQueuedFeedback } from './useQueuedFeedback';

/** A command that resolves to `duplicate` queued nothing. Any other result is a success. */
export type QueueCommand = AppThunk<Promise<unknown>>;

interface QueueCommandRunner {
  /** Resolves to true once this call has queued the change. Never rejects. */
  runCommand: (command: QueueCommand, successTitle: string) => Promise<boolean>;
  isRunning: boolean;
  /** Why the last call failed. A toast says so too, but an open sheet hides toasts. */
  failureMessage: string | null;
}

/** Runs a command that queues a change, ignores calls while it runs, and reports its outcome. */
export function useQueueCommand(): QueueCommandRunner {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const { showToast } = useToast();
  const showQueuedFeedback = useQueuedFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // Further taps can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function showFailure(error: unknown): void {
    const isStorageFailure = error instanceof CommandError && error.code === 'storage_failed';
    if (!isStorageFailure) dispatch(logError(error));
    const message = t(`forms.queued.${isStorageFailure ? 'storageFailed' : 'unexpectedError'}`);
    haptics.playFeedback('error');
    setFailureMessage(message);
    showToast({ variant: 'error', message });
  }

  async function runCommand(command: QueueCommand, successTitle: string): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailureMessage(null);
    try {
      if ((await dispatch(command)) === 'duplicate') return false;
      showQueuedFeedback(successTitle);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runCommand, isRunning, failureMessage };
}
