import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { NetworkLoader } from '../../../hooks/useRoadNetwork';
import { sizes, spacing, useTheme } from '../../../theme';
import { Button, Card, Typography } from '../../common';

interface NetworkStatusCardProps {
  loader: NetworkLoader;
  /** The map omits roads at this zoom. */
  isPartial: boolean;
}

export function NetworkStatusCard({
  loader: { status, retry, loadOlder },
  isPartial,
}: NetworkStatusCardProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const { colors } = useTheme();
  const usageHint = isPartial ? t('network.zoomHint') : t('network.tapHint');
  return (
    <Card style={styles.card}>
      <Typography
        variant="caption"
        color={status === 'failed' ? 'error' : 'onSurfaceVariant'}
        style={styles.hint}
      >
        {status === 'offline' || status === 'failed'
          ? t(`network.${status}Hint`)
          : usageHint}
      </Typography>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.accent}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="text"
          size="small"
          label={t('common:retry')}
          onPress={retry}
        />
      )}
      {status === 'ready' && loadOlder && (
        <Button
          variant="text"
          size="small"
          label={t('network.loadOlder')}
          onPress={loadOlder}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
  },
  hint: { flex: 1, paddingVertical: spacing.sm },
});
