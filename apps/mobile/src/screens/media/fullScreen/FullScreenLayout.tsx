import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '../../../components';
import { useToastClearance } from '../../../hooks/useToastClearance';
import { mediaColors, sizes, spacing } from '../../../theme';

interface FullScreenLayoutProps {
  title?: string | ReactElement;
  closeLabel: string;
  onClose: () => void;
  /** One icon button. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** Fits the camera's controls, the viewer's and the mark-up toolbar. */
const CONTROLS_HEIGHT = 200;

/** The black frame of the camera, the viewer and the mark-up editor. */
export function FullScreenLayout({
  title,
  closeLabel,
  onClose,
  trailing,
  children,
}: FullScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  useToastClearance(CONTROLS_HEIGHT);
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <View style={[styles.screen, padding]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          label={closeLabel}
          color={mediaColors.foreground}
          onPress={onClose}
        />
        <View style={styles.titleArea}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mediaColors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titleArea: { flex: 1, alignItems: 'center' },
  title: { color: mediaColors.foreground },
  trailing: { width: sizes.touchTarget },
});
