import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components';

/** Asks before the user leaves a form that has changes and no draft, by any button or gesture. */
export function UnsavedChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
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
      title={t('forms.unsaved.title')}
      message={t('forms.unsaved.message')}
      confirmLabel={t('forms.unsaved.discard')}
      cancelLabel={t('forms.unsaved.keep')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
