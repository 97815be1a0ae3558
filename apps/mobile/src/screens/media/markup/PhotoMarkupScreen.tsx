import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton } from '../../../components';
import type { Size } from '../../../device/media/MediaDevices';
import { useAppDispatch, useDevice } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { useAutoGoBack } from '../../../navigation/useAutoGoBack';
import { getLocalFileUri } from '../../../store';
import { mediaColors, sizes, spacing } from '../../../theme';
import { UnsavedChangesDialog } from '../../forms/UnsavedChangesDialog';
import { FullScreenLayout } from '../fullScreen/FullScreenLayout';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupToolbar } from './MarkupToolbar';
import { StrokeLayer } from './StrokeLayer';
import { extendLastStroke, type Stroke, type StrokeStyle } from './strokes';
import { useMarkupSave } from './useMarkupSave';

export function PhotoMarkupScreen({
  navigation,
  route,
}: RootStackScreenProps<'PhotoMarkup'>): ReactElement {
  const { draftId, photo } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { PhotoCompositor } = useDevice().media;
  const photoUri = dispatch(getLocalFileUri(photo.relative_path));
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const [strokeStyle, setStrokeStyle] = useState<StrokeStyle>({ tool: 'pen', colorName: 'red' });
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { status, startSave, storeCopy, handleSaveError } = useMarkupSave(draftId, photo.id);
  const hasStrokes = strokes.length > 0;
  const isEditing = status === 'editing';

  // Leaving would unmount the compositor before it has rendered the copy.
  usePreventRemove(status === 'saving', () => undefined);

  useAutoGoBack(status === 'saved');

  return (
    <FullScreenLayout
      title={t('media.markup.title')}
      closeLabel={t('common.cancel')}
      onClose={navigation.goBack}
      trailing={
        <IconButton
          icon="arrow-undo"
          label={t('media.markup.undo')}
          color={mediaColors.foreground}
          isDisabled={!hasStrokes || !isEditing}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
      }
    >
      <MarkupCanvas
        photoUri={photoUri}
        photoSize={photoSize}
        strokes={strokes}
        isDisabled={!isEditing}
        onPhotoLoad={setPhotoSize}
        onStrokeStart={(point) =>
          setStrokes((current) => [...current, { ...strokeStyle, points: [point] }])
        }
        onStrokeExtend={(point) => setStrokes((current) => extendLastStroke(current, point))}
      />
      <View style={styles.footer}>
        <MarkupToolbar value={strokeStyle} onChange={setStrokeStyle} />
        <View style={styles.saveArea}>
          {hasStrokes ? (
            <Button label={t('media.markup.save')} isLoading={!isEditing} onPress={startSave} />
          ) : (
            <AppText variant="caption" style={styles.hint}>
              {t('media.markup.hint')}
            </AppText>
          )}
        </View>
      </View>
      {status === 'saving' && photoSize && (
        <PhotoCompositor
          photoUri={photoUri}
          photoSize={photoSize}
          onComplete={storeCopy}
          onError={handleSaveError}
        >
          <StrokeLayer strokes={strokes} photoSize={photoSize} />
        </PhotoCompositor>
      )}
      <UnsavedChangesDialog
        hasChanges={hasStrokes && isEditing}
        title={t('media.markup.discardTitle')}
        message={t('media.markup.discardMessage')}
        confirmLabel={t('media.markup.discard')}
        cancelLabel={t('media.markup.keepEditing')}
      />
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  saveArea: { justifyContent: 'center', minHeight: sizes.button },
  hint: { textAlign: 'center', color: mediaColors.foregroundSecondary },
});
