import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmDialog, IconButton } from '../../../components';
import { useAppDispatch, useAppSelector, useToast } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { deleteDraft, hasDraftContent, selectRun, type InspectionRunDraft } from '../../../store';
import { spacing } from '../../../theme';
import { useDraftDescription } from '../../drafts/useDraftDescription';

interface AbandonRunDialogProps {
  run: InspectionRunDraft;
  onCancel: () => void;
}

function AbandonRunDialog({ run, onCancel }: AbandonRunDialogProps): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { title, contentSummary } = useDraftDescription(run);

  function abandonRun(): void {
    navigation.goBack();
    void dispatch(deleteDraft(run.id));
    showToast({ variant: 'info', message: t('inspections.run.abandon.done') });
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('inspections.run.abandon.title', { inspection: getInlineTerm('inspection') })}
      message={t('inspections.run.abandon.message', { actions: getInlineTerm('actions') })}
      items={[title, contentSummary]}
      confirmLabel={t('inspections.run.abandon.confirm')}
      cancelLabel={t('inspections.run.abandon.keep')}
      onConfirm={abandonRun}
      onCancel={onCancel}
    />
  );
}

/** Renders nothing until the run has an answer. */
export function AbandonRunButton({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const run = useAppSelector((state) => selectRun(state, runId));
  if (!run || !hasDraftContent(run)) return null;
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('inspections.run.abandon.label', { inspection: getInlineTerm('inspection') })}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && <AbandonRunDialog run={run} onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: -spacing.md },
});
