import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppPressable, AppText, Icon } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectDraft } from '../../store';
import { iconSizes, sizes, spacing } from '../../theme';
import { DeleteDraftDialog } from '../drafts/DeleteDraftDialog';
import { selectHasDraftContent } from './selectHasDraftContent';

export function DeleteDraftButton({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasContent = useAppSelector((state) => selectHasDraftContent(state, draftId));
  const draftToDelete = useAppSelector((state) =>
    isDialogOpen ? selectDraft(state, draftId) : undefined,
  );

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  if (!hasContent) return null;
  return (
    <View>
      <AppPressable onPress={openDialog} style={styles.button}>
        <Icon name="trash-outline" tone="danger" size={iconSizes.sm} />
        <AppText variant="label" tone="danger">
          {t('forms.draft.deleteThis')}
        </AppText>
      </AppPressable>
      {draftToDelete && (
        <DeleteDraftDialog
          draft={draftToDelete}
          onClose={() => setIsDialogOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
