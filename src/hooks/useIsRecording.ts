import { useCallback, useContext, useSyncExternalStore } from 'react';
import { UserServicesContext } from './useServices';

/** False while nobody is signed in. */
export function useIsRecording(): boolean {
  const store = useContext(UserServicesContext)?.recorder.store;
  const subscribe = useCallback(
    (onChange: () => void) => store?.subscribe(onChange) ?? (() => {}),
    [store],
  );
  return useSyncExternalStore(subscribe, () =>
    Boolean(store?.getState().recording),
  );
}
