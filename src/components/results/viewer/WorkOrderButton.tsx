import {
  getDamageClassName,
  MAX_TITLE_LENGTH,
  type DamageRating,
} from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { useRoadName } from '../../../hooks/useRoadName';
import { buildDamagePrefill } from '../../../services/results/damage';
import { getMidpoint } from '../../../services/results/gradedLines';
import { spacing } from '../../../theme';
import { Button } from '../../common';
import { useDamageOrder } from './useDamageOrder';
import type { ViewedImage } from './useViewedImage';

interface WorkOrderButtonProps {
  image: ViewedImage;
  /** Without a rating, the order is for damage that the detector missed. */
  rating: DamageRating | undefined;
}

/** Opens the order of `rating`, or the editor with a new one filled in. */
export function WorkOrderButton({
  image,
  rating,
}: WorkOrderButtonProps): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { line, position, captureRef } = image;
  const order = useDamageOrder(line.inspectionId, rating);
  const roadName = useRoadName(getMidpoint(line));

  function openEditor(): void {
    const damage = rating
      ? t(`classes.${getDamageClassName(rating.damageClass)}`)
      : t('viewer.unclassifiedDamage');
    const title = roadName
      ? t('viewer.orderTitle', { damage, roadName })
      : damage;
    const content = rating
      ? buildDamagePrefill(line.inspectionId, rating)
      : { ...position, captureRef };
    navigation.navigate('WorkOrderEditor', {
      prefill: { ...content, title: title.slice(0, MAX_TITLE_LENGTH) },
    });
  }

  if (order) {
    return (
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : 'clipboard-list'}
        label={t('viewer.openOrder')}
        onPress={() =>
          navigation.navigate('WorkOrderDetail', { workOrderId: order.id })
        }
        style={styles.button}
      />
    );
  }
  return (
    <Button
      icon={isNarrow ? undefined : 'plus'}
      label={t('viewer.createOrder')}
      isDisabled={image.ratings.status === 'loading'}
      onPress={openEditor}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
