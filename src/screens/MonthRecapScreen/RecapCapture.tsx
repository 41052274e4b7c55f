import { useRef, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { IMAGE_HEIGHT_PX, IMAGE_WIDTH_PX } from './poster/renderPosterImage';

interface RecapCaptureProps {
  imageUri: string;
  onReady: (view: View) => void;
  onError: (error: Error) => void;
}

/**
 * The view that is captured for sharing. It holds the poster as an image, because view-shot can miss a Skia
 * canvas, and has the image's size in pixels, so that the capture is the same on every phone.
 */
export function RecapCapture({ imageUri, onReady, onError }: RecapCaptureProps): ReactElement {
  const viewRef = useRef<View>(null);
  const size = { width: IMAGE_WIDTH_PX / PixelRatio.get(), height: IMAGE_HEIGHT_PX / PixelRatio.get() };
  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={styles.capture}>
      <Image
        testID="recap-capture"
        source={{ uri: imageUri }}
        // Android otherwise fades the image in, and the capture would be translucent.
        fadeDuration={0}
        onLoad={() => viewRef.current && onReady(viewRef.current)}
        onError={() => onError(new Error('imageUri failed to load'))}
        style={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({ capture: { position: 'absolute' } });
