import {
  getDamageClassName,
  getGradeBand,
  type DamageRating,
  type GradeBand,
  type Segment,
} from '@kerbline/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

const BAND_KEYS = {
  1: 'veryGood',
  2: 'good',
  3: 'fair',
  4: 'poor',
  5: 'veryPoor',
  notRated: 'notRated',
} as const;

interface ResultLabels {
  formatBand(band: GradeBand): string;
  /** `4.6 Very poor` or `Not rated`. */
  formatGrade(grade: number | null): string;
  /** `km 0.98 to 1.00`. */
  formatStretch(segment: Segment): string;
  formatRatingName(rating: DamageRating): string;
}

export function useResultLabels(): ResultLabels {
  const { t } = useTranslation('results');
  const { formatNumber, getLongDistance } = useFormatters();
  const formatBand = (band: GradeBand): string =>
    t(`grades.${BAND_KEYS[band]}`);
  return {
    formatBand,
    formatGrade(grade) {
      const name = formatBand(getGradeBand(grade));
      return grade === null
        ? name
        : t('gradeWithName', { grade: formatNumber(grade, 1), name });
    },
    formatStretch({ startM, endM }) {
      const start = getLongDistance(startM, 2);
      return t('stretch', {
        unit: start.unit,
        start: start.value,
        end: getLongDistance(endM, 2).value,
      });
    },
    formatRatingName({ damageClass, isPossible }) {
      const name = t(`classes.${getDamageClassName(damageClass)}`);
      return isPossible ? t('viewer.possible', { name }) : name;
    },
  };
}
