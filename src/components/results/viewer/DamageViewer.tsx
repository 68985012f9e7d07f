import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScaledSize,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import type { ImageSelection } from '../../../services/results/imageSelection';
import { createStyleHook, radii, spacing } from '../../../theme';
import { Icon, RoundButton, Touchable, Typography } from '../../common';
import { GradeBadge } from '../GradeBadge';
import { DamageBoxes } from './DamageBoxes';
import { DamageList } from './DamageList';
import { FullScreenImage } from './FullScreenImage';
import { PreviewPrefetch } from './PreviewPrefetch';
import { ReportPreviewButton } from './ReportPreviewButton';
import { StepButton } from './StepButton';
import { SurveyImage } from './SurveyImage';
import { useImageTitles } from './useImageTitles';
import type { ViewedImage } from './useViewedImage';
import { WorkOrderButton } from './WorkOrderButton';

const MAX_IMAGE_HEIGHT = 240;
/** In landscape, the header and the buttons take the rest. */
const MAX_IMAGE_HEIGHT_FRACTION = 0.4;

/** The height of a 16:9 image at the panel's width, as far as it fits. */
function computeImageHeight({ width, height }: ScaledSize): number {
  return Math.min(
    ((width - 2 * spacing.lg) * 9) / 16,
    height * MAX_IMAGE_HEIGHT_FRACTION,
    MAX_IMAGE_HEIGHT,
  );
}

interface DamageViewerProps {
  image: ViewedImage;
  onSelect(selection: ImageSelection): void;
  onClose(): void;
}

/** The step buttons stay in one place whatever the image shows, so that a thumb can tap along the road. */
export function DamageViewer({
  image,
  onSelect,
  onClose,
}: DamageViewerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['results', 'common']);
  const imageHeight = computeImageHeight(useWindowDimensions());
  const insets = useSafeAreaInsets();
  const { title, subtitle } = useImageTitles(image);
  const [isFullScreen, setIsFullScreen] = useState(false);
  // A defect stays selected through the consecutive images that show it.
  const [selectedDefectId, setSelectedDefectId] = useState<string | null>(null);
  useBackButton(useIsFocused(), onClose);
  useAnnouncement(`${title}, ${subtitle}`);

  const captureRef = image.isUndecided ? null : image.captureRef;
  const ratings = image.ratings.value ?? [];
  const selectedRating =
    ratings.find(({ defectId }) => defectId === selectedDefectId) ??
    ratings.at(0);
  const boxes = (
    <DamageBoxes ratings={ratings} selectedRating={selectedRating} />
  );
  const reportButton = captureRef && (
    <ReportPreviewButton key={captureRef.seq} captureRef={captureRef} />
  );

  return (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>
          <View style={styles.titleLine}>
            <Typography
              role="heading"
              variant="heading"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Typography>
            <GradeBadge grade={image.line.segment.grade} />
          </View>
          <Typography
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Typography>
        </View>
        <RoundButton icon="xmark" label={t('common:close')} onPress={onClose} />
      </View>
      <BottomSheetScrollView>
        <View style={styles.content}>
          <View style={[styles.frame, { height: imageHeight }]}>
            <SurveyImage
              image={image}
              overlay={boxes}
              renderImage={content => (
                <Touchable
                  aria-label={t('viewer.enlarge')}
                  onPress={() => setIsFullScreen(true)}
                  style={styles.fill}
                >
                  {content}
                  <View style={styles.enlargeIcon}>
                    <Icon
                      name="magnifying-glass-plus"
                      size={14}
                      color="onFill"
                    />
                  </View>
                </Touchable>
              )}
            />
          </View>
          <DamageList
            image={image}
            selectedRating={selectedRating}
            onSelect={rating => setSelectedDefectId(rating.defectId)}
          />
          {reportButton}
        </View>
      </BottomSheetScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <StepButton image={image} direction="previous" onSelect={onSelect} />
        <WorkOrderButton image={image} rating={selectedRating} />
        <StepButton image={image} direction="next" onSelect={onSelect} />
      </View>
      {captureRef && image.next && (
        <PreviewPrefetch
          captureRef={{ ...captureRef, seq: captureRef.seq + 1 }}
        />
      )}
      {isFullScreen && (
        <FullScreenImage
          image={image}
          boxes={boxes}
          reportButton={reportButton}
          onSelect={onSelect}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    frame: {
      width: '100%',
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.surfaceInset,
    },
    enlargeIcon: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      padding: 9,
      borderRadius: radii.full,
      backgroundColor: colors.scrim,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
  }),
);
