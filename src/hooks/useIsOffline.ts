import { useStore } from 'zustand';
import { useAppServices } from './useServices';

export function useIsOffline(): boolean {
  return useStore(
    useAppServices().platform.network,
    network => network.connection === 'none',
  );
}
