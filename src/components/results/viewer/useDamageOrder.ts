import type { DamageRating, WorkOrder } from '@kerbline/contract';
import { useWorkOrderEntries } from '../../../hooks/useWorkOrders';
import { buildOrderDefectId } from '../../../services/results/damage';

/** The work order that was created from any image of the defect that `rating` shows. */
export function useDamageOrder(
  inspectionId: string,
  rating: DamageRating | undefined,
): WorkOrder | undefined {
  const entries = useWorkOrderEntries();
  if (!rating) {
    return undefined;
  }
  const defectId = buildOrderDefectId(inspectionId, rating);
  return entries.find(({ order }) => order.defectId === defectId)?.order;
}
