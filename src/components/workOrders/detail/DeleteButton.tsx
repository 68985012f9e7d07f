import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../../hooks/useServices';
import { isNeverSent } from '../../../services/workOrders/workOrderActions';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { Button, Dialog, showToast } from '../../common';
import { useSaveAction } from '../useSaveAction';

/** Deletes the order after a confirmation and leaves its screen. */
export function DeleteButton({
  entry,
}: {
  entry: WorkOrderEntry;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { workOrders } = useUserServices();
  const runAction = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteOrder(): void {
    setIsConfirming(false);
    workOrders.deleteWorkOrder(entry.order.id);
    showToast('success', t('detail.deleted'));
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="dangerText"
        size="small"
        icon="trash"
        label={t('detail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="trash"
        tone="error"
        title={t('detail.deleteDialog.title')}
        message={
          isNeverSent(entry.record)
            ? t('detail.deleteDialog.local')
            : t('detail.deleteDialog.shared')
        }
        actions={[
          {
            label: t('detail.deleteDialog.confirm'),
            variant: 'danger',
            onPress: () => runAction(deleteOrder),
          },
        ]}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
