import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import {
  getFreeableBytes,
  getUsedBytes,
} from '../../services/inspections/inspections';
import { Dialog, Row, showToast } from '../common';

export function StorageRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'uploads' });
  const { formatBytes } = useFormatters();
  const { inspections, workOrders } = useUserServices();
  const inspectionBytes = useStore(inspections.store, getUsedBytes);
  const { data: attachmentBytes = 0 } = useQuery({
    queryKey: ['attachmentBytes'],
    queryFn: workOrders.sumAttachmentBytes,
    networkMode: 'always',
  });
  const freeableBytes = useStore(inspections.store, getFreeableBytes);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => inspections.deleteConfirmedCopies(),
    onSuccess: () => showToast('success', t('freed')),
    onError: () => showToast('error', t('freeFailed')),
    onSettled: () => setIsDialogVisible(false),
  });
  const size = formatBytes(freeableBytes);
  const canFreeSpace = freeableBytes > 0;

  return (
    <>
      <Row
        icon="hard-drive"
        label={t('storageUsed')}
        value={formatBytes(inspectionBytes + attachmentBytes)}
        description={canFreeSpace ? t('freeable', { size }) : undefined}
        onPress={canFreeSpace ? () => setIsDialogVisible(true) : undefined}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="broom"
        tone="success"
        title={t('freeTitle', { size })}
        message={t('freeMessage')}
        actions={[
          {
            label: t('free'),
            isLoading: deletion.isPending,
            onPress: () => deletion.mutate(),
          },
        ]}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
