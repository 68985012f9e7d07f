import type { WorkOrderPriority, WorkOrderStatus } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SyncState } from '../../services/workOrders/workOrderRecord';
import type { WorkOrderEntry } from '../../services/workOrders/workOrderRepository';
import {
  PRIORITY_COLORS,
  radii,
  spacing,
  useTheme,
  type ColorName,
  type ToneName,
} from '../../theme';
import { Badge, Typography } from '../common';

const STATUS_TONES: Record<WorkOrderStatus, ToneName> = {
  open: 'neutral',
  in_progress: 'info',
  done: 'success',
};

const SYNC_COLORS: Record<SyncState, ColorName> = {
  local: 'outlineStrong',
  synced: 'accent',
  conflict: 'warning',
  refused: 'error',
};

export function PriorityBadge({
  priority,
}: {
  priority: WorkOrderPriority;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  return (
    <Badge
      label={t(`priorities.${priority}`)}
      fill={PRIORITY_COLORS[priority]}
    />
  );
}

function StatusBadge({ status }: { status: WorkOrderStatus }): ReactElement {
  const { t } = useTranslation('workOrders');
  return (
    <Badge
      label={t(`statuses.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'done' ? 'check' : undefined}
    />
  );
}

function SyncDot({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation('workOrders');
  const { colors } = useTheme();
  const needsDecision = syncState === 'conflict' || syncState === 'refused';
  return (
    <View style={styles.sync}>
      <View
        testID="sync-dot"
        style={[
          styles.dot,
          { backgroundColor: colors[SYNC_COLORS[syncState]] },
        ]}
      />
      <Typography
        variant="caption"
        color={needsDecision ? SYNC_COLORS[syncState] : 'onSurfaceVariant'}
      >
        {t(`syncStates.${syncState}`)}
      </Typography>
    </View>
  );
}

/** An order's priority, status and sync state on one wrapping line. */
export function WorkOrderBadges({
  entry,
}: {
  entry: WorkOrderEntry;
}): ReactElement {
  return (
    <View style={styles.badges}>
      <PriorityBadge priority={entry.order.priority} />
      <StatusBadge status={entry.order.status} />
      <SyncDot syncState={entry.syncState} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  sync: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
  dot: { width: 9, height: 9, borderRadius: radii.full },
});
