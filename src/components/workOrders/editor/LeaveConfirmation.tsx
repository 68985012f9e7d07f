import type { WorkOrderChanges } from '@kerbline/contract';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { Dialog } from '../../common';

interface LeaveConfirmationProps {
  draft: Omit<DraftForm<WorkOrderChanges>, 'form'>;
}

/** Asks before the back button or gesture discards a form's changes. */
export function LeaveConfirmation({
  draft,
}: LeaveConfirmationProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(draft.hasChanges, ({ data }) => {
    if (draft.isDraftClosed()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    draft.closeDraft();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      icon="pen"
      title={t('draft.leave.title')}
      message={t('draft.leave.message')}
      actions={[
        {
          label: t('draft.leave.discard'),
          variant: 'danger',
          onPress: discardChanges,
        },
      ]}
      cancelLabel={t('draft.leave.stay')}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
