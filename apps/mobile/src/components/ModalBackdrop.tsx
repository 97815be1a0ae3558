import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

interface ModalBackdropProps {
  isVisible: boolean;
  /** Called for a tap outside the content and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function ModalBackdrop({ isVisible, onClose, children }: ModalBackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={() => onClose()}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Modal>
  );
}
