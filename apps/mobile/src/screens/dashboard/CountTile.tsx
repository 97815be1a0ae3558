import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconDisc, type IconAppearance } from '../../components';
import { spacing } from '../../theme';

export interface CountTileContent extends IconAppearance {
  label: string;
  /** Null while it is unknown. */
  count: number | null;
  caption: string;
  /** Shows the caption in red. */
  isUrgent?: boolean;
  onPress: () => void;
}

interface CountTileProps extends CountTileContent {
  /** Fills the row, with the count beside the text instead of above it. */
  isWide: boolean;
}

export function CountTile({
  icon,
  tone,
  label,
  count,
  caption,
  isUrgent = false,
  isWide,
  onPress,
}: CountTileProps): ReactElement {
  const iconDisc = <IconDisc icon={icon} tone={tone} />;
  const countText = (
    <AppText variant="count" style={styles.count}>
      {count ?? '–'}
    </AppText>
  );
  const description = (
    <View style={styles.description}>
      <AppText variant="label">{label}</AppText>
      <AppText
        variant={isUrgent ? 'captionStrong' : 'caption'}
        tone={isUrgent ? 'danger' : 'neutral'}
      >
        {caption}
      </AppText>
    </View>
  );
  const accessibilityLabel =
    count === null ? `${label}: ${caption}` : `${label}: ${count}, ${caption}`;

  if (isWide) {
    return (
      <Card aria-label={accessibilityLabel} onPress={onPress} style={styles.wideTile}>
        {countText}
        {description}
        {iconDisc}
      </Card>
    );
  }
  return (
    <Card aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      <View style={styles.countRow}>
        {countText}
        {iconDisc}
      </View>
      {description}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  count: { flexShrink: 0, minWidth: 22 },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  description: { flexGrow: 1, flexShrink: 1, marginEnd: -spacing.sm },
});
