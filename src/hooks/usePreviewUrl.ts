import type { MediaKey } from '@kerbline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppServices } from './useServices';

/** Shorter than the lifetime of a signed URL. */
const PREVIEW_URL_STALE_TIME_MS = 4 * 60_000;

/** The signed URL of an attachment or anonymized preview. `data` is null when none exists. */
export function usePreviewUrl(key: MediaKey): UseQueryResult<string | null> {
  const { mediaStore } = useAppServices();
  return useQuery({
    queryKey: ['previewUrl', key],
    queryFn: () => mediaStore.getPreviewUrl(key),
    staleTime: query => (query.state.data ? PREVIEW_URL_STALE_TIME_MS : 0),
  });
}
