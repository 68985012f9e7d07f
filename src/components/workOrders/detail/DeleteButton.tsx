import type { WorkOrderActor } from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../../hooks/useServices';
import { isNeverSent } from '../../../services/workOrders/workOrderRecord';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { Button, Dialog, showToast } from '../../common';
import { useSaveAction } from '../useSaveAction';

/** `unconfirmed`: the server may have the order, in which case it refuses the deletion. */
function getDeletionKind(
  { record }: WorkOrderEntry,
  { role }: WorkOrderActor,
): 'local' | 'shared' | 'unconfirmed' {
  if (isNeverSent(record)) {
    return 'local';
  }
  return role === 'admin' ? 'shared' : 'unconfirmed';
}

/** Deletes the order after a confirmation and leaves its screen. */
export function DeleteButton({
  entry,
}: {
  entry: WorkOrderEntry;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { context, workOrders } = useUserServices();
  const runAction = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const kind = getDeletionKind(entry, context.profile);

  function deleteOrder(): void {
    setIsConfirming(false);
    workOrders.deleteWorkOrder(entry.order.id);
    showToast(
      'success',
      kind === 'unconfirmed' ? t('detail.removed') : t('detail.deleted'),
    );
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
        message={t(`detail.deleteDialog.${kind}`)}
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
