import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenCovered } from '../hooks/useIsScreenCovered';
import { createThemedStyles } from '../theme';

interface ModalBackdropProps {
  title: string;
  isVisible: boolean;
  /** Called for a tap outside the content and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function ModalBackdrop({
  title,
  isVisible,
  onClose,
  children,
}: ModalBackdropProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A reminder can open a screen over this one. Android then dismisses the dialog with no event, and
  // shows it again only if `visible` changes. iOS keeps it above the new screen.
  const isSuspended = useIsScreenCovered() && Platform.OS === 'android';
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible && !isSuspended}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
