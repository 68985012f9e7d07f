import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  decodeOverview,
  type GradedLine,
} from '../services/results/gradedLines';
import {
  includeOwnInspections,
  type NetworkInspection,
} from '../services/results/networkInspections';
import {
  CACHED_QUERY_OPTIONS,
  useLoadable,
  type LoadStatus,
} from './useResults';
import { useUserServices } from './useServices';

export interface NetworkView {
  /** Newest first. */
  inspections: NetworkInspection[];
  /** In drawing order: the newest inspection's lines are last. */
  lines: GradedLine[];
}

/** What the phone knows of the roads inspected since `startedAfter`, unsent drives included. It reads nothing from the server. */
export function useRoadNetwork(startedAfter = 0): NetworkView {
  const services = useUserServices();
  const network = useStore(
    services.roadNetwork.store,
    services.roadNetwork.getState,
  );
  const ownInspections = useStore(
    services.inspections.store,
    useShallow(state =>
      Object.values(state.inspectionById).filter(
        ({ status }) => status !== 'recording',
      ),
    ),
  );
  return useMemo(() => {
    const inspections = includeOwnInspections(
      network.inspections,
      network.latestUploadedAt ?? 0,
      ownInspections,
    ).filter(({ startedAt }) => startedAt >= startedAfter);
    return {
      inspections,
      lines: [...inspections]
        .reverse()
        .flatMap(({ id, overview }) => decodeOverview(id, overview)),
    };
  }, [
    network.inspections,
    network.latestUploadedAt,
    ownInspections,
    startedAfter,
  ]);
}

export interface NetworkLoader {
  status: LoadStatus;
  retry(): void;
  /** Null when every inspection has been listed. */
  loadOlder: (() => void) | null;
}

/** Loads the latest inspections on mount, on reconnect and when the app returns to the foreground. */
export function useNetworkLoader(): NetworkLoader {
  const { roadNetwork } = useUserServices();
  const hasOlder = useStore(
    roadNetwork.store,
    () => roadNetwork.getState().olderCursor !== null,
  );
  const latest = useLoadable(
    useQuery({
      ...CACHED_QUERY_OPTIONS,
      queryKey: ['roadNetwork'],
      queryFn: () => roadNetwork.loadLatest().then(() => null),
    }),
  );
  const older = useMutation({ mutationFn: roadNetwork.loadOlder });
  const loadOlder = (): void => older.mutate();
  if (older.isPending || older.isError) {
    return {
      status: older.isPending ? 'loading' : 'failed',
      retry: loadOlder,
      loadOlder: null,
    };
  }
  return {
    status: latest.status,
    retry: latest.retry,
    loadOlder: hasOlder ? loadOlder : null,
  };
}
