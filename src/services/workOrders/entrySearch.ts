import type { LatLng, WorkOrder } from '@kerbline/contract';
import type { WorkOrderEntry } from './workOrderRepository';

/** Keeps the orders whose title, description, completion note and road name contain every word of `searchText`. */
export type EntrySearch = (
  entries: readonly WorkOrderEntry[],
  searchText: string,
) => readonly WorkOrderEntry[];

/** Ignores case and accents, and treats ß as ss. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

/** The search caches each order's text, so create a new one when the road names change. */
export function createEntrySearch(
  findRoadName: (position: LatLng) => string | null,
): EntrySearch {
  const textByOrder = new WeakMap<WorkOrder, string>();

  function getText(order: WorkOrder): string {
    let text = textByOrder.get(order);
    if (text === undefined) {
      const roadName = order.needsPlacement ? null : findRoadName(order);
      text = normalizeText(
        [order.title, order.description, order.completionNote, roadName].join(
          '\n',
        ),
      );
      textByOrder.set(order, text);
    }
    return text;
  }

  return (entries, searchText) => {
    const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
    return words.length === 0
      ? entries
      : entries.filter(({ order }) => {
          const text = getText(order);
          return words.every(word => text.includes(word));
        });
  };
}
