import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectDraft, selectMediaProcessingCount } from '../../store';
import { spacing } from '../../theme';
import { SaveDraftButton } from './SaveDraftButton';
import { SubmissionStatus } from './SubmissionStatus';
import type { DraftSubmission } from './useDraftSubmission';

interface DraftFormFooterProps {
  draftId: string;
  submission: DraftSubmission;
  /** Defaults to "Submit". */
  submitLabel?: string;
  disabledReason?: string;
}

export function DraftFormFooter({
  draftId,
  submission,
  submitLabel,
  disabledReason,
}: DraftFormFooterProps): ReactElement {
  const { isSubmitting, submitDraft } = submission;
  const { t } = useTranslation();
  const isProcessingMedia = useAppSelector(
    (state) => selectMediaProcessingCount(state, draftId) > 0,
  );
  // The form's own submission changes the record, which must not disable the button as it closes.
  const isEditing = useAppSelector(
    (state) => !isSubmitting && selectDraft(state, draftId) !== undefined,
  );
  return (
    <>
      <SubmissionStatus
        submission={submission}
        isProcessingMedia={isProcessingMedia}
        waitingMessage={t('forms.submit.waitingForMedia')}
        textStyle={styles.status}
      />
      <View style={styles.buttons}>
        <SaveDraftButton draftId={draftId} style={styles.saveButton} />
        <Button
          icon="send"
          label={submitLabel ?? t('forms.submit.label')}
          isLoading={isSubmitting}
          disabledReason={isEditing ? disabledReason : undefined}
          onPress={() => void submitDraft()}
          style={styles.submitButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Submit takes the spare width of a shared row. At large text sizes, each button fills its own.
  saveButton: { flexGrow: 1 },
  submitButton: { flexGrow: 20, flexShrink: 1 },
});
