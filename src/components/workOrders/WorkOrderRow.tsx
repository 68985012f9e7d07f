import { computeDistanceM, type LatLng } from '@kerbline/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useRoadName } from '../../hooks/useRoadName';
import { useUserServices } from '../../hooks/useServices';
import type { WorkOrderEntry } from '../../services/workOrders/workOrderRepository';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Card, Icon, Typography } from '../common';
import { CATEGORY_ICONS } from './categoryIcons';
import { getRefusalCause } from './sync/refusalCause';
import { WorkOrderBadges } from './WorkOrderBadges';

interface WorkOrderRowProps {
  entry: WorkOrderEntry;
  /** The user's position, for the distance. */
  origin: LatLng | null;
  onPress?(workOrderId: string): void;
}

function WorkOrderRowContent({
  entry,
  origin,
  onPress,
}: WorkOrderRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const { formatDate, formatDistance } = useFormatters();
  const { isNarrow } = useLayout();
  const { profile } = useUserServices().context;
  const { order, syncState, record } = entry;
  const roadName = useRoadName(order.needsPlacement ? null : order);

  const distance =
    origin && !order.needsPlacement
      ? formatDistance(computeDistanceM(origin, order))
      : null;
  const category = t(`categories.${order.category}`);
  const locationText = order.needsPlacement
    ? t('list.needsPlacement')
    : roadName;
  const subtitle = [
    isNarrow && distance,
    locationText ?? category,
    order.assigneeId === profile.userId
      ? t('list.assignedToYou')
      : formatDate(order.createdAt),
  ]
    .filter(Boolean)
    .join(' · ');
  const refusal =
    syncState === 'refused'
      ? t(`refusal.reasons.${getRefusalCause(record)}`)
      : null;
  const accessibilityLabel = [
    order.title,
    t('list.priorityLabel', { priority: t(`priorities.${order.priority}`) }),
    t(`statuses.${order.status}`),
    !isNarrow && distance,
    locationText !== null && category,
    subtitle,
    t(`syncStates.${syncState}`),
    refusal,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={onPress && (() => onPress(order.id))}
      style={styles.row}
    >
      <View style={[styles.category, isNarrow && styles.narrowCategory]}>
        <Icon name={CATEGORY_ICONS[order.category]} size={isNarrow ? 16 : 20} />
      </View>
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <Typography variant="label" numberOfLines={2} style={styles.fill}>
            {order.title}
          </Typography>
          {!isNarrow && distance !== null && (
            <Typography variant="label">{distance}</Typography>
          )}
        </View>
        <Typography
          variant="caption"
          color={order.needsPlacement ? 'warning' : 'onSurfaceVariant'}
          numberOfLines={isNarrow ? 2 : 1}
          style={styles.subtitle}
        >
          {subtitle}
        </Typography>
        <WorkOrderBadges entry={entry} />
        {refusal !== null && (
          <Typography variant="caption" color="error" style={styles.refusal}>
            {refusal}
          </Typography>
        )}
      </View>
    </Card>
  );
}

export const WorkOrderRow = memo(WorkOrderRowContent);

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    category: {
      width: sizes.target,
      height: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.inset,
      backgroundColor: colors.surfaceInset,
    },
    narrowCategory: { width: 36, height: 36 },
    fill: { flex: 1 },
    titleLine: { flexDirection: 'row', gap: spacing.sm },
    subtitle: { marginBottom: spacing.sm },
    refusal: { marginTop: spacing.sm },
  }),
);
