import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { spacing, useTheme, type Tone } from '../../../theme';

interface TileContentProps {
  tone: Tone;
  label: string;
  /** An icon or an activity indicator, shown above the label. */
  children: ReactNode;
}

export function TileContent({ tone, label, children }: TileContentProps): ReactElement {
  const { background } = useTheme().tones[tone];
  return (
    <View style={[styles.content, { backgroundColor: background }]}>
      {children}
      <AppText variant="chip" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
  },
  label: { textAlign: 'center' },
});
