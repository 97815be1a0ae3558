import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppStore, useDevice, useQueueCommand, useToast } from '../../hooks';
import {
  editActionAsDraft,
  editReportAsDraft,
  logError,
  retryRecordItems,
  selectAction,
  selectCanSync,
  selectDraft,
  sendAsAdHoc,
  sendRecordFirst,
} from '../../store';
import { useSyncNow } from './useSyncNow';

interface QueuedRecordCommands {
  retryRecord: () => void;
  sendFirst: () => void;
  editAsDraft: () => Promise<void>;
  convertToAdHoc: () => void;
}

export function useQueuedRecordCommands(recordId: string): QueuedRecordCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const { haptics } = useDevice();
  const { showToast } = useToast();
  const { runCommand } = useQueueCommand();
  const syncNow = useSyncNow();

  async function openReportDraft(): Promise<void> {
    await dispatch(editReportAsDraft(recordId));
    navigation.navigate('ReportForm', { draftId: recordId });
  }

  async function openActionDraft(): Promise<void> {
    const { isUnlinked } = await dispatch(editActionAsDraft(recordId));
    navigation.navigate('ActionForm', { draftId: recordId });
    if (isUnlinked) showToast({ variant: 'info', message: t('sync.actions.unlinked') });
  }

  return {
    retryRecord() {
      dispatch(retryRecordItems(recordId));
      // A paused queue would ignore the tap. This checks the connection and explains the pause.
      if (!selectCanSync(getState())) void syncNow();
    },
    sendFirst() {
      dispatch(sendRecordFirst(recordId));
      haptics.playFeedback('selection');
      showToast({ variant: 'info', message: t('sync.actions.movedToFront') });
    },
    convertToAdHoc() {
      void runCommand(
        async () => ((await dispatch(sendAsAdHoc(recordId))) === null ? 'duplicate' : 'queued'),
        t('inspections.queuedAsAdHoc'),
      );
    },
    async editAsDraft() {
      // The draft exists already when this is the second tap of a double tap.
      if (selectDraft(getState(), recordId)) return;
      try {
        await (selectAction(getState(), recordId) ? openActionDraft() : openReportDraft());
      } catch (error) {
        dispatch(logError(error));
        showToast({ variant: 'error', message: t('sync.actions.editFailed') });
      }
    },
  };
}
