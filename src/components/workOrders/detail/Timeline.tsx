import { buildWorkOrderEvent, type WorkOrderEvent } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserServices } from '../../../hooks/useServices';
import {
  useMemberName,
  useWorkOrderEvents,
} from '../../../hooks/useWorkOrders';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { createStyleHook, sizes, spacing } from '../../../theme';
import {
  Banner,
  RowGroup,
  SkeletonBlock,
  ToneIcon,
  Typography,
} from '../../common';
import { describeEvent } from './describeEvent';

const ICON_SIZE = 32;

interface TimelineItemProps {
  event: WorkOrderEvent;
  isUnsent?: boolean;
  isLast: boolean;
}

function TimelineItem({
  event,
  isUnsent = false,
  isLast,
}: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const { formatDateTime } = useFormatters();
  const { userId } = useUserServices().context.profile;
  const assigneeId = event.after.assigneeId ?? null;
  const authorName = useMemberName(event.userId);
  const assigneeName = useMemberName(assigneeId);

  function describeAssignment(): string {
    if (assigneeId === null) {
      return t('history.unassigned');
    }
    return assigneeId === userId
      ? t('history.assignedToYou')
      : t('history.assigned', { name: assigneeName });
  }

  const lines = describeEvent(event, describeAssignment(), t);
  return (
    <View accessible style={styles.item}>
      <View style={styles.rail}>
        <ToneIcon name={lines[0].icon} tone={lines[0].tone} size={ICON_SIZE} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, isLast && styles.lastTexts]}>
        {lines.map(line => (
          <Typography key={line.text} variant="label">
            {line.text}
          </Typography>
        ))}
        <Typography variant="caption" color="onSurfaceVariant">
          {[
            authorName,
            formatDateTime(event.editedAt),
            isUnsent && t('history.unsent'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Typography>
      </View>
    </View>
  );
}

/** The server's history of an order, newest first, below any edit that has not been sent. */
export function Timeline({
  entry: { order, record },
}: {
  entry: WorkOrderEntry;
}): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const {
    data: events = [],
    isError,
    isLoading,
    isPaused,
    refetch,
  } = useWorkOrderEvents(order);
  const hasUnsentEdit =
    record.pendingEdit !== null || record.sentMutation !== null;
  const serverCopy = record.base.version > 0 ? record.base : null;
  return (
    <RowGroup title={t('history.title')}>
      <View>
        {hasUnsentEdit && (
          <TimelineItem
            isUnsent
            event={buildWorkOrderEvent(serverCopy, order, order.updatedAt)}
            isLast={events.length === 0}
          />
        )}
        {events.map((event, index) => (
          <TimelineItem
            key={event.version}
            event={event}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {isLoading && <SkeletonBlock height={sizes.row} />}
      {isPaused && events.length === 0 && (
        <Banner tone="neutral" icon="wifi" title={t('history.offline')} />
      )}
      {isError && !isPaused && (
        <Banner
          tone="warning"
          icon="triangle-exclamation"
          title={t('history.failed')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
    </RowGroup>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    item: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.sm,
    },
    rail: { alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.outline },
    texts: { flex: 1, paddingBottom: spacing.lg },
    lastTexts: { paddingBottom: spacing.sm },
  }),
);
