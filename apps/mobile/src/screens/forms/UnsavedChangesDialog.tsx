import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components';

interface UnsavedChangesDialogProps {
  hasChanges: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the user leaves a screen that has changes and no draft, by any button or gesture. */
export function UnsavedChangesDialog({
  hasChanges,
  ...textProps
}: UnsavedChangesDialogProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isVisible
      {...textProps}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
