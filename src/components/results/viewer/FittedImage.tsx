import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View, type LayoutRectangle } from 'react-native';

interface FittedImageProps {
  url: string;
  label: string;
  /** Shown until the image has loaded. */
  placeholder: ReactNode;
  onError(): void;
  /** Laid out over exactly the visible image, whatever its aspect ratio. */
  children: ReactNode;
}

/** Fits the whole image into its parent. */
export function FittedImage({
  url,
  label,
  placeholder,
  onError,
  children,
}: FittedImageProps): ReactElement {
  const [frame, setFrame] = useState<Pick<LayoutRectangle, 'width' | 'height'>>(
    { width: 0, height: 0 },
  );
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri: url }}
        resizeMode="contain"
        fadeDuration={0}
        onLoad={() =>
          Image.getSize(
            url,
            (width, height) => setAspectRatio(width / height),
            onError,
          )
        }
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {aspectRatio === null ? (
        <View style={StyleSheet.absoluteFill}>{placeholder}</View>
      ) : (
        <View
          style={{
            width: Math.min(frame.width, frame.height * aspectRatio),
            aspectRatio,
          }}
        >
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
