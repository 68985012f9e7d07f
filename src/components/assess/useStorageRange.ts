import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import {
  estimateRangeM,
  isStorageLow,
} from '../../services/recording/readiness';

/** How far the free space lasts; null until it has been measured. */
export function useStorageRange(): { distance: string; isLow: boolean } | null {
  const { formatQuantity, getLongDistance } = useFormatters();
  const freeBytes = useStore(
    useUserServices().readiness.store,
    state => state.freeBytes,
  );
  if (freeBytes === null) {
    return null;
  }
  const isLow = isStorageLow(freeBytes);
  const range = getLongDistance(estimateRangeM(freeBytes), isLow ? 1 : 0);
  return { distance: formatQuantity(range), isLow };
}
