import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../device/media/MediaDevices';

/** Returns a view's size and its `onLayout` handler. The size is the window's until first layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
