import type { LatLng } from '@kerbline/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHeldValue } from '../../../hooks/useHeldValue';
import { sortEntries } from '../../../services/workOrders/workOrderQuery';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { Button, Sheet } from '../../common';
import { WorkOrderRow } from '../WorkOrderRow';

/** Imported data can put hundreds of orders on one placeholder position. */
const PAGE_SIZE = 20;

interface OrdersAtPointSheetProps {
  /** Null closes the sheet. */
  entries: WorkOrderEntry[] | null;
  origin: LatLng | null;
  onOpen(workOrderId: string): void;
  onClose(): void;
}

export function OrdersAtPointSheet({
  entries,
  origin,
  onOpen,
  onClose,
}: OrdersAtPointSheetProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const shownEntries = useHeldValue(entries, entries === null);
  const rows = useMemo(
    () => sortEntries(shownEntries ?? [], 'priority', null),
    [shownEntries],
  );

  function closeSheet(): void {
    setRowCount(PAGE_SIZE);
    onClose();
  }

  function openOrder(workOrderId: string): void {
    closeSheet();
    onOpen(workOrderId);
  }

  return (
    <Sheet
      isVisible={entries !== null}
      title={t('map.atThisPoint', {
        orders: t('orderCount', { count: rows.length }),
      })}
      onClose={closeSheet}
    >
      {rows.slice(0, rowCount).map(entry => (
        <WorkOrderRow
          key={entry.order.id}
          entry={entry}
          origin={origin}
          onPress={openOrder}
        />
      ))}
      {rows.length > rowCount && (
        <Button
          variant="secondary"
          label={t('map.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
