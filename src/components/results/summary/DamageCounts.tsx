import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  CATEGORY_BY_CLASS,
  type DamageCount,
} from '../../../services/results/damage';
import { useTheme } from '../../../theme';
import { ToneIcon } from '../../common';
import { CATEGORY_ICONS } from '../../workOrders/categoryIcons';
import { BarChartRow } from './BarChartRow';
import { SummarySection } from './SummarySection';

/** `damageCounts` are in descending order. */
export function DamageCounts({
  damageCounts,
}: {
  damageCounts: DamageCount[];
}): ReactElement {
  const { t } = useTranslation('results');
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  return (
    <SummarySection title={t('summary.byClass')}>
      {damageCounts.map(({ className, count }) => (
        <BarChartRow
          key={className}
          symbol={
            <ToneIcon
              name={CATEGORY_ICONS[CATEGORY_BY_CLASS[className]]}
              tone="neutral"
              size={32}
            />
          }
          label={t(`classes.${className}`)}
          value={formatNumber(count)}
          fraction={count / damageCounts[0].count}
          color={colors.outlineStrong}
        />
      ))}
    </SummarySection>
  );
}
