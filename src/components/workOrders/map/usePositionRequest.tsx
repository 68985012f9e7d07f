import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserPosition } from '../../../hooks/useUserPosition';
import { Dialog, showToast } from '../../common';

export interface PositionRequest {
  /** For an action that needs a position while there is none: asks for access, or says what is missing. */
  requestPosition(): Promise<void>;
  /** Render it once on the screen. */
  accessDialog: ReactElement;
}

export function usePositionRequest({
  requestAccess,
  openSettings,
}: UserPosition): PositionRequest {
  const { t } = useTranslation(['workOrders', 'common']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleOpenSettings(): void {
    setIsDialogVisible(false);
    void openSettings();
  }

  return {
    async requestPosition() {
      if (await requestAccess()) {
        showToast('info', t('location.waiting'));
      } else {
        setIsDialogVisible(true);
      }
    },
    accessDialog: (
      <Dialog
        isVisible={isDialogVisible}
        icon="location-crosshairs"
        title={t('location.denied.title')}
        message={t('location.denied.message')}
        actions={[
          { label: t('common:openSettings'), onPress: handleOpenSettings },
        ]}
        onCancel={() => setIsDialogVisible(false)}
      />
    ),
  };
}
