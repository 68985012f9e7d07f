import type { MediaKey } from '@kerbline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserServices } from './useServices';

/** Shorter than the lifetime of a signed URL. */
const URI_STALE_TIME_MS = 4 * 60_000;

/** An attachment's file on this phone, or the signed URL of an attachment or anonymized preview. `data` is null when none exists. */
export function useMediaUri(key: MediaKey): UseQueryResult<string | null> {
  const { workOrders } = useUserServices();
  const isAttachment = typeof key === 'string';
  return useQuery({
    queryKey: ['mediaUri', key],
    queryFn: () => workOrders.getMediaUri(key),
    networkMode: isAttachment ? 'offlineFirst' : 'online',
    staleTime: query => (query.state.data ? URI_STALE_TIME_MS : 0),
  });
}
