import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CommonResolutions } from 'react-native-vision-camera';

/** In pixels, for a portrait image. */
export const IMAGE_RESOLUTION = CommonResolutions.FHD_16_9;

interface NativePreviewFrameProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A snapshot has the layout size of the preview view. `children` are therefore laid out at
 * IMAGE_RESOLUTION, and only a transform scales them to cover the frame.
 */
export function NativePreviewFrame({
  style,
  children,
}: NativePreviewFrameProps): ReactElement {
  const window = useWindowDimensions();
  const [frameSize, setFrameSize] = useState({ width: 1, height: 1 });
  const shortSide = IMAGE_RESOLUTION.width / window.scale;
  const longSide = IMAGE_RESOLUTION.height / window.scale;
  const size =
    window.width > window.height
      ? { width: longSide, height: shortSide }
      : { width: shortSide, height: longSide };
  const scale = Math.max(
    frameSize.width / size.width,
    frameSize.height / size.height,
  );
  return (
    <View
      style={[styles.frame, style]}
      onLayout={event => setFrameSize(event.nativeEvent.layout)}
    >
      <View
        testID="camera-preview"
        style={[styles.preview, size, { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  preview: { position: 'absolute' },
});
