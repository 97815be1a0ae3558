import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable, IconButton, IconDisc, ListRow, RECORD_APPEARANCE } from '../../components';
import { joinDetails } from '../../i18n';
import type { ReportDraft } from '../../store';
import { spacing, useTheme } from '../../theme';
import { DeleteDraftDialog } from './DeleteDraftDialog';
import { useDraftDescription } from './useDraftDescription';

interface DraftRowProps {
  draft: ReportDraft;
  onPress: () => void;
}

export function DraftRow({ draft, onPress }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, savedAt, contentSummary } = useDraftDescription(draft);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.row}>
      <AppPressable onPress={() => onPress()} style={styles.resumeButton}>
        <ListRow
          title={title}
          subtitle={joinDetails([savedAt, contentSummary])}
          leading={<IconDisc {...RECORD_APPEARANCE[draft.type]} />}
        />
      </AppPressable>
      <IconButton
        icon="trash-outline"
        color={colors.textSecondary}
        label={t('drafts.deleteNamed', { title })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteDraftDialog draft={draft} onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  resumeButton: { flex: 1 },
});
