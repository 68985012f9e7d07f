import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/storage/storage';
import { createPersistedStore } from '../../store/persistedStore';
import type { ReportStorageProblem } from '../../store/storageProblemStore';
import {
  EMPTY_FILTER,
  SORT_ORDERS,
  workOrderFilterSchema,
} from './workOrderQuery';

const workOrderViewSchema = z.object({
  mode: z.enum(['list', 'map']),
  filter: workOrderFilterSchema,
  sortOrder: z.enum(SORT_ORDERS),
});
export type WorkOrderView = z.infer<typeof workOrderViewSchema>;

/** How the Work Orders tab presents the orders. It belongs to the device and not to a user. */
export function createWorkOrderViewStore(
  deviceStorage: KeyValueStorage,
  reportProblem: ReportStorageProblem,
): StoreApi<WorkOrderView> {
  return createPersistedStore<WorkOrderView>({
    storage: deviceStorage,
    key: 'workOrderView',
    schema: workOrderViewSchema,
    defaultState: { mode: 'list', filter: EMPTY_FILTER, sortOrder: 'distance' },
    reportProblem,
  });
}
