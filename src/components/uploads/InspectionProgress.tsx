import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useUploadedCount } from '../../hooks/useInspections';
import {
  isUploadPending,
  type LocalInspection,
} from '../../services/inspections/localInspection';
import { spacing } from '../../theme';
import { ProgressBar, Typography } from '../common';
import { GradeBar } from './GradeBar';

/** The upload's progress, and later the grades. */
export function InspectionProgress({
  inspection,
}: {
  inspection: LocalInspection;
}): ReactElement | null {
  const { t } = useTranslation('uploads');
  const { formatNumber, formatPercent } = useFormatters();
  const fraction = useUploadedCount(inspection) / inspection.imageCount;
  const { name, summary } = inspection;

  if (summary) {
    return (
      <View style={styles.line}>
        <GradeBar metresByGrade={summary.metresByGrade} style={styles.bar} />
        <Typography variant="caption" color="onSurfaceVariant">
          {summary.meanGrade === null
            ? t('notRated')
            : t('grade', { grade: formatNumber(summary.meanGrade, 1) })}
        </Typography>
      </View>
    );
  }
  if (!isUploadPending(inspection) || inspection.imageCount === 0) {
    return null;
  }
  return (
    <View style={styles.line}>
      <ProgressBar
        label={t('inspectionProgressLabel', { name: name ?? t('unnamed') })}
        fraction={fraction}
        style={styles.bar}
      />
      <Typography variant="caption" color="onSurfaceVariant">
        {formatPercent(fraction)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
