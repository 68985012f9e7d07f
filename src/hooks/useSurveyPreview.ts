import type { CaptureRef } from '@kerbline/contract';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOffline } from './useIsOffline';
import { useMediaUri } from './useMediaUri';
import { useAppServices } from './useServices';

export type PreviewProblem = 'offline' | 'failed' | 'expired' | 'removed';

export interface SurveyPreview {
  /** Null while it loads and when there is a problem. */
  url: string | null;
  problem: PreviewProblem | null;
  /** Call when the image at `url` does not load. */
  reportImageError(): void;
  retry(): void;
}

/** Signed URLs expire, so the first image error requests a new URL without asking. Key the caller by `captureRef`. */
export function useSurveyPreview(captureRef: CaptureRef): SurveyPreview {
  const query = useMediaUri(captureRef);
  const isOffline = useIsOffline();
  const [imageError, setImageError] = useState<{
    urlUpdatedAt: number;
    wasUrlStale: boolean;
  } | null>(null);
  const hasImageError = imageError?.urlUpdatedAt === query.dataUpdatedAt;
  const url = hasImageError ? null : (query.data ?? null);

  function getProblem(): PreviewProblem | null {
    if (query.data === null) {
      return 'removed';
    }
    if (url !== null) {
      return null;
    }
    if (isOffline) {
      return 'offline';
    }
    if (query.fetchStatus !== 'idle') {
      return null;
    }
    return imageError?.wasUrlStale ? 'expired' : 'failed';
  }

  return {
    url,
    problem: getProblem(),
    reportImageError() {
      setImageError({
        urlUpdatedAt: query.dataUpdatedAt,
        wasUrlStale: query.isStale,
      });
      // While offline, the request waits for the connection.
      if (imageError === null || isOffline) {
        void query.refetch();
      }
    },
    retry: () => query.refetch(),
  };
}

/** Deletes the preview for everyone, and forgets the URLs that this phone has for it. */
export function useWithdrawPreview(
  captureRef: CaptureRef,
  onWithdrawn: () => void,
): UseMutationResult<void, Error, void> {
  const { mediaStore } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => mediaStore.remove(captureRef),
    onSuccess() {
      queryClient.setQueryData(['mediaUri', captureRef], null);
      onWithdrawn();
    },
  });
}
