import { type WorkOrderEvent } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserServices } from '../../../hooks/useServices';
import { useMemberName } from '../../../hooks/useWorkOrders';
import { createStyleHook, spacing } from '../../../theme';
import { ToneIcon, Typography } from '../../common';
import { describeEvent } from './describeEvent';

const ICON_SIZE = 32;

interface TimelineItemProps {
  event: WorkOrderEvent;
  isUnsent?: boolean;
  isLast: boolean;
}

export function TimelineItem({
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
