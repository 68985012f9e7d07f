import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  isListed,
  type WorkOrderEntry,
} from '../services/workOrders/workOrderRepository';
import { useUserServices } from './useServices';

/** The orders that were marked while driving and have not been reviewed, oldest first. */
export function useMarkedEntries(): WorkOrderEntry[] {
  const { damageMarks, workOrders } = useUserServices();
  const { workOrderIds } = useStore(damageMarks.review);
  return useStore(
    workOrders.store,
    useShallow(() =>
      workOrderIds
        .flatMap(id => workOrders.getEntry(id) ?? [])
        .filter(isListed),
    ),
  );
}
