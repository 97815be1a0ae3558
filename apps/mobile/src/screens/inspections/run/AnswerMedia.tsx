import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../components';
import { useDraftMedia } from '../../media/attachment/useDraftMedia';
import { ThumbnailGrid } from '../../media/thumbnails/ThumbnailGrid';

export function AnswerMedia({ answerId }: { answerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media, processingCount } = useDraftMedia(answerId);

  function openViewer(initialIndex: number): void {
    navigation.navigate('DraftMediaViewer', { draftId: answerId, initialIndex });
  }

  return (
    <>
      <ThumbnailGrid media={media} onPress={openViewer} />
      {processingCount > 0 && (
        <IconLabel icon="hourglass-outline" tone="info" label={t('media.processing')} />
      )}
    </>
  );
}
