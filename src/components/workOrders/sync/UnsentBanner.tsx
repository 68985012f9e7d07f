import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useUserServices } from '../../../hooks/useServices';
import { hasSendableEdit } from '../../../services/workOrders/workOrderRecord';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { Banner } from '../../common';

type WaitReason = 'offline' | 'failed' | 'waitingForWifi' | 'attachments';

interface UnsentBannerProps {
  title: string;
  /** Orders whose sync state is `local`. */
  entries: WorkOrderEntry[];
}

/** Says why changes are waiting. Renders nothing while they are being sent. */
export function UnsentBanner({
  title,
  entries,
}: UnsentBannerProps): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const { workOrders, uploadGate } = useUserServices();
  const phase = useStore(workOrders.syncStatus, status => status.phase);
  const gateStatus = useStore(uploadGate.store, gate => gate.status);
  const isOffline = useIsOffline();

  function getWaitReason(): WaitReason | null {
    if (isOffline) {
      return 'offline';
    }
    if (!entries.some(entry => hasSendableEdit(entry.record))) {
      return gateStatus === 'open' ? null : 'attachments';
    }
    if (phase === 'failed') {
      return 'failed';
    }
    return gateStatus === 'waitingForWifi' ? 'waitingForWifi' : null;
  }

  const reason = entries.length > 0 ? getWaitReason() : null;
  if (reason === null) {
    return null;
  }
  const canSendNow = reason === 'failed' || reason === 'waitingForWifi';
  return (
    <Banner
      tone={reason === 'failed' ? 'warning' : 'neutral'}
      icon={reason === 'failed' ? 'triangle-exclamation' : 'cloud-arrow-up'}
      title={title}
      message={t(`sync.reasons.${reason}`)}
      action={
        canSendNow
          ? {
              label: t('sync.sendNow'),
              isDisabled: phase === 'syncing',
              onPress: workOrders.syncNow,
            }
          : undefined
      }
    />
  );
}
