import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../../hooks/useServices';
import {
  shareTable,
  type ExportFormat,
} from '../../../services/export/shareTable';
import { buildWorkOrderTable } from '../../../services/export/workOrderTable';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { ExportButton } from './ExportButton';

export function ExportOrdersButton({
  entries,
}: {
  entries: readonly WorkOrderEntry[];
}): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const { context, roads } = useUserServices();

  function exportOrders(format: ExportFormat): Promise<void> {
    const orders = entries.map(entry => entry.order);
    return shareTable(context, buildWorkOrderTable(orders, roads), {
      title: t('common:tabs.WorkOrders'),
      datedAt: context.platform.clock.now(),
      format,
    });
  }

  return (
    <ExportButton
      title={t('export.ordersTitle')}
      subtitle={t('export.orderCount', { count: entries.length })}
      isDisabled={entries.length === 0}
      onExport={exportOrders}
    />
  );
}
