import type { LatLng } from '@kerbline/contract';
import { useStore } from 'zustand';
import { useUserServices } from './useServices';

/** The nearest named road within 25 m of `position`; null without one or without road data. */
export function useRoadName(
  position: LatLng | null | undefined,
): string | null {
  const { roads } = useUserServices();
  return useStore(roads.store, () =>
    position ? roads.findRoadName(position) : null,
  );
}
