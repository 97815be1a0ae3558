import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard, SectionHeading } from '../../components';
import { useFocusedSelector } from '../../hooks';
import { selectReportDrafts } from '../../store';
import { spacing } from '../../theme';
import { DraftRow } from './DraftRow';

interface DraftListProps {
  onOpen: (draftId: string) => void;
}

export function DraftList({ onOpen }: DraftListProps): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useFocusedSelector(selectReportDrafts);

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
