import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard, SectionHeading } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectReportDrafts } from '../../store';
import { spacing } from '../../theme';
import { DraftRow } from './DraftRow';

interface DraftListProps {
  onOpen: (draftId: string) => void;
}

export function DraftList({ onOpen }: DraftListProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // The list stays mounted under the form, where it would otherwise re-render on each keystroke.
  const drafts = useAppSelector(
    selectReportDrafts,
    (previous, next) => !isFocused || previous === next,
  );

  if (drafts.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t('drafts.heading')} />
      <ListCard>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} onPress={() => onOpen(draft.id)} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
});
