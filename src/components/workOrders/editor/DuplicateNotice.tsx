import type { WorkOrder } from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { Banner, Dialog } from '../../common';

interface DuplicateNoticeProps {
  order: WorkOrder;
  distanceM: number;
  /** Shows the question as a dialog too, because the banner may be scrolled out of view at Save. */
  isConfirming: boolean;
  onSave(): void;
  onClose(): void;
}

/** Points out a nearby order of the same category. */
export function DuplicateNotice({
  order,
  distanceM,
  isConfirming,
  onSave,
  onClose,
}: DuplicateNoticeProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const title = t('editor.duplicate.title');
  const message = t('editor.duplicate.message', {
    title: order.title,
    distance: formatDistance(distanceM),
  });

  function openOrder(): void {
    onClose();
    navigation.navigate('WorkOrderDetail', { workOrderId: order.id });
  }

  function saveAnyway(): void {
    onClose();
    onSave();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="clone"
        title={title}
        message={message}
        action={{ label: t('editor.duplicate.view'), onPress: openOrder }}
      />
      <Dialog
        isVisible={isConfirming}
        icon="clone"
        title={title}
        message={message}
        actions={[
          { label: t('editor.duplicate.saveAnyway'), onPress: saveAnyway },
          {
            label: t('editor.duplicate.viewOrder'),
            variant: 'secondary',
            onPress: openOrder,
          },
        ]}
        onCancel={onClose}
      />
    </>
  );
}
