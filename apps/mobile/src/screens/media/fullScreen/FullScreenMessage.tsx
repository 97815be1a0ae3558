import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName } from '../../../components';
import { mediaColors, radii, spacing } from '../../../theme';

interface FullScreenMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** The counterpart of `EmptyState` on a black background. */
export function FullScreenMessage({
  icon,
  title,
  message,
  children,
}: FullScreenMessageProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.disc}>
        <Icon name={icon} color={mediaColors.foreground} size={34} />
      </View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText style={styles.message}>{message}</AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.control,
  },
  title: { textAlign: 'center', color: mediaColors.foreground },
  message: {
    maxWidth: 320,
    marginBottom: spacing.md,
    textAlign: 'center',
    color: mediaColors.foregroundSecondary,
  },
});
