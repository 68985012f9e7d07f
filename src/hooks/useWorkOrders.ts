import type { WorkOrder, WorkOrderEvent } from '@kerbline/contract';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { computeRetryDelayMs } from '../services/upload/retry';
import {
  createEntrySearch,
  type EntrySearch,
} from '../services/workOrders/entrySearch';
import type { WorkOrderEntry } from '../services/workOrders/workOrderRepository';
import { useUserServices } from './useServices';

export function useWorkOrderEntry(id: string): WorkOrderEntry | undefined {
  const { workOrders } = useUserServices();
  return useStore(workOrders.store, () => workOrders.getEntry(id));
}

export function useWorkOrderEntries(): readonly WorkOrderEntry[] {
  const { workOrders } = useUserServices();
  return useStore(workOrders.store, workOrders.getEntries);
}

export function useUnsentEntries(): WorkOrderEntry[] {
  const { workOrders } = useUserServices();
  return useStore(workOrders.store, useShallow(workOrders.getUnsentEntries));
}

export function useEntrySearch(): EntrySearch {
  const { roads } = useUserServices();
  const [searchEntries, setSearchEntries] = useState(() =>
    createEntrySearch(roads.findRoadName),
  );
  useEffect(
    () =>
      roads.store.subscribe(() =>
        setSearchEntries(() => createEntrySearch(roads.findRoadName)),
      ),
    [roads],
  );
  return searchEntries;
}

/** "You", a member's name, or a neutral term while the name is unknown. */
export function useMemberName(userId: string | null): string {
  const { t } = useTranslation('workOrders');
  const { workOrders, context } = useUserServices();
  const isOwnId = userId === context.profile.userId;
  const { data: name } = useQuery({
    queryKey: ['memberName', userId],
    queryFn:
      userId && !isOwnId ? () => workOrders.fetchMemberName(userId) : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (userId === null) {
    return t('members.nobody');
  }
  return isOwnId ? t('members.you') : (name ?? t('members.unknown'));
}

/** Newest first. The server records an event shortly after its write, so a missing one is polled for with backoff. */
export function useWorkOrderEvents({
  id,
  version,
}: WorkOrder): UseQueryResult<WorkOrderEvent[]> {
  const { workOrders } = useUserServices();
  return useQuery({
    queryKey: ['workOrderEvents', id, version],
    queryFn: version > 0 ? () => workOrders.fetchEvents(id) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      (state.data?.[0]?.version ?? 0) < version &&
      computeRetryDelayMs(state.dataUpdateCount + state.errorUpdateCount),
  });
}
