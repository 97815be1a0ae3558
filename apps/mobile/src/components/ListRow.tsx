import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, sizes, spacing, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Emphasises the subtitle, as in "2 days overdue". */
  subtitleTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button and adds a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleTone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant={subtitleTone ? 'captionStrong' : 'caption'}
            tone={subtitleTone ?? 'neutral'}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable onPress={() => onPress()} hitSlop={spacing.sm} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={iconSizes.sm} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
