import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppStore, useQueuedFeedback } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import {
  finishInspectionRun,
  finishRunAsAdHoc,
  selectRun,
  selectRunConflict,
} from '../../../store';
import { useDraftSubmission, type DraftSubmission } from '../../forms';

/** Queues the run, as ad hoc if it has a conflict, and then shows its result. */
export function useFinishRun(runId: string): DraftSubmission {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const navigation = useNavigation<RootStackScreenProps<'InspectionRun'>['navigation']>();
  const store = useAppStore();
  const showQueuedFeedback = useQueuedFeedback();

  return useDraftSubmission(runId, async () => {
    const run = selectRun(store.getState(), runId);
    if (!run) return;
    const hasConflict = selectRunConflict(store.getState(), runId) !== null;
    const finishRun = hasConflict ? finishRunAsAdHoc : finishInspectionRun;
    const outcome = await store.dispatch(finishRun(runId));
    const inspectionId = hasConflict && outcome === 'queued' ? runId : run.record_id;
    showQueuedFeedback(t('inspections.run.finished', { inspection: getTerm('inspection') }));
    // With no detail screen in the stack, `popTo` replaces the current screen.
    if (navigation.isFocused()) navigation.popTo('InspectionDetail', { inspectionId });
  });
}
