import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useUserServices } from '../../hooks/useServices';
import type { Quantity } from '../../i18n/formatters';
import { isStorageLow } from '../../services/recording/readiness';
import type { RecordingSnapshot } from '../../services/recording/recordingState';
import { spacing, type ColorName } from '../../theme';
import { MetricTile, Typography } from '../common';

/** From here the distance drops a decimal, so that it keeps its width. */
const LONG_DISTANCE_M = 9995;

function Figure({
  label,
  value,
  unit,
  color,
}: Quantity & { label: string; color?: ColorName }): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View
      accessible
      aria-label={`${label} ${value} ${unit}`}
      style={styles.figure}
    >
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Typography>
      <View style={styles.quantity}>
        <Typography
          variant="figure"
          color={color}
          style={isNarrow && styles.narrowValue}
        >
          {value}
        </Typography>
        <Typography color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
          {unit}
        </Typography>
      </View>
    </View>
  );
}

export function RecordingFigures({
  recording: { distanceM, elapsedMs, imageCount, speedMps, status },
}: {
  recording: RecordingSnapshot;
}): ReactElement {
  const { t } = useTranslation('assess');
  const formatters = useFormatters();
  const { isShort } = useLayout();
  const { damageMarks, dictation, readiness } = useUserServices();
  const freeBytes = useStore(readiness.store, state => state.freeBytes);
  const isDictating = useStore(dictation.store, state => state.note !== null);
  const hasMarkResult = useStore(damageMarks.lastResult) !== null;
  // A short screen has room for either the tiles or the card above "Mark damage".
  const areTilesVisible = !(isShort && (isDictating || hasMarkResult));
  const unknown = { value: t('figures.unknown') };
  return (
    <View style={styles.figures}>
      <View style={styles.line}>
        <Figure
          label={t('figures.distance')}
          {...formatters.getLongDistance(
            distanceM,
            distanceM < LONG_DISTANCE_M ? 2 : 1,
          )}
        />
        <Figure
          label={t('figures.speed')}
          color={status === 'tooFast' ? 'warning' : undefined}
          {...formatters.getSpeed(speedMps ?? 0)}
          {...(speedMps === null && unknown)}
        />
      </View>
      {areTilesVisible && (
        <View style={styles.line}>
          <MetricTile
            label={t('figures.images')}
            value={formatters.formatNumber(imageCount)}
          />
          <MetricTile
            label={t('figures.time')}
            value={formatters.formatStopwatch(elapsedMs)}
          />
          <MetricTile
            label={t('figures.free')}
            valueColor={isStorageLow(freeBytes) ? 'warning' : undefined}
            {...(freeBytes === null
              ? unknown
              : formatters.getByteSize(freeBytes))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '47%' },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  narrowValue: { fontSize: 42, lineHeight: 50 },
});
