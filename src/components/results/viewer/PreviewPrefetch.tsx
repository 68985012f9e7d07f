import type { CaptureRef } from '@kerbline/contract';
import { useEffect } from 'react';
import { Image } from 'react-native';
import { useMediaUri } from '../../../hooks/useMediaUri';

/** Loads a preview ahead, so that a step to it does not wait. A failure shows when it is viewed. */
export function PreviewPrefetch({
  captureRef,
}: {
  captureRef: CaptureRef;
}): null {
  const url = useMediaUri(captureRef).data;
  useEffect(() => {
    if (url) {
      void Promise.allSettled([Image.prefetch(url)]);
    }
  }, [url]);
  return null;
}
