import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { ModalBackdrop } from './ModalBackdrop';
import { Notice } from './Notice';
import { SectionHeading } from './SectionHeading';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** The main action, pinned under content that may scroll. */
  footer?: ReactElement;
  /**
   * Makes the content ignore touches. The save closes this sheet, and iOS can freeze if a picker's
   * modal is open or opening at that moment.
   */
  isSaving?: boolean;
  /** Why the last save failed. It is shown above `footer`, because a sheet hides toasts. */
  failureMessage?: string | null;
  /** Mounted only while the sheet is visible, so its state resets each time. */
  children: ReactNode;
}

export function BottomSheet({
  title,
  isVisible,
  onClose,
  footer,
  isSaving = false,
  failureMessage = null,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalBackdrop title={title} isVisible={isVisible} onClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <SectionHeading
              title={title}
              trailing={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
            />
          </View>
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {/* Fabric would otherwise reparent the fields when `pointerEvents` changes. */}
            <View
              collapsable={false}
              style={[
                styles.content,
                footer && styles.contentAboveFooter,
                isSaving && styles.locked,
              ]}
            >
              {children}
            </View>
          </ScrollView>
          {footer && (
            <View style={styles.footer}>
              {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
              {footer}
            </View>
          )}
        </View>
      </View>
    </ModalBackdrop>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.sm, paddingStart: spacing.lg, paddingEnd: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.xs },
  locked: { pointerEvents: 'none' },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
