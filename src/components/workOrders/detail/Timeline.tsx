import { buildWorkOrderEvent } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkOrderEvents } from '../../../hooks/useWorkOrders';
import { hasSynced } from '../../../services/workOrders/workOrderRecord';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { sizes } from '../../../theme';
import { Banner, RowGroup, SkeletonBlock } from '../../common';
import { TimelineItem } from './TimelineItem';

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
  const serverCopy = hasSynced(record) ? record.base : null;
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
