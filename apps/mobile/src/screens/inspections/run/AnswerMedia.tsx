import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../components';
import { useDraftMedia } from '../../media/attachment/useDraftMedia';
import { formatItemLabel } from '../../media/display/mediaItem';
import { MediaGrid } from '../../media/thumbnails/MediaGrid';
import { MediaThumbnail } from '../../media/thumbnails/MediaThumbnail';

export function AnswerMedia({ answerId }: { answerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media, processingCount } = useDraftMedia(answerId);

  function openViewer(initialIndex: number): void {
    navigation.navigate('DraftMediaViewer', { draftId: answerId, initialIndex });
  }

  return (
    <>
      {media.length > 0 && (
        <MediaGrid>
          {media.map((item, index) => (
            <MediaThumbnail
              key={item.id}
              item={item}
              label={formatItemLabel(t, item, index, media.length)}
              onPress={() => openViewer(index)}
            />
          ))}
        </MediaGrid>
      )}
      {processingCount > 0 && (
        <IconLabel icon="hourglass-outline" tone="info" label={t('media.processing')} />
      )}
    </>
  );
}
