import { GRADE_BANDS, type AnalysisSummary } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { GRADE_COLORS } from '../../../theme';
import { GradeDot } from '../GradeBadge';
import { useResultLabels } from '../useResultLabels';
import { BarChartRow } from './BarChartRow';
import { SummarySection } from './SummarySection';

export function GradeDistribution({
  metresByGrade,
}: Pick<AnalysisSummary, 'metresByGrade'>): ReactElement {
  const { t } = useTranslation('results');
  const { formatQuantity, getLongDistance } = useFormatters();
  const { formatBand } = useResultLabels();
  const totalM = GRADE_BANDS.reduce(
    (sum, band) => sum + metresByGrade[band],
    0,
  );
  const hasNotRated = metresByGrade.notRated > 0;
  return (
    <SummarySection
      title={t('summary.byGrade')}
      footnote={hasNotRated ? t('summary.notRatedHint') : undefined}
    >
      {GRADE_BANDS.filter(band => band !== 'notRated' || hasNotRated).map(
        band => (
          <BarChartRow
            key={band}
            symbol={<GradeDot band={band} size={32} />}
            label={formatBand(band)}
            value={formatQuantity(getLongDistance(metresByGrade[band], 2))}
            fraction={totalM === 0 ? 0 : metresByGrade[band] / totalM}
            color={GRADE_COLORS[band].fill}
          />
        ),
      )}
    </SummarySection>
  );
}
