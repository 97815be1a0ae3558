import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayoutSize } from '../useLayoutSize';
import { getDragPosition, getTargetIndex } from './gestureMath';

interface PagerProps<Item> {
  items: Item[];
  index: number;
  isSwipeEnabled: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (item: Item, index: number) => ReactNode;
}

const SWIPE_ACTIVATION_DISTANCE = 12;

/**
 * Mounts only the current page and its neighbours. It uses a one-finger pan because a paging
 * ScrollView on Android also intercepts the two-finger movement that starts a pinch.
 */
export function Pager<Item extends { id: string }>({
  items,
  index,
  isSwipeEnabled,
  onIndexChange,
  renderPage,
}: PagerProps<Item>): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const position = useSharedValue(index);
  const layout = { index, pageCount: items.length, pageWidth: width };

  useEffect(() => {
    position.set(withTiming(index));
  }, [index, position]);

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(getDragPosition(layout, translationX));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const targetIndex = isCompleted ? getTargetIndex(layout, translationX, velocityX) : index;
      position.set(withTiming(targetIndex));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.viewport} onLayout={onLayout}>
        <Animated.View style={[styles.track, { width: width * items.length }, trackStyle]}>
          {items.map((item, pageIndex) => (
            // Fabric would otherwise reparent a page each time that `aria-hidden` changes.
            <View
              key={item.id}
              collapsable={false}
              style={{ width }}
              aria-hidden={pageIndex !== index}
            >
              {Math.abs(pageIndex - index) <= 1 && renderPage(item, pageIndex)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
