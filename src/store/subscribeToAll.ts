import type { Unsubscribe } from '../types/store';

/** Calls `listener` after each change of any of `stores`. */
export function subscribeToAll(
  stores: { subscribe(listener: () => void): Unsubscribe }[],
  listener: () => void,
): Unsubscribe {
  const subscriptions = stores.map(store => store.subscribe(() => listener()));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
