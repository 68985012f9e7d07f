import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that only its owner can set. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Unsubscribe = () => void;
