import type { CaptureRef } from '@kerbline/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  useSurveyPreview,
  type PreviewProblem,
} from '../../../hooks/useSurveyPreview';
import { spacing, useTheme } from '../../../theme';
import { Button, Icon, Typography } from '../../common';
import { FittedImage } from './FittedImage';
import type { ViewedImage } from './useViewedImage';

const PROBLEM_ICONS = {
  offline: 'wifi',
  failed: 'triangle-exclamation',
  expired: 'link-slash',
  removed: 'eye-slash',
  notTaken: 'camera',
} as const;

function LoadingIndicator(): ReactElement {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <ActivityIndicator
        aria-label={t('preview.loading')}
        color={colors.onSurfaceVariant}
      />
    </View>
  );
}

function ProblemMessage({
  problem,
  onRetry,
}: {
  problem: PreviewProblem | 'notTaken';
  onRetry?(): void;
}): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  return (
    <View style={styles.message}>
      <Icon name={PROBLEM_ICONS[problem]} size={22} color="onSurfaceVariant" />
      <Typography
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {t(`preview.${problem}.title`)}
      </Typography>
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {t(`preview.${problem}.message`)}
      </Typography>
      {onRetry && (
        <Button
          variant="text"
          size="small"
          icon="rotate-right"
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

interface ImageContentProps {
  /** Drawn over the loaded image. */
  overlay: ReactNode;
  /** Adds the gestures or controls that only an image has, and a message has not. */
  renderImage(image: ReactElement): ReactElement;
}

function Preview({
  captureRef,
  overlay,
  renderImage,
}: ImageContentProps & { captureRef: CaptureRef }): ReactElement {
  const { t } = useTranslation('results');
  const { url, problem, reportImageError, retry } =
    useSurveyPreview(captureRef);
  if (problem) {
    return (
      <ProblemMessage
        problem={problem}
        onRetry={
          problem === 'failed' || problem === 'expired' ? retry : undefined
        }
      />
    );
  }
  if (!url) {
    return <LoadingIndicator />;
  }
  return renderImage(
    <FittedImage
      url={url}
      label={t('viewer.image')}
      placeholder={<LoadingIndicator />}
      onError={reportImageError}
    >
      {overlay}
    </FittedImage>,
  );
}

/** The anonymized preview of `image`, or the reason why there is none. Fills its parent. */
export function SurveyImage({
  image: { captureRef, isUndecided },
  ...contentProps
}: ImageContentProps & { image: ViewedImage }): ReactElement {
  if (!captureRef) {
    return <ProblemMessage problem="notTaken" />;
  }
  return isUndecided ? (
    <LoadingIndicator />
  ) : (
    <Preview key={captureRef.seq} captureRef={captureRef} {...contentProps} />
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.sm },
});
