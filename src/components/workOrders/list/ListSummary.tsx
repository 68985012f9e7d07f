import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useUserServices } from '../../../hooks/useServices';
import {
  SORT_ORDERS,
  type SortOrder,
} from '../../../services/workOrders/workOrderQuery';
import { sizes, spacing } from '../../../theme';
import {
  Icon,
  OptionSheet,
  Touchable,
  Typography,
  type IconName,
} from '../../common';

const TIME_REFRESH_INTERVAL_MS = 30_000;

const SORT_ICONS: Record<SortOrder, IconName> = {
  distance: 'location-arrow',
  priority: 'flag',
  date: 'calendar-day',
};

function SyncStatusButton(): ReactElement {
  const { t } = useTranslation('workOrders');
  const { formatTimeAgo } = useFormatters();
  const { syncStatus, syncNow } = useUserServices().workOrders;
  const { phase, lastSyncedAt } = useStore(syncStatus);
  const hasFailed = !useIsOffline() && phase === 'failed';
  useCurrentTime(TIME_REFRESH_INTERVAL_MS);

  function getStatusText(): string {
    if (phase === 'syncing') {
      return t('sync.syncing');
    }
    if (hasFailed) {
      return t('sync.failed');
    }
    return lastSyncedAt === null
      ? t('sync.never')
      : t('sync.synced', { timeAgo: formatTimeAgo(lastSyncedAt) });
  }

  return (
    <Touchable
      accessibilityHint={t('sync.hint')}
      onPress={syncNow}
      style={styles.control}
    >
      <Typography
        variant="caption"
        color={hasFailed ? 'warning' : 'onSurfaceVariant'}
        style={styles.text}
      >
        {getStatusText()}
      </Typography>
    </Touchable>
  );
}

interface ListSummaryProps {
  orderCount: number;
  hasPosition: boolean;
  onPositionNeeded(): void;
}

/** The line above the list: the count and sort order, and the time of the last sync. */
export function ListSummary({
  orderCount,
  hasPosition,
  onPositionNeeded,
}: ListSummaryProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { view } = useUserServices().workOrders;
  const sortOrder = useStore(view, state => state.sortOrder);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lacksPosition = (order: SortOrder): boolean =>
    order === 'distance' && !hasPosition;
  const sortSummary = t(
    `sort.summaries.${lacksPosition(sortOrder) ? 'date' : sortOrder}`,
  );

  function changeSortOrder(newSortOrder: SortOrder): void {
    view.setState({ sortOrder: newSortOrder });
    if (lacksPosition(newSortOrder)) {
      onPositionNeeded();
    }
  }

  return (
    <View style={styles.summary}>
      <Touchable
        accessibilityHint={t('sort.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.control}
      >
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          style={styles.text}
        >
          {`${t('orderCount', { count: orderCount })} · ${sortSummary}`}
        </Typography>
        <Icon name="chevron-down" size={10} color="onSurfaceVariant" />
      </Touchable>
      <SyncStatusButton />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('sort.title')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`sort.options.${value}`),
          icon: SORT_ICONS[value],
          description: lacksPosition(value) ? t('sort.noPosition') : undefined,
        }))}
        value={sortOrder}
        onChange={changeSortOrder}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    maxWidth: '100%',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
