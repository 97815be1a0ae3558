import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components';
import { useAppDispatch, useAppSelector, useIsNarrowWindow, useToast } from '../../hooks';
import { flushDrafts } from '../../store';
import { selectHasDraftContent } from './selectHasDraftContent';

interface SaveDraftButtonProps {
  draftId: string;
  style: StyleProp<ViewStyle>;
}

export function SaveDraftButton({ draftId, style }: SaveDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const hasContent = useAppSelector((state) => selectHasDraftContent(state, draftId));

  async function saveDraft(): Promise<void> {
    if (!hasContent) {
      showToast({ variant: 'info', message: t('forms.draft.nothingToSave') });
      return leaveForm();
    }
    try {
      await dispatch(flushDrafts());
    } catch {
      return showToast({ variant: 'error', message: t('forms.draft.saveFailed') });
    }
    showToast({ message: t('forms.draft.savedOnPhone') });
    leaveForm();
  }

  function leaveForm(): void {
    // A repeated tap must not also leave the previous screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Button
      variant="tinted"
      label={t(isNarrowWindow ? 'forms.draft.shortSave' : 'forms.draft.save')}
      aria-label={t('forms.draft.save')}
      onPress={() => void saveDraft()}
      style={style}
    />
  );
}
