import { computeDistanceM, type WorkOrder } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoadName } from '../../../hooks/useRoadName';
import { useUserPosition } from '../../../hooks/useUserPosition';
import { useMemberName } from '../../../hooks/useWorkOrders';
import { spacing } from '../../../theme';
import { Card, Field, Row, RowGroup, ToneIcon, Typography } from '../../common';
import { CATEGORY_ICONS } from '../categoryIcons';
import { ExpandableText } from '../ExpandableText';
import { formatCoordinates } from '../formatCoordinates';
import { LocationPreview } from '../map/LocationPreview';
import { PhotoButton } from '../media/PhotoButton';

export const COLLAPSED_TEXT_LENGTH = 320;

interface SectionProps {
  order: WorkOrder;
}

/** Renders nothing unless the order is done. */
export function CompletionSection({
  order,
}: SectionProps): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const { formatDateTime } = useFormatters();
  const workerName = useMemberName(order.completedBy);
  if (order.completedAt === null) {
    return null;
  }
  return (
    <Card style={styles.completion}>
      <View style={styles.completionHeader}>
        <ToneIcon name="check" tone="success" size={40} />
        <View style={styles.fill}>
          <Typography variant="label">{t('detail.completed')}</Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {`${workerName} · ${formatDateTime(order.completedAt)}`}
          </Typography>
        </View>
      </View>
      {order.completionNote ? (
        <ExpandableText
          text={order.completionNote}
          collapsedLength={COLLAPSED_TEXT_LENGTH}
        />
      ) : null}
      {order.completionPhotoKey !== null && (
        <PhotoButton
          mediaKeys={[order.completionPhotoKey]}
          index={0}
          style={styles.completionPhoto}
        />
      )}
    </Card>
  );
}

export function LocationSection({ order }: SectionProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { formatDistance } = useFormatters();
  const { fix } = useUserPosition();
  const roadName = useRoadName(order);
  const distanceText =
    fix &&
    t('detail.distance', {
      distance: formatDistance(computeDistanceM(fix, order)),
    });
  return (
    <Field
      label={roadName ?? t('fields.location')}
      note={distanceText ?? undefined}
    >
      <LocationPreview pin={order} height={168} />
    </Field>
  );
}

export function FactsSection({ order }: SectionProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { formatDateTime } = useFormatters();
  const assigneeName = useMemberName(order.assigneeId);
  const ownerName = useMemberName(order.createdBy);
  return (
    <RowGroup title={t('detail.details')}>
      <Row
        icon={CATEGORY_ICONS[order.category]}
        label={t('fields.category')}
        value={t(`categories.${order.category}`)}
      />
      <Row icon="user" label={t('fields.assignee')} value={assigneeName} />
      <Row icon="user-pen" label={t('detail.createdBy')} value={ownerName} />
      <Row
        icon="calendar-day"
        label={t('detail.createdAt')}
        value={formatDateTime(order.createdAt)}
      />
      {!order.needsPlacement && (
        <Row
          icon="location-dot"
          label={t('detail.coordinates')}
          value={formatCoordinates(order)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  completion: { gap: spacing.md },
  completionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  completionPhoto: { height: 168 },
  fill: { flex: 1 },
});
