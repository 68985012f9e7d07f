import { useTranslation } from 'react-i18next';
import { showToast } from '../common';

/** Returns a function that runs a work order action and shows an error toast when it throws. */
export function useSaveAction(): (action: () => void) => void {
  const { t } = useTranslation('workOrders');
  return action => {
    try {
      action();
    } catch (error) {
      console.warn(`Work order action failed: ${String(error)}`);
      showToast('error', t('saveFailed'));
    }
  };
}
