import type { DamageRating, Inspection, LatLng } from '@kerbline/contract';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  decodeSegments,
  type SegmentLine,
} from '../services/results/gradedLines';
import { useIsOffline } from './useIsOffline';
import { useUserServices } from './useServices';

const ANALYSIS_POLL_INTERVAL_MS = 15_000;

/** The service answers from the phone when it can, so the query also runs while offline. */
export const CACHED_QUERY_OPTIONS = {
  networkMode: 'offlineFirst',
  structuralSharing: false,
} as const;
const FINAL_RESULT_OPTIONS = { ...CACHED_QUERY_OPTIONS, staleTime: Infinity };

export type LoadStatus = 'ready' | 'loading' | 'offline' | 'failed';

export interface Loadable<Value> {
  status: LoadStatus;
  value: Value | undefined;
  retry(): void;
}

export function useLoadable<Value>(
  query: UseQueryResult<Value>,
): Loadable<Value> {
  const isOffline = useIsOffline();
  let status: LoadStatus = query.isSuccess ? 'ready' : 'loading';
  if (isOffline && query.failureCount > 0) {
    status = 'offline';
  } else if (query.isError && !query.isFetching) {
    status = 'failed';
  }
  return { status, value: query.data, retry: () => query.refetch() };
}

/** The member's own inspection from the phone, or a colleague's from the server. `value` is null when neither exists. */
export function useInspection(
  inspectionId: string,
): Loadable<Inspection | null> {
  const { inspections, results } = useUserServices();
  const localInspection = useStore(
    inspections.store,
    state => state.inspectionById[inspectionId],
  );
  const serverInspection = useLoadable(
    useQuery({
      ...CACHED_QUERY_OPTIONS,
      queryKey: ['inspection', inspectionId],
      queryFn: () => results.loadInspection(inspectionId),
      enabled: !localInspection,
      refetchInterval: ({ state: { data } }) =>
        data && data.status !== 'analyzed' ? ANALYSIS_POLL_INTERVAL_MS : false,
    }),
  );
  return localInspection
    ? { ...serverInspection, status: 'ready', value: localInspection }
    : serverInspection;
}

export function useSegmentLines({
  id,
  status,
}: Inspection): Loadable<SegmentLine[]> {
  const { results } = useUserServices();
  return useLoadable(
    useQuery({
      ...FINAL_RESULT_OPTIONS,
      queryKey: ['segments', id],
      queryFn: async () => decodeSegments(id, await results.loadSegments(id)),
      enabled: status === 'analyzed',
    }),
  );
}

export function useSegmentRatings(
  line: SegmentLine | null,
): Loadable<DamageRating[]> {
  const { results } = useUserServices();
  return useLoadable(
    useQuery({
      ...FINAL_RESULT_OPTIONS,
      queryKey: ['ratings', line?.inspectionId, line?.index],
      queryFn: line
        ? () => results.loadRatings(line.inspectionId, line.segment)
        : skipToken,
    }),
  );
}

/** The capture positions of an inspection without segments. Nothing is read until `isEnabled`. */
export function useCapturePositions(
  inspection: Inspection,
  isEnabled: boolean,
): LatLng[] | undefined {
  const { results } = useUserServices();
  return useQuery({
    ...FINAL_RESULT_OPTIONS,
    queryKey: ['capturePositions', inspection.id, inspection.imageCount],
    queryFn: () => results.loadCapturePositions(inspection),
    enabled: isEnabled,
  }).data;
}
