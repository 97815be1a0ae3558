import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@toeboard/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FormField } from '../../components';
import { useTheme } from '../../theme';
import { useDraftMedia } from './attachment/useDraftMedia';
import { useMediaSources } from './attachment/useMediaSources';
import { formatMediaLabel } from './display/mediaItem';
import { AddMediaTile } from './thumbnails/AddMediaTile';
import { MediaGrid } from './thumbnails/MediaGrid';
import { MediaThumbnail } from './thumbnails/MediaThumbnail';
import { TileContent } from './thumbnails/TileContent';

interface DraftMediaFieldProps {
  draftId: string;
  /** Tiles for the media that the draft's record already has. */
  children?: ReactNode;
}

/** The "Photos and video" field of any kind of draft. */
export function DraftMediaField({ draftId, children }: DraftMediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const { media, recordMediaCount, processingCount, freeSlotCount } = useDraftMedia(draftId);
  const { openCamera, openGallery } = useMediaSources(draftId);
  const totalCount = recordMediaCount + media.length;

  return (
    <FormField
      label={t('media.fieldLabel')}
      hint={t('media.position', { position: totalCount, total: LIMITS.mediaPerParent })}
    >
      <MediaGrid>
        <AddMediaTile
          icon="camera"
          label={t('media.openCamera')}
          isLimitReached={freeSlotCount === 0}
          onPress={openCamera}
        />
        <AddMediaTile
          icon="images"
          label={t('media.openGallery')}
          isLimitReached={freeSlotCount === 0}
          onPress={openGallery}
        />
        {children}
        {media.map((item, index) => (
          <MediaThumbnail
            key={item.id}
            item={item}
            label={formatMediaLabel(t, item, recordMediaCount + index, totalCount)}
            onPress={() =>
              navigation.navigate('DraftMediaViewer', { draftId, initialIndex: index })
            }
          />
        ))}
        {Array.from({ length: processingCount }, (_, index) => (
          <TileContent key={index} tone="info" label={t('media.processing')}>
            <ActivityIndicator aria-hidden color={tones.info.foreground} />
          </TileContent>
        ))}
      </MediaGrid>
    </FormField>
  );
}
