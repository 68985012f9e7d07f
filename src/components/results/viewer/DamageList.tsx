import { getDamageClassName, type DamageRating } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  CATEGORY_BY_CLASS,
  isDamageClass,
} from '../../../services/results/damage';
import { createStyleHook, radii, sizes } from '../../../theme';
import { Icon, Row, SkeletonBlock, type RowProps } from '../../common';
import { CATEGORY_ICONS } from '../../workOrders/categoryIcons';
import { LoadProblemBanner } from '../LoadProblemBanner';
import { useResultLabels } from '../useResultLabels';
import { useDamageOrder } from './useDamageOrder';
import type { ViewedImage } from './useViewedImage';

interface DamageRowProps extends Pick<
  RowProps,
  'role' | 'isChecked' | 'accessory' | 'onPress'
> {
  inspectionId: string;
  rating: DamageRating;
}

function DamageRow({
  inspectionId,
  rating,
  ...rowProps
}: DamageRowProps): ReactElement {
  const { t } = useTranslation(['results', 'workOrders']);
  const { formatPercent } = useFormatters();
  const { formatRatingName } = useResultLabels();
  const order = useDamageOrder(inspectionId, rating);
  const className = getDamageClassName(rating.damageClass);
  const details = [
    isDamageClass(className) &&
      t('viewer.severity', { severity: rating.severity }),
    (rating.isPossible || !isDamageClass(className)) && t('viewer.notGraded'),
    order &&
      t('viewer.orderStatus', {
        status: t(`workOrders:statuses.${order.status}`),
      }),
  ];
  return (
    <Row
      {...rowProps}
      icon={CATEGORY_ICONS[CATEGORY_BY_CLASS[className]]}
      label={formatRatingName(rating)}
      description={details.filter(Boolean).join(' · ')}
      value={t('viewer.confidence', {
        percent: formatPercent(rating.confidence),
      })}
    />
  );
}

interface DamageListProps {
  image: ViewedImage;
  selectedRating: DamageRating | undefined;
  onSelect(rating: DamageRating): void;
}

export function DamageList({
  image: { line, ratings },
  selectedRating,
  onSelect,
}: DamageListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('results');
  if (ratings.status === 'offline' || ratings.status === 'failed') {
    return (
      <LoadProblemBanner
        status={ratings.status}
        subject="ratings"
        onRetry={ratings.retry}
      />
    );
  }
  if (!ratings.value) {
    return <SkeletonBlock height={sizes.row} />;
  }
  if (ratings.value.length === 0) {
    return line.band === 'notRated' ? (
      <Row icon="circle-question" label={t('viewer.notRated')} />
    ) : (
      <Row icon="circle-check" label={t('viewer.noDamage')} />
    );
  }
  if (ratings.value.length === 1) {
    return (
      <DamageRow inspectionId={line.inspectionId} rating={ratings.value[0]} />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('summary.byClass')}
      style={styles.list}
    >
      {ratings.value.map(rating => (
        <DamageRow
          key={rating.id}
          inspectionId={line.inspectionId}
          rating={rating}
          role="radio"
          isChecked={rating === selectedRating}
          accessory={
            rating === selectedRating ? (
              <Icon name="circle-check" size={20} color="accent" />
            ) : (
              <View style={styles.unchecked} />
            )
          }
          onPress={() => onSelect(rating)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    list: { gap: 6 },
    unchecked: {
      width: 20,
      height: 20,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.outlineStrong,
    },
  }),
);
