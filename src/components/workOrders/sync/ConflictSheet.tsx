import { diffFields, type WorkOrder } from '@kerbline/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHeldValue } from '../../../hooks/useHeldValue';
import { useLayout } from '../../../hooks/useLayout';
import { useUserServices } from '../../../hooks/useServices';
import { useMemberName } from '../../../hooks/useWorkOrders';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { createStyleHook, radii, spacing } from '../../../theme';
import { Button, Icon, Sheet, Typography, type IconName } from '../../common';
import { listFieldGroups, type FieldGroup } from '../fieldGroups';
import { useSaveAction } from '../useSaveAction';
import { FieldValue } from './FieldValue';
import { RemoteChange } from './RemoteChange';

interface ConflictSheetProps {
  /** The order in conflict; undefined closes the sheet. */
  entry: WorkOrderEntry | undefined;
  /** Receives the order's id, which is new if the edit was saved as a new order. */
  onKeep?(workOrderId: string): void;
  onClose(): void;
}

interface Side {
  icon: IconName;
  label: string;
  order: WorkOrder;
}

function listDifferingGroups(mine: WorkOrder, server: WorkOrder): FieldGroup[] {
  const deletion =
    mine.deletedAt === server.deletedAt ? {} : { status: mine.status };
  return listFieldGroups({ ...diffFields(server, mine), ...deletion });
}

function VersionComparison({
  entry: { order, record },
}: {
  entry: WorkOrderEntry;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const mine = {
    ...order,
    deletedAt: record.pendingEdit?.changes.deletedAt ?? null,
  };
  const groups = listDifferingGroups(mine, record.base);
  const sides: Side[] = [
    { icon: 'mobile-screen', label: t('conflict.mine'), order: mine },
    { icon: 'cloud', label: t('conflict.server'), order: record.base },
  ];

  function renderRow(
    key: string,
    renderCell: (side: Side) => ReactNode,
    cellStyle?: StyleProp<ViewStyle>,
  ): ReactElement {
    return (
      <View key={key} style={styles.row}>
        {sides.map(side => (
          <View key={side.icon} style={[styles.cell, cellStyle]}>
            {renderCell(side)}
          </View>
        ))}
      </View>
    );
  }

  if (groups.length === 0) {
    return (
      <Typography color="onSurfaceVariant">
        {t('conflict.identical')}
      </Typography>
    );
  }
  return (
    <View>
      {renderRow(
        'header',
        side => (
          <>
            <Icon name={side.icon} size={14} />
            <Typography variant="button">{side.label}</Typography>
          </>
        ),
        styles.headerCell,
      )}
      {groups.map((group, index) =>
        renderRow(
          group,
          side => (
            <>
              <Typography
                variant="caption"
                color="onSurfaceVariant"
                aria-label={`${side.label}: ${t(`fields.${group}`)}`}
              >
                {t(`fields.${group}`)}
              </Typography>
              <FieldValue order={side.order} group={group} />
            </>
          ),
          index === groups.length - 1 && styles.lastCell,
        ),
      )}
    </View>
  );
}

/** Shows the differing fields side by side and asks which version to keep. */
export function ConflictSheet({
  entry: currentEntry,
  onKeep,
  onClose,
}: ConflictSheetProps): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const { formatTimeAgo } = useFormatters();
  const { workOrders } = useUserServices();
  const runAction = useSaveAction();
  const { isNarrow } = useLayout();
  // The last conflict stays rendered, without effect, while the sheet slides out.
  const entry = useHeldValue(currentEntry, currentEntry === undefined);
  const authorName = useMemberName(entry?.record.base.updatedBy ?? null);
  if (!entry) {
    return null;
  }
  const { id, deletedAt, updatedAt } = entry.record.base;
  const isDeleted = deletedAt !== null;
  const author = { name: authorName, timeAgo: formatTimeAgo(updatedAt) };

  function keepMine(): void {
    const keptId = workOrders.keepLocalEdit(id);
    onKeep?.(keptId);
  }

  return (
    <Sheet
      isVisible={currentEntry !== undefined}
      title={isDeleted ? t('conflict.deletedTitle') : t('conflict.title')}
      subtitle={
        isDeleted
          ? t('conflict.deletedSubtitle', author)
          : t('conflict.subtitle', author)
      }
      onClose={onClose}
    >
      <Typography variant="label" numberOfLines={2}>
        {entry.order.title}
      </Typography>
      <RemoteChange record={entry.record} />
      {!isNarrow && <VersionComparison entry={entry} />}
      <Typography variant="caption" color="onSurfaceVariant">
        {isDeleted
          ? t('conflict.deletedExplanation')
          : t('conflict.explanation')}
      </Typography>
      <Button
        label={t('conflict.keepMine')}
        isDisabled={!currentEntry}
        onPress={() => runAction(keepMine)}
      />
      <Button
        variant="secondary"
        label={t('conflict.keepServer')}
        isDisabled={!currentEntry}
        onPress={() => runAction(() => workOrders.discardLocalEdit(id))}
      />
      {/* On a small screen the comparison would push the buttons out of view. */}
      {isNarrow && <VersionComparison entry={entry} />}
    </Sheet>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    cell: {
      flex: 1,
      gap: 2,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
      backgroundColor: colors.surfaceInset,
    },
    headerCell: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingTop: spacing.md,
      borderTopLeftRadius: radii.inset,
      borderTopRightRadius: radii.inset,
    },
    lastCell: {
      borderBottomLeftRadius: radii.inset,
      borderBottomRightRadius: radii.inset,
    },
  }),
);
