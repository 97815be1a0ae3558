import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Size } from '../../../device/media/MediaDevices';
import { MARKUP_OUTLINE_COLOR, markupColors } from '../../../theme';
import { buildStrokePath, getStrokeWidth, type Stroke } from './strokes';

interface StrokeLayerProps {
  strokes: Stroke[];
  photoSize: Size;
}

const OUTLINE_WIDTH_FACTOR = 1.4;

const StrokePath = memo(function StrokePath({ stroke, width }: { stroke: Stroke; width: number }) {
  const path = buildStrokePath(stroke, width);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={MARKUP_OUTLINE_COLOR} strokeWidth={width * OUTLINE_WIDTH_FACTOR} />
      <Path d={path} stroke={markupColors[stroke.colorName]} strokeWidth={width} />
    </G>
  );
});

/** Fills a parent that has the photo's aspect ratio, at any size. */
export function StrokeLayer({ strokes, photoSize }: StrokeLayerProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}>
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} width={getStrokeWidth(photoSize)} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
