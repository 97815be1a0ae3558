import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { PhotoCompositorProps } from './MediaDevices';

/** react-native-view-shot returns a path on iOS and a URI on Android. */
function convertToUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}

/**
 * Lays the photo out at one photo pixel per screen pixel, clipped out of sight, and captures that
 * view. A capture of the editor's own canvas would have only the screen's resolution.
 */
export function PhotoCompositor({
  photoUri,
  photoSize,
  children,
  onComplete,
  onError,
}: PhotoCompositorProps): ReactElement {
  const viewRef = useRef<View>(null);
  const hasStartedRef = useRef(false);

  function captureView(): void {
    // expo-image emits onDisplay again whenever it redraws.
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    // Without useRenderInContext, iOS captures a view larger than the screen as a blank image.
    captureRef(viewRef, { format: 'jpg', quality: 1, useRenderInContext: true })
      .then(convertToUri)
      .then(onComplete, onError);
  }

  const pixelRatio = PixelRatio.get();
  const layoutSize = { width: photoSize.width / pixelRatio, height: photoSize.height / pixelRatio };

  return (
    <View style={styles.clip} aria-hidden>
      <View ref={viewRef} collapsable={false} style={layoutSize}>
        <Image
          source={photoUri}
          style={StyleSheet.absoluteFill}
          contentFit="fill"
          allowDownscaling={false}
          cachePolicy="none"
          onDisplay={captureView}
          onError={({ error }) => onError(new Error(error))}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
