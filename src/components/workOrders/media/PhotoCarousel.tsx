import type { MediaKey } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { radii, sizes, spacing } from '../../../theme';
import { PhotoButton } from './PhotoButton';

/** How much of the next photo shows, as the cue to scroll. */
const PEEK_WIDTH = 32;

export function PhotoCarousel({
  mediaKeys,
}: {
  mediaKeys: MediaKey[];
}): ReactElement {
  const contentWidth =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) -
    2 * spacing.lg;
  const width = mediaKeys.length > 1 ? contentWidth - PEEK_WIDTH : contentWidth;
  return (
    <ScrollView
      horizontal
      scrollEnabled={mediaKeys.length > 1}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {mediaKeys.map((_, index) => (
        <PhotoButton
          key={index}
          mediaKeys={mediaKeys}
          index={index}
          style={[styles.photo, { width }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: { height: 196, borderRadius: radii.card },
});
