import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, StatusChip } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails, useTerms } from '../../i18n';
import {
  selectInspection,
  selectRunConflict,
  type InspectionRunDraft,
  type ListedDraft,
} from '../../store';
import { spacing, useTheme } from '../../theme';
import { useDraftDescription } from '../drafts/useDraftDescription';
import { useOpenDraft } from '../drafts/useOpenDraft';
import { InspectionCard, RunCard } from '../inspections';
import { RecordCard } from './RecordCard';

interface DraftCardProps {
  draft: ListedDraft;
  onDelete: (draft: ListedDraft) => void;
}

/** The inspection's own card adds its due date, for as long as the run can still complete it. */
function UnfinishedRunCard({ run }: { run: InspectionRunDraft }): ReactElement {
  const inspection = useAppSelector((state) => selectInspection(state, run.record_id));
  const hasConflict = useAppSelector((state) => selectRunConflict(state, run.id) !== null);
  if (inspection && !hasConflict) return <InspectionCard inspection={inspection} />;
  return <RunCard run={run} />;
}

export function DraftCard({ draft, onDelete }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { colors } = useTheme();
  const openDraft = useOpenDraft();
  const { kind, title, savedAt } = useDraftDescription(draft);
  if (draft.kind === 'inspection_run') return <UnfinishedRunCard run={draft} />;
  return (
    <View>
      <RecordCard
        kind={kind}
        title={title}
        details={joinDetails([kind && getTerm(kind), savedAt])}
        chips={<StatusChip label={t(`drafts.kind.${draft.kind}`)} tone="neutral" />}
        onPress={() => openDraft(draft)}
      />
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <IconButton
        icon="trash-outline"
        color={colors.textSecondary}
        label={t('drafts.deleteNamed', { title })}
        onPress={() => onDelete(draft)}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deleteButton: { position: 'absolute', end: spacing.xs, bottom: spacing.xxs },
});
