import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components';
import { joinDetails, useTerms } from '../../i18n';
import type { ReportDraft } from '../../store';
import { spacing, useTheme } from '../../theme';
import { useDraftDescription } from '../drafts/useDraftDescription';
import { RecordCard } from './RecordCard';
import { ReportStatusChip } from './ReportStatusChip';

interface DraftCardProps {
  draft: ReportDraft;
  onDelete: (draft: ReportDraft) => void;
}

export function DraftCard({ draft, onDelete }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { title, savedAt } = useDraftDescription(draft);
  return (
    <View>
      <RecordCard
        kind={draft.type}
        title={title}
        details={joinDetails([getTerm(draft.type), savedAt])}
        chips={<ReportStatusChip status="draft" />}
        onPress={() => navigation.navigate('ReportForm', { draftId: draft.id })}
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
  deleteButton: { position: 'absolute', end: spacing.xs, bottom: 2 },
});
