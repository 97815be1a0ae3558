import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, getRecordAppearance, IconDisc } from '../../components';
import { useIsNarrowWindow } from '../../hooks';
import type { RecordKind } from '../../store';
import { sizes, spacing } from '../../theme';

interface RecordCardProps {
  kind: RecordKind | undefined;
  title: string;
  details: string;
  chips?: ReactNode;
  /** Shown at the end of the line of chips. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** The layout that every kind of record has in a list. */
export function RecordCard({
  kind,
  title,
  details,
  chips,
  trailing,
  onPress,
}: RecordCardProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <IconDisc {...getRecordAppearance(kind)} />
        <View style={styles.content}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {details}
          </AppText>
        </View>
      </View>
      <View style={[styles.chips, !isNarrowWindow && styles.indentedChips]}>
        {chips}
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  indentedChips: { marginStart: sizes.iconDisc + spacing.md },
  trailing: { flexGrow: 1, alignItems: 'flex-end' },
});
