import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={isShortWindow ? 48 : 72} isOutlined />
      <View style={styles.textBlock}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="neutral" style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="tinted" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  textBlock: { gap: spacing.xs, width: '100%', maxWidth: 320 },
  text: { textAlign: 'center' },
});
