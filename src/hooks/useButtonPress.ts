import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkOrderEditorParams } from '../types/workOrderRoutes';
import { useUserServices } from './useServices';

/** While `isEnabled`, passes the parameters of a new order's editor to `openEditor` at each press of the Bluetooth button. */
export function useButtonPress(
  isEnabled: boolean,
  openEditor: (params: WorkOrderEditorParams) => void,
): void {
  const { t } = useTranslation('handsFree');
  const { button, context } = useUserServices();
  const handlePress = useEffectEvent(() => {
    context.alerts.playAlert('confirm');
    openEditor({
      isHandsFree: true,
      prefill: { title: t('mark.title'), needsPlacement: true },
    });
  });
  useEffect(
    () => (isEnabled ? button.addPressHandler(() => handlePress()) : undefined),
    [button, isEnabled],
  );
}
