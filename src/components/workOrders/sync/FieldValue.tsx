import type { MediaKey, WorkOrder } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberName } from '../../../hooks/useWorkOrders';
import { spacing } from '../../../theme';
import { Typography } from '../../common';
import { ExpandableText } from '../ExpandableText';
import type { FieldGroup } from '../fieldGroups';
import { formatCoordinates } from '../formatCoordinates';
import { MediaImage } from '../media/MediaImage';
import { PriorityBadge } from '../WorkOrderBadges';

/** One field of one version of an order, for the conflict sheet. */
export function FieldValue({
  order,
  group,
}: {
  order: WorkOrder;
  group: FieldGroup;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const assigneeName = useMemberName(order.assigneeId);

  function renderText(text: string | null): ReactElement {
    return text ? (
      <ExpandableText text={text} variant="label" collapsedLength={80} />
    ) : (
      <Typography color="onSurfaceVariant">{t('conflict.empty')}</Typography>
    );
  }

  function renderPhotos(optionalKeys: (MediaKey | null)[]): ReactElement {
    const keys = optionalKeys.filter(key => key !== null);
    if (keys.length === 0) {
      return renderText(null);
    }
    return (
      <View style={styles.line}>
        {keys.map((key, index) => (
          <MediaImage
            key={index}
            isThumbnail
            mediaKey={key}
            style={styles.photo}
          />
        ))}
      </View>
    );
  }

  switch (group) {
    case 'priority':
      return (
        <View style={styles.line}>
          <PriorityBadge priority={order.priority} />
        </View>
      );
    case 'status':
      return renderText(
        order.deletedAt === null
          ? t(`statuses.${order.status}`)
          : t('conflict.deleted'),
      );
    case 'category':
      return renderText(t(`categories.${order.category}`));
    case 'location':
      return renderText(order.needsPlacement ? null : formatCoordinates(order));
    case 'assignee':
      return renderText(assigneeName);
    case 'voiceNote':
      return renderText(order.voiceNote && t('conflict.attached'));
    case 'photos':
      return renderPhotos(order.photoKeys);
    case 'surveyImage':
      return renderPhotos([order.captureRef]);
    case 'completionPhoto':
      return renderPhotos([order.completionPhotoKey]);
    default:
      return renderText(order[group]);
  }
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  photo: { width: 42, height: 42, borderRadius: spacing.sm },
});
