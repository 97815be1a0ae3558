import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalBackdrop } from './ModalBackdrop';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** What the action would delete, one line each. */
  items?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above `message`. */
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  items = [],
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalBackdrop title={title} isVisible={isVisible} onClose={onCancel}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View onAccessibilityEscape={onCancel} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
            <AppText tone="neutral">{message}</AppText>
            {items.length > 0 && (
              <View style={styles.items}>
                {items.map((item, index) => (
                  <AppText key={index} variant="captionStrong">
                    {item}
                  </AppText>
                ))}
              </View>
            )}
          </ScrollView>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="tinted" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </View>
      </View>
    </ModalBackdrop>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    gap: spacing.sm,
    width: '100%',
    maxWidth: 342,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
  items: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.background,
  },
}));
