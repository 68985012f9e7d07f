import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserServices } from '../../hooks/useServices';
import { Dialog, Row } from '../common';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'account' });
  const { context, uploadQueue, workOrders } = useUserServices();
  const imageCount = useStore(
    uploadQueue.store,
    state => state.unsentImageCount,
  );
  const orderCount = useStore(workOrders.store, state => state.unsentCount);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const items = [
    imageCount > 0 && t('images', { count: imageCount }),
    orderCount > 0 && t('workOrders', { count: orderCount }),
  ]
    .filter(Boolean)
    .join(', ');
  const hasUnsentData = items !== '';

  return (
    <>
      <Row
        isDestructive
        icon="right-from-bracket"
        label={t('signOut')}
        accessory={null}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon={hasUnsentData ? 'cloud-arrow-up' : 'right-from-bracket'}
        tone={hasUnsentData ? 'warning' : 'neutral'}
        title={hasUnsentData ? t('unsentTitle') : t('signOutTitle')}
        message={
          hasUnsentData ? t('unsentMessage', { items }) : t('signOutMessage')
        }
        actions={[
          {
            label: t('signOut'),
            variant: 'danger',
            onPress: context.session.signOut,
          },
        ]}
        cancelLabel={t('staySignedIn')}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
