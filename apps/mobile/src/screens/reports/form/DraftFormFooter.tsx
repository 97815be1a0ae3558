import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectHasModule, selectMediaProcessingCount } from '../../../store';
import { spacing } from '../../../theme';
import { SaveDraftButton } from './SaveDraftButton';

interface DraftFormFooterProps {
  draftId: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function DraftFormFooter({
  draftId,
  isSubmitting,
  onSubmit,
}: DraftFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const hasReportsModule = useAppSelector((state) => selectHasModule(state, 'reports'));
  const isProcessingMedia = useAppSelector(
    (state) => selectMediaProcessingCount(state, draftId) > 0,
  );
  return (
    <>
      {isSubmitting && isProcessingMedia && (
        <AppText aria-live="polite" variant="caption" tone="neutral" style={styles.status}>
          {t('reports.submit.waitingForMedia')}
        </AppText>
      )}
      <View style={styles.buttons}>
        <SaveDraftButton draftId={draftId} style={styles.saveButton} />
        <Button
          icon="send"
          label={t('reports.submit.label')}
          isLoading={isSubmitting}
          disabledReason={hasReportsModule ? undefined : t('reports.noModule.title')}
          onPress={onSubmit}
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
