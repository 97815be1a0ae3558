import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable, AppText, Button, DoubleTapGuard } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectIsRunProcessingMedia, selectRunConflict, type RunProgress } from '../../../store';
import { sizes, spacing } from '../../../theme';
import { SubmissionStatus, type DraftSubmission } from '../../forms';
import { useRunProgress } from '../useRunProgress';

interface RunSummaryProps {
  progress: RunProgress;
  onGoToNext: () => void;
}

function RunSummary({ progress, onGoToNext }: RunSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { itemCount, answeredCount, invalidNoteCount, resultCounts, isComplete } = progress;

  if (isComplete) {
    const count = resultCounts.fail;
    return (
      <View accessible style={styles.summary}>
        <AppText variant="bodyStrong">{t('inspections.run.allAnswered')}</AppText>
        <AppText variant="captionStrong" tone={count > 0 ? 'danger' : 'success'}>
          {count > 0 ? t('inspections.failedCount', { count }) : t('inspections.run.noneFailed')}
        </AppText>
      </View>
    );
  }

  const unansweredCount = itemCount - answeredCount;
  const remainingParts = [
    unansweredCount > 0 && t('inspections.itemCount', { count: unansweredCount }),
    invalidNoteCount > 0 && t('inspections.run.noteCount', { count: invalidNoteCount }),
  ];
  return (
    <AppPressable onPress={() => onGoToNext()} style={styles.summary}>
      <AppText variant="bodyStrong">
        {t('inspections.run.remaining', { work: remainingParts.filter(Boolean).join(', ') })}
      </AppText>
      <AppText variant="captionStrong" tone="info">
        {t('inspections.run.goToNext')}
      </AppText>
    </AppPressable>
  );
}

interface RunFooterProps {
  runId: string;
  submission: DraftSubmission;
  onGoToNext: () => void;
}

export function RunFooter({ runId, submission, onGoToNext }: RunFooterProps): ReactElement {
  const { t } = useTranslation();
  const progress = useRunProgress(runId);
  const hasConflict = useAppSelector((state) => selectRunConflict(state, runId) !== null);
  const isProcessingMedia = useAppSelector((state) => selectIsRunProcessingMedia(state, runId));
  const { isSubmitting, submitDraft } = submission;
  return (
    <>
      <SubmissionStatus
        submission={submission}
        isProcessingMedia={isProcessingMedia}
        waitingMessage={t('inspections.run.waitingForMedia')}
      />
      <View style={styles.row}>
        <RunSummary progress={progress} onGoToNext={onGoToNext} />
        <DoubleTapGuard isInitiallyBlocked contentKey={String(hasConflict)} style={styles.button}>
          <Button
            label={t(hasConflict ? 'inspections.sendAsAdHoc' : 'inspections.run.finish')}
            isDisabled={!progress.isComplete}
            isLoading={isSubmitting}
            onPress={() => void submitDraft()}
          />
        </DoubleTapGuard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.button },
  button: { minWidth: '48%', maxWidth: '62%' },
});
