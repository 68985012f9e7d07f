import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoadStatus } from '../../hooks/useResults';
import { Badge, SkeletonBlock, StateMessage } from '../common';

interface LoadStatusMessageProps {
  status: Exclude<LoadStatus, 'ready'>;
  subject: 'inspection' | 'network';
  onRetry(): void;
}

/** Fills the area of a map that has nothing to show yet. */
export function LoadStatusMessage({
  status,
  subject,
  onRetry,
}: LoadStatusMessageProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  switch (status) {
    case 'loading':
      return (
        <View
          accessible
          aria-busy
          aria-label={t('common:loading')}
          style={styles.skeleton}
        >
          <SkeletonBlock
            height="100%"
            radius={0}
            style={StyleSheet.absoluteFill}
          />
          <Badge icon="map" label={t('common:loading')} />
        </View>
      );
    case 'offline':
      return (
        <StateMessage
          icon="wifi"
          tone="neutral"
          title={t('load.offline')}
          message={t(`load.${subject}Offline`)}
        />
      );
    case 'failed':
      return (
        <StateMessage
          icon="triangle-exclamation"
          tone="error"
          title={t(`load.${subject}Failed`)}
          message={t('load.failedMessage')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      );
  }
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
