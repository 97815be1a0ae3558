import { LIMITS } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useDevice, useToast } from '../../../hooks';
import { convertToMegabytes } from '../../../i18n';
import type { MediaFailure } from './attachmentCommands';

interface MediaFailureToast {
  /** Explains briefly why an operation had no effect. */
  showFailure: (failure: MediaFailure) => void;
  /** Explains why a photo that stays in its draft cannot be submitted yet. */
  showProcessingFailure: (failure: MediaFailure) => void;
  /** Takes one failure per item, and stays until dismissed, so that no missing item is overlooked. */
  showItemFailures: (failures: MediaFailure[]) => void;
}

const LIMIT_VALUES = {
  maxCount: LIMITS.mediaPerParent,
  maxSeconds: LIMITS.videoDurationMs / 1000,
  maxMegabytes: convertToMegabytes(LIMITS.videoBytes),
};

export function useMediaFailureToast(): MediaFailureToast {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { showToast } = useToast();
  const getMessage = (failure: MediaFailure): string => t(`media.failure.${failure}`, LIMIT_VALUES);

  return {
    showFailure(failure) {
      haptics.playFeedback('error');
      showToast({ variant: 'error', message: getMessage(failure) });
    },
    showProcessingFailure(failure) {
      haptics.playFeedback('error');
      showToast({ variant: 'error', title: t('media.notProcessed'), message: getMessage(failure) });
    },
    showItemFailures(failures) {
      haptics.playFeedback('warning');
      showToast({
        variant: 'warning',
        title: t('media.notAdded', { count: failures.length }),
        message: [...new Set(failures)].map(getMessage).join('\n'),
      });
    },
  };
}
