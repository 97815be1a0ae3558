import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../device/media/MediaDevices';
import { fitSize } from '../geometry';
import { useLayoutSize } from '../useLayoutSize';
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from './gestureMath';

interface ZoomableViewProps {
  /** The intrinsic size of the content, or null until it has loaded. */
  contentSize: Size | null;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 32;

export function ZoomableView({
  contentSize,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const [viewport, onLayout] = useLayoutSize();
  const content = contentSize ? fitSize(contentSize, viewport) : viewport;
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY_TRANSFORM));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .enabled(contentSize !== null)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      const scaled = scaleTransform(transform.get(), scaleChange, focalPoint, viewport);
      transform.set(clampTransform(scaled, content, viewport));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, transform.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(clampTransform({ x: x + changeX, y: y + changeY, scale }, content, viewport));
    });

  const doubleTap = Gesture.Tap()
    .enabled(contentSize !== null)
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const scaled = scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport);
        transform.set(withTiming(clampTransform(scaled, content, viewport)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport} onLayout={onLayout}>
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
