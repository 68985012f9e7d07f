import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { NetworkInspection } from '../../../services/results/networkInspections';
import { spacing } from '../../../theme';
import { Card, Icon, Typography } from '../../common';
import { GradeBadge } from '../GradeBadge';
import { useResultLabels } from '../useResultLabels';

export function NetworkInspectionCard({
  inspection,
}: {
  inspection: NetworkInspection;
}): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { formatDateTime, formatDistance } = useFormatters();
  const { formatGrade } = useResultLabels();
  const details = `${formatDateTime(inspection.startedAt)} · ${formatDistance(inspection.distanceM)}`;
  const name = inspection.name ?? t('inspection');
  return (
    <Card
      accessibilityLabel={[
        t('network.open', { name }),
        details,
        formatGrade(inspection.meanGrade),
      ].join(', ')}
      onPress={() =>
        navigation.navigate('Inspection', { inspectionId: inspection.id })
      }
      style={styles.card}
    >
      <View style={styles.body}>
        <View style={styles.texts}>
          <Typography variant="label" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {details}
          </Typography>
        </View>
        <GradeBadge grade={inspection.meanGrade} />
      </View>
      <Icon name="chevron-right" size={13} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
