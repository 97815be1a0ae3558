import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../../device/media/MediaDevices';
import { fitSize, type Point } from '../geometry';
import { useLayoutSize } from '../useLayoutSize';
import { StrokeLayer } from './StrokeLayer';
import type { Stroke } from './strokes';

interface MarkupCanvasProps {
  photoUri: string;
  /** Null until `onPhotoLoad` has reported it. */
  photoSize: Size | null;
  strokes: Stroke[];
  isDisabled: boolean;
  onPhotoLoad: (photoSize: Size) => void;
  onStrokeStart: (point: Point) => void;
  onStrokeExtend: (point: Point) => void;
}

/** A tap with a glove moves by a few points, and must not leave a mark. */
const MIN_DRAG_DISTANCE = 4;

export function MarkupCanvas({
  photoUri,
  photoSize,
  strokes,
  isDisabled,
  onPhotoLoad,
  onStrokeStart,
  onStrokeExtend,
}: MarkupCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, onLayout] = useLayoutSize();
  const canvasSize = photoSize ? fitSize(photoSize, viewport) : viewport;
  const pixelsPerPoint = photoSize ? photoSize.width / canvasSize.width : 1;
  const convertToPhotoPoint = (x: number, y: number): Point => ({
    x: x * pixelsPerPoint,
    y: y * pixelsPerPoint,
  });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(photoSize !== null && !isDisabled)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x, y }) => onStrokeStart(convertToPhotoPoint(x, y)))
    .onUpdate(({ x, y }) => onStrokeExtend(convertToPhotoPoint(x, y)));

  return (
    <View style={styles.viewport} onLayout={onLayout}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={canvasSize}>
          <Image
            accessible
            accessibilityLabel={t('media.markup.canvas')}
            source={photoUri}
            contentFit="contain"
            cachePolicy="memory"
            // With downscaling, Android's onLoad reports the reduced size instead of the photo's.
            allowDownscaling={false}
            onLoad={({ source: { width, height } }) => onPhotoLoad({ width, height })}
            style={styles.photo}
          />
          {photoSize && <StrokeLayer strokes={strokes} photoSize={photoSize} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
