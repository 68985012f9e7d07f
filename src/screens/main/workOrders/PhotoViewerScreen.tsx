import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  NavigationBar,
  Screen,
  Touchable,
  ZoomableView,
} from '../../../components/common';
import { MediaImage } from '../../../components/workOrders/media/MediaImage';
import { createStyleHook, radii, sizes, spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/navigation';

export function PhotoViewerScreen({
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { mediaKeys, initialIndex } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const photoCount = mediaKeys.length;
  const getTitle = (index: number): string =>
    t('photos.viewerTitle', { number: index + 1, photoCount });

  const thumbnails = (
    <View role="radiogroup" style={styles.thumbnails}>
      {mediaKeys.map((mediaKey, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-label={getTitle(index)}
          aria-checked={index === currentIndex}
          onPress={() => setCurrentIndex(index)}
          style={[
            styles.thumbnail,
            index === currentIndex && styles.currentThumbnail,
          ]}
        >
          <MediaImage isThumbnail mediaKey={mediaKey} style={styles.fill} />
        </Touchable>
      ))}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={getTitle(currentIndex)} />}
      footer={photoCount > 1 && thumbnails}
    >
      <ZoomableView
        key={currentIndex}
        onSwipe={step =>
          setCurrentIndex((currentIndex + step + photoCount) % photoCount)
        }
        style={styles.fill}
      >
        <MediaImage
          mediaKey={mediaKeys[currentIndex]}
          resizeMode="contain"
          style={styles.fill}
        />
      </ZoomableView>
    </Screen>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    thumbnails: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.xs,
    },
    thumbnail: {
      width: sizes.button,
      height: sizes.button,
      borderRadius: radii.inset,
      borderWidth: 3,
      borderColor: colors.background,
      overflow: 'hidden',
    },
    currentThumbnail: { borderColor: colors.accent },
  }),
);
