import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { useAutoGoBack } from '../../../navigation/useAutoGoBack';
import { spacing } from '../../../theme';
import { useDraftMedia } from '../attachment/useDraftMedia';
import { useMediaSources } from '../attachment/useMediaSources';
import { ControlButton } from '../fullScreen/ControlButton';
import { FullScreenMessage } from '../fullScreen/FullScreenMessage';

interface CameraUnavailableProps {
  draftId: string;
  title: string;
  message: string;
  action: ComponentProps<typeof ControlButton>;
}

/** Offers the gallery instead, and returns to the form once a picked item is attached. */
export function CameraUnavailable({
  draftId,
  title,
  message,
  action,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const { media, processingCount } = useDraftMedia(draftId);
  const { openGallery } = useMediaSources(draftId);
  const [initialMediaCount] = useState(media.length);
  const hasNewMedia = media.length > initialMediaCount;

  useAutoGoBack(hasNewMedia);

  return (
    <>
      <FullScreenMessage icon="camera-outline" title={title} message={message} />
      <View style={styles.actions}>
        <ControlButton {...action} />
        <Button
          icon="images"
          label={t('media.camera.chooseFromGallery')}
          isLoading={processingCount > 0}
          onPress={openGallery}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
