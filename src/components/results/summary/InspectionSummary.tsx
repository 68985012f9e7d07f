import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { Inspection } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Loadable } from '../../../hooks/useResults';
import { computeCoverage } from '../../../services/inspections/localInspection';
import { listDamageCounts } from '../../../services/results/damage';
import type { SegmentLine } from '../../../services/results/gradedLines';
import type { ImageSelection } from '../../../services/results/imageSelection';
import { spacing } from '../../../theme';
import { MetricTile, Typography } from '../../common';
import { GradeBar } from '../../uploads/GradeBar';
import { InspectionStatusBadge } from '../../uploads/InspectionStatusBadge';
import { GradeBadge } from '../GradeBadge';
import { DamageCounts } from './DamageCounts';
import { GradeDistribution } from './GradeDistribution';
import { PendingResultBanner } from './PendingResultBanner';
import { WorstSegments } from './WorstSegments';

interface InspectionSummaryProps {
  inspection: Inspection;
  segments: Loadable<SegmentLine[]>;
  onSelect(selection: ImageSelection): void;
}

export function InspectionSummary({
  inspection,
  segments,
  onSelect,
}: InspectionSummaryProps): ReactElement {
  const { t } = useTranslation('results');
  const { formatDateTime, formatNumber, formatPercent, getLongDistance } =
    useFormatters();
  const insets = useSafeAreaInsets();
  const { summary } = inspection;
  const damageCounts = summary ? listDamageCounts(summary) : [];
  const totalDamageCount = damageCounts.reduce(
    (sum, { count }) => sum + count,
    0,
  );
  return (
    <BottomSheetScrollView>
      <View
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.header}>
          <View>
            <Typography role="heading" variant="heading">
              {t('summary.title')}
            </Typography>
            <Typography variant="caption" color="onSurfaceVariant">
              {formatDateTime(inspection.startedAt)}
            </Typography>
          </View>
          {summary ? (
            <GradeBadge grade={summary.meanGrade} />
          ) : (
            <InspectionStatusBadge inspection={inspection} />
          )}
        </View>
        {summary && <GradeBar metresByGrade={summary.metresByGrade} />}
        <View style={styles.tiles}>
          <MetricTile
            label={t('summary.distance')}
            {...getLongDistance(
              inspection.distanceM,
              inspection.distanceM < 10_000 ? 2 : 1,
            )}
          />
          <MetricTile
            label={t('summary.coverage')}
            value={formatPercent(computeCoverage(inspection))}
          />
          {summary ? (
            <MetricTile
              label={t('summary.damage')}
              value={formatNumber(totalDamageCount)}
            />
          ) : (
            <MetricTile
              label={t('summary.images')}
              value={formatNumber(inspection.imageCount)}
            />
          )}
        </View>
        {summary ? (
          <>
            <WorstSegments segments={segments} onSelect={onSelect} />
            <GradeDistribution metresByGrade={summary.metresByGrade} />
            {damageCounts.length > 0 && (
              <DamageCounts damageCounts={damageCounts} />
            )}
          </>
        ) : (
          <PendingResultBanner inspection={inspection} />
        )}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
