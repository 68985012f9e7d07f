import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useDisplayedStatus } from '../../hooks/useInspections';
import { useLayout } from '../../hooks/useLayout';
import type { LocalInspection } from '../../services/inspections/localInspection';
import { sizes, spacing } from '../../theme';
import { Card, Icon, Touchable, Typography } from '../common';
import { InspectionNotes } from './InspectionNotes';
import { InspectionProgress } from './InspectionProgress';
import { InspectionStatusBadge } from './InspectionStatusBadge';
import { TrackThumbnail } from './TrackThumbnail';
import { useInspectionActions } from './useInspectionActions';

interface InspectionRowProps {
  inspection: LocalInspection;
  onOpenMenu(inspectionId: string): void;
}

export const InspectionRow = memo(
  ({ inspection, onOpenMenu }: InspectionRowProps): ReactElement => {
    const { t } = useTranslation('uploads');
    const { formatDateTime, formatDistance } = useFormatters();
    const { isNarrow } = useLayout();
    const { open } = useInspectionActions();
    const status = t(`statuses.${useDisplayedStatus(inspection)}`);
    const name = inspection.name ?? t('unnamed');
    const date = formatDateTime(inspection.startedAt);
    const extent = [
      formatDistance(inspection.distanceM),
      t('images', { count: inspection.imageCount }),
    ];
    return (
      <Card style={styles.card}>
        <Touchable
          aria-label={[name, date, ...extent, status].join(', ')}
          onPress={() => open(inspection)}
          style={styles.summary}
        >
          <TrackThumbnail inspection={inspection} size={isNarrow ? 60 : 74} />
          <View style={styles.texts}>
            <Typography
              variant="label"
              numberOfLines={2}
              style={styles.besideMenu}
            >
              {name}
            </Typography>
            <Typography
              variant="caption"
              color="onSurfaceVariant"
              style={styles.besideMenu}
            >
              {extent.join(' · ')}
            </Typography>
            <View style={styles.statusLine}>
              <InspectionStatusBadge inspection={inspection} />
              <Typography variant="caption" color="onSurfaceVariant">
                {date}
              </Typography>
            </View>
          </View>
        </Touchable>
        <Touchable
          aria-label={t('menu.label', { name })}
          onPress={() => onOpenMenu(inspection.id)}
          style={styles.menuButton}
        >
          <Icon name="ellipsis-vertical" color="onSurfaceVariant" />
        </Touchable>
        <InspectionProgress inspection={inspection} />
        <InspectionNotes inspection={inspection} />
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: 10 },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  besideMenu: { marginRight: spacing.xl },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 6,
  },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
