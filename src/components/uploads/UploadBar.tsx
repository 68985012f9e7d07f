import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import type { UploadGateStatus } from '../../services/upload/uploadGate';
import { radii, spacing } from '../../theme';
import { Card, Icon, ProgressBar, Typography, type IconName } from '../common';
import { MeteredWifiQuestion } from './MeteredWifiQuestion';
import { useStatusAnnouncements } from './useStatusAnnouncements';

const ICONS: Record<UploadGateStatus, IconName> = {
  open: 'cloud-arrow-up',
  signInRequired: 'lock',
  background: 'circle-pause',
  waitingForWifi: 'wifi',
  offline: 'signal',
  meteredWifi: 'tower-cell',
  meteredWifiDeclined: 'wifi',
};

/** The header's upload progress, or what the upload is waiting for. Absent while the queue is empty. */
export function UploadBar(): ReactElement | null {
  const { t } = useTranslation('uploads');
  const { formatDuration, formatNumber, formatPercent } = useFormatters();
  const { uploadGate, uploadQueue } = useUserServices();
  const { status } = useStore(uploadGate.store);
  const { sentCount, totalCount, remainingMs, isStalled } = useStore(
    uploadQueue.store,
  );
  const isOpen = status === 'open';
  const isRetrying = isOpen && isStalled;
  const statusText = isRetrying ? t('retrying') : t(`gate.${status}`);
  useAnnouncement(totalCount > 0 ? statusText : null);
  useStatusAnnouncements();
  if (totalCount === 0) {
    return null;
  }

  const fraction = sentCount / totalCount;
  const color = isOpen && !isRetrying ? 'accent' : 'warning';
  const count = totalCount - sentCount;

  function getDetail(): string | null {
    if (!isOpen) {
      return t('images', { count });
    }
    if (count === 0) {
      return t('confirming');
    }
    return remainingMs === null || isRetrying
      ? null
      : t('timeLeft', { duration: formatDuration(remainingMs) });
  }

  return (
    <Card style={styles.bar}>
      <View accessible style={styles.line}>
        <Icon name={ICONS[status]} size={15} color={color} />
        <View style={styles.texts}>
          <Typography variant="label" style={styles.title}>
            {isOpen
              ? t('progress', {
                  count: totalCount,
                  sent: formatNumber(sentCount),
                  total: formatNumber(totalCount),
                  percent: formatPercent(fraction),
                })
              : statusText}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {getDetail()}
          </Typography>
        </View>
      </View>
      {isOpen && (
        <ProgressBar
          label={t('progressLabel')}
          fraction={fraction}
          color={color}
        />
      )}
      {isRetrying && (
        <Typography variant="caption" color="warning">
          {statusText}
        </Typography>
      )}
      {(status === 'meteredWifi' || status === 'meteredWifiDeclined') && (
        <MeteredWifiQuestion isDeclined={status === 'meteredWifiDeclined'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.inset,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, fontSize: 14 },
});
