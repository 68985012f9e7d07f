import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserServices } from '../../../hooks/useServices';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { spacing } from '../../../theme';
import { Banner, Button, Card, Dialog } from '../../common';
import { ButtonRow } from '../ButtonRow';
import { useSaveAction } from '../useSaveAction';
import { getRefusalCause } from './refusalCause';

interface RefusalNoticeProps {
  entry: WorkOrderEntry;
  /** Receives the order's id, which is new if the edit was saved as a new order. */
  onKeep(workOrderId: string): void;
}

export function RefusalNotice({
  entry: { order, record },
  onKeep,
}: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const { workOrders } = useUserServices();
  const runAction = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const cause = getRefusalCause(record);

  function discardEdit(): void {
    setIsConfirming(false);
    runAction(() => workOrders.discardLocalEdit(order.id));
  }

  if (cause === 'deletion') {
    return (
      <Card style={styles.card}>
        <Banner
          tone="warning"
          icon="trash"
          title={t('refusal.deletionTitle')}
          message={t('refusal.reasons.deletion')}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('refusal.keepOrder')}
          onPress={discardEdit}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Banner
        tone="error"
        icon="ban"
        title={t('refusal.title')}
        message={`${t(`refusal.reasons.${cause}`)} ${t('refusal.kept')}`}
      />
      <ButtonRow
        buttons={[
          {
            label:
              cause === 'notFound' ? t('refusal.saveAsNew') : t('common:retry'),
            variant: 'secondary',
            size: 'small',
            onPress: () =>
              runAction(() => onKeep(workOrders.keepLocalEdit(order.id))),
          },
          {
            label: t('refusal.discard'),
            variant: 'dangerText',
            size: 'small',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <Dialog
        isVisible={isConfirming}
        icon="trash"
        tone="error"
        title={t('refusal.discardDialog.title')}
        message={t('refusal.discardDialog.message')}
        actions={[
          {
            label: t('refusal.discardDialog.confirm'),
            variant: 'danger',
            onPress: discardEdit,
          },
        ]}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
