import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useLayout } from '../../../hooks/useLayout';
import { useUserServices } from '../../../hooks/useServices';
import { sizes, spacing, type ToneName } from '../../../theme';
import {
  Card,
  SkeletonBlock,
  StateMessage,
  type ButtonProps,
  type IconName,
} from '../../common';

const SKELETON_TITLE_WIDTHS = ['70%', '85%', '55%', '75%'] as const;

/** Why there is no order to show. */
export interface Placeholder {
  icon: IconName;
  tone: ToneName;
  title: string;
  message?: string;
  action?: ButtonProps;
  isLoading?: boolean;
}

export function usePlaceholder(
  hasOrders: boolean,
  onShowAll: () => void,
): Placeholder {
  const { t } = useTranslation(['workOrders', 'common']);
  const { workOrders } = useUserServices();
  const isLoaded = useStore(workOrders.store, state => state.isLoaded);
  const hasSynced = useStore(
    workOrders.syncStatus,
    status => status.lastSyncedAt !== null,
  );
  const hasFailed = useStore(
    workOrders.syncStatus,
    status => status.phase === 'failed',
  );
  const isOffline = useIsOffline();
  const loading: Placeholder = {
    icon: 'rotate',
    tone: 'neutral',
    title: t('common:loading'),
    isLoading: true,
  };

  if (!isLoaded) {
    return loading;
  }
  if (hasOrders) {
    return {
      icon: 'magnifying-glass',
      tone: 'neutral',
      title: t('list.noMatch.title'),
      message: t('list.noMatch.message'),
      action: { label: t('list.noMatch.action'), onPress: onShowAll },
    };
  }
  if (hasSynced) {
    return { icon: 'clipboard-list', tone: 'success', title: t('list.empty') };
  }
  if (isOffline) {
    return {
      icon: 'wifi',
      tone: 'neutral',
      title: t('list.offline.title'),
      message: t('list.offline.message'),
    };
  }
  if (hasFailed) {
    return {
      icon: 'triangle-exclamation',
      tone: 'warning',
      title: t('list.failed.title'),
      message: t('list.failed.message'),
      action: { label: t('common:retry'), onPress: workOrders.syncNow },
    };
  }
  return loading;
}

export function ListPlaceholder({
  isLoading,
  ...messageProps
}: Placeholder): ReactElement {
  const { isLandscape, isNarrow } = useLayout();
  if (!isLoading) {
    return (
      <StateMessage
        {...messageProps}
        style={[
          styles.message,
          !isLandscape && !isNarrow && styles.tallScreenMessage,
        ]}
      />
    );
  }
  return (
    <View
      accessible
      aria-busy
      aria-label={messageProps.title}
      style={styles.skeleton}
    >
      {SKELETON_TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.skeletonRow}>
          <SkeletonBlock width={sizes.target} height={sizes.target} />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width={width} height={16} />
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="55%" height={24} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center', maxWidth: '100%' },
  tallScreenMessage: { maxWidth: 320, paddingTop: 96 },
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  skeletonRow: { flexDirection: 'row', gap: spacing.md },
  skeletonLines: { flex: 1, gap: 10 },
});
