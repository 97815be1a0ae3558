import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../../../components';
import { useAppDispatch } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { isUnprocessedPhoto, removeDraftMedia, type DraftMedia } from '../../../store';
import { spacing } from '../../../theme';
import { useDraftMedia } from '../attachment/useDraftMedia';
import { ControlButton } from '../fullScreen/ControlButton';
import { MediaViewer } from './MediaViewer';

export function DraftMediaViewerScreen({
  navigation,
  route,
}: RootStackScreenProps<'DraftMediaViewer'>): ReactElement {
  const { draftId, initialIndex } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { media } = useDraftMedia(draftId);
  const [itemToDelete, setItemToDelete] = useState<DraftMedia | null>(null);

  function deleteItem(item: DraftMedia): void {
    setItemToDelete(null);
    dispatch(removeDraftMedia(draftId, item.id));
    if (media.length === 1) navigation.goBack();
  }

  function renderActions(item: DraftMedia): ReactElement {
    return (
      <View style={styles.actions}>
        <ControlButton
          icon="trash-outline"
          label={t('media.viewer.delete')}
          onPress={() => setItemToDelete(item)}
        />
        {item.kind === 'photo' && !isUnprocessedPhoto(item) && (
          <ControlButton
            icon="brush-outline"
            label={t('media.viewer.markUp')}
            onPress={() => navigation.navigate('PhotoMarkup', { draftId, photo: item })}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <MediaViewer
        media={media}
        initialIndex={initialIndex}
        onClose={navigation.goBack}
        renderActions={renderActions}
      />
      {itemToDelete && (
        <ConfirmDialog
          isVisible
          title={t(`media.viewer.deleteTitle.${itemToDelete.kind}`)}
          message={t('media.viewer.deleteMessage')}
          confirmLabel={t(`media.viewer.confirmDelete.${itemToDelete.kind}`)}
          onConfirm={() => deleteItem(itemToDelete)}
          onCancel={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
