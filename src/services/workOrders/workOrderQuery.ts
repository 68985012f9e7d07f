import {
  computeDistanceM,
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  WORK_ORDER_STATUSES,
  type LatLng,
  type WorkOrder,
  type WorkOrderCategory,
  type WorkOrderPriority,
} from '@kerbline/contract';
import { z } from 'zod';
import type { WorkOrderEntry } from './workOrderRepository';

const DUPLICATE_RADIUS_M = 25;

/** The groups combine with AND. An empty list accepts every value. */
export const workOrderFilterSchema = z.object({
  categories: z.array(z.enum(WORK_ORDER_CATEGORIES)),
  priorities: z.array(z.enum(WORK_ORDER_PRIORITIES)),
  statuses: z.array(z.enum(WORK_ORDER_STATUSES)),
  /** Only orders created by or assigned to the user. */
  isMineOnly: z.boolean(),
});
export type WorkOrderFilter = z.infer<typeof workOrderFilterSchema>;

export const EMPTY_FILTER: WorkOrderFilter = {
  categories: [],
  priorities: [],
  statuses: [],
  isMineOnly: false,
};

export const SORT_ORDERS = ['distance', 'priority', 'date'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export function getPriorityRank(priority: WorkOrderPriority): number {
  return WORK_ORDER_PRIORITIES.indexOf(priority);
}

export function countActiveFilters({
  categories,
  priorities,
  statuses,
  isMineOnly,
}: WorkOrderFilter): number {
  return (
    categories.length + priorities.length + statuses.length + Number(isMineOnly)
  );
}

export function filterEntries(
  entries: readonly WorkOrderEntry[],
  { categories, priorities, statuses, isMineOnly }: WorkOrderFilter,
  userId: string,
): WorkOrderEntry[] {
  return entries.filter(
    ({ order }) =>
      (categories.length === 0 || categories.includes(order.category)) &&
      (priorities.length === 0 || priorities.includes(order.priority)) &&
      (statuses.length === 0 || statuses.includes(order.status)) &&
      (!isMineOnly ||
        order.createdBy === userId ||
        order.assigneeId === userId),
  );
}

/** Lower keys sort first. */
function createSortKey(
  sortOrder: SortOrder,
  origin: LatLng | null,
): (order: WorkOrder) => number {
  if (sortOrder === 'priority') {
    return order => -getPriorityRank(order.priority);
  }
  if (sortOrder === 'distance' && origin) {
    return order =>
      order.needsPlacement ? -1 : computeDistanceM(origin, order);
  }
  return order => -order.createdAt;
}

function sortByKey(
  entries: readonly WorkOrderEntry[],
  getSortKey: (order: WorkOrder) => number,
): WorkOrderEntry[] {
  // The comparator runs n log n times, so it reads flat arrays: reading the orders misses the CPU cache.
  const keys = entries.map(({ order }) => getSortKey(order));
  const creationTimes = entries.map(({ order }) => order.createdAt);
  return entries
    .map((_, index) => index)
    .sort(
      (firstIndex, secondIndex) =>
        keys[firstIndex] - keys[secondIndex] ||
        creationTimes[secondIndex] - creationTimes[firstIndex] ||
        (entries[firstIndex].order.id < entries[secondIndex].order.id ? -1 : 1),
    )
    .map(index => entries[index]);
}

/**
 * Done orders follow the others, except by date. Ties, and distance without `origin`, are newest
 * first. By distance, orders that need placement come first.
 */
export function sortEntries(
  entries: readonly WorkOrderEntry[],
  sortOrder: SortOrder,
  origin: LatLng | null,
): WorkOrderEntry[] {
  const getSortKey = createSortKey(sortOrder, origin);
  if (sortOrder === 'date') {
    return sortByKey(entries, getSortKey);
  }
  const unfinishedEntries = entries.filter(
    ({ order }) => order.status !== 'done',
  );
  const doneEntries = entries.filter(({ order }) => order.status === 'done');
  return sortByKey(unfinishedEntries, getSortKey).concat(
    sortByKey(doneEntries, getSortKey),
  );
}

/** The nearest unfinished order of the same category within `DUPLICATE_RADIUS_M` of `candidate`. */
export function findPossibleDuplicate(
  entries: readonly WorkOrderEntry[],
  candidate: LatLng & { id: string; category: WorkOrderCategory },
): WorkOrderEntry | undefined {
  const nearbyEntries = entries.filter(
    ({ order }) =>
      order.category === candidate.category &&
      order.status !== 'done' &&
      !order.needsPlacement &&
      order.id !== candidate.id &&
      computeDistanceM(candidate, order) <= DUPLICATE_RADIUS_M,
  );
  return sortEntries(nearbyEntries, 'distance', candidate)[0];
}
