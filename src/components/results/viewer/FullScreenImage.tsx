import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../hooks/useLayout';
import type { ImageSelection } from '../../../services/results/imageSelection';
import {
  darkColors,
  radii,
  spacing,
  ThemeContext,
  themes,
} from '../../../theme';
import { RoundButton, Typography, ZoomableView } from '../../common';
import { StepButton } from './StepButton';
import { SurveyImage } from './SurveyImage';
import { useImageTitles } from './useImageTitles';
import type { ViewedImage } from './useViewedImage';

interface FullScreenImageProps {
  image: ViewedImage;
  boxes: ReactNode;
  reportButton: ReactNode;
  onSelect(selection: ImageSelection): void;
  onClose(): void;
}

/** The image on a dark ground in both themes, with zoom and stepping. */
export function FullScreenImage({
  image,
  boxes,
  reportButton,
  onSelect,
  onClose,
}: FullScreenImageProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const insets = useSafeAreaInsets();
  const { title, subtitle } = useImageTitles(image);
  const [areBoxesVisible, setAreBoxesVisible] = useState(true);
  const { isLandscape } = useLayout();
  const reportAction = <View style={styles.action}>{reportButton}</View>;

  function handleSwipe(step: 1 | -1): void {
    const target = step === 1 ? image.next : image.previous;
    if (target) {
      onSelect(target);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value={themes.dark}>
        <GestureHandlerRootView style={styles.screen}>
          <SurveyImage
            image={image}
            overlay={areBoxesVisible && boxes}
            renderImage={content => (
              <ZoomableView onSwipe={handleSwipe} style={styles.screen}>
                {content}
              </ZoomableView>
            )}
          />
          <View style={[styles.controls, insets]}>
            <View style={styles.bar}>
              <RoundButton
                icon="xmark"
                label={t('common:close')}
                onPress={onClose}
              />
              <View style={styles.caption}>
                <Typography
                  role="heading"
                  variant="label"
                  align="center"
                  numberOfLines={1}
                >
                  {title}
                </Typography>
                <Typography
                  variant="caption"
                  color="onSurfaceVariant"
                  align="center"
                >
                  {subtitle}
                </Typography>
              </View>
              {/* In landscape, the bottom bar lies over the road. */}
              {isLandscape && reportAction}
              <RoundButton
                icon="vector-square"
                variant={areBoxesVisible ? 'primary' : 'surface'}
                label={
                  areBoxesVisible
                    ? t('viewer.hideBoxes')
                    : t('viewer.showBoxes')
                }
                onPress={() => setAreBoxesVisible(!areBoxesVisible)}
              />
            </View>
            <View style={styles.bar}>
              <StepButton
                image={image}
                direction="previous"
                onSelect={onSelect}
              />
              {!isLandscape && reportAction}
              <StepButton image={image} direction="next" onSelect={onSelect} />
            </View>
          </View>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  action: {
    paddingHorizontal: spacing.sm,
    flexShrink: 1,
    borderRadius: radii.full,
    backgroundColor: darkColors.overlay,
  },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.inset,
    backgroundColor: darkColors.overlay,
  },
});
