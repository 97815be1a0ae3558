import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Sends `events` to the outermost gesture of the given kind on the topmost screen. */
export async function performGesture(kind: 'Pan' | 'Pinch' | 'Tap', events: object[]) {
  const gesture = screen
    .UNSAFE_getAllByType(GestureDetector)
    .filter((detector) => !isHiddenFromAccessibility(detector))
    .flatMap(({ props }): GestureType[] => props.gesture.toGestureArray())
    .find(({ handlerName }) => handlerName === `${kind}GestureHandler`);
  if (!gesture) throw new Error(`no ${kind} gesture is mounted`);
  await act(async () => fireGestureHandler(gesture, events));
}

/** The props of the images on the topmost screen, in order. */
export function listImageProps() {
  return screen
    .UNSAFE_queryAllByType(Image)
    .filter((image) => !isHiddenFromAccessibility(image))
    .map(({ props }) => props);
}

/** Jest decodes no image, so a test reports the first one as loaded. */
export async function loadPhoto(width: number, height: number) {
  await act(async () => listImageProps()[0]!.onLoad({ source: { width, height } }));
}
