import type { Inspection, InspectionStatus } from '@kerbline/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listInspections } from '../services/inspections/inspections';
import type { LocalInspection } from '../services/inspections/localInspection';
import { useUserServices } from './useServices';

/** `paused` is status `uploading` while the gate is closed. */
export type DisplayedStatus = InspectionStatus | 'paused';

/** The member's own inspections, newest first. Upload progress does not change the result. */
export function useInspections(): LocalInspection[] {
  return useStore(
    useUserServices().inspections.store,
    useShallow(listInspections),
  );
}

export function useUploadedCount({ id, uploadedCount }: Inspection): number {
  return useStore(
    useUserServices().uploadQueue.store,
    state => state.uploadedCountById[id] ?? uploadedCount,
  );
}

export function useDisplayedStatus({ status }: Inspection): DisplayedStatus {
  return useStore(useUserServices().uploadGate.store, gate =>
    status === 'uploading' && gate.status !== 'open' ? 'paused' : status,
  );
}
