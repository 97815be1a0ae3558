import { useNavigation } from '@react-navigation/native';
import type { Media } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppPressable, ConfirmDialog, Icon } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectDraft, selectDraftRecordMedia } from '../../../store';
import { iconSizes, mediaColors, radii, sizes, spacing } from '../../../theme';
import { DraftMediaField } from '../../media';
import { formatMediaLabel } from '../../media/display/mediaItem';
import { MediaThumbnail } from '../../media/thumbnails/MediaThumbnail';

interface ReportMediaFieldProps {
  draftId: string;
  /** Adds a Remove button to each item of the submitted report. */
  onRemove?: (mediaId: string) => void;
}

/** The media of a submitted report, followed by the files that the draft adds to it. */
export function ReportMediaField({ draftId, onRemove }: ReportMediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const media = useAppSelector((state) => selectDraftRecordMedia(state, draftId), shallowEqual);
  const addedCount = useAppSelector((state) => selectDraft(state, draftId)?.media.length ?? 0);
  const [itemToRemove, setItemToRemove] = useState<Media | null>(null);

  function removeItem(item: Media): void {
    setItemToRemove(null);
    onRemove?.(item.id);
  }

  function renderTile(item: Media, index: number): ReactElement {
    const label = formatMediaLabel(t, item, index, media.length + addedCount);
    return (
      <View key={item.id} style={styles.tile}>
        <MediaThumbnail
          item={item}
          label={label}
          onPress={() => navigation.navigate('RecordMediaViewer', { media, initialIndex: index })}
        />
        {onRemove && (
          <AppPressable
            aria-label={t('reports.media.removeLabel', { label })}
            onPress={() => setItemToRemove(item)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon name="close" size={iconSizes.sm} color={mediaColors.foreground} />
            </View>
          </AppPressable>
        )}
      </View>
    );
  }

  return (
    <View>
      <DraftMediaField draftId={draftId}>{media.map(renderTile)}</DraftMediaField>
      {itemToRemove && (
        <ConfirmDialog
          isVisible
          title={t(`reports.media.removeTitle.${itemToRemove.kind}`)}
          message={t('reports.media.removeMessage')}
          confirmLabel={t('reports.media.remove')}
          onConfirm={() => removeItem(itemToRemove)}
          onCancel={() => setItemToRemove(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.overlay,
  },
});
