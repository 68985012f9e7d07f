import { useEffect, useEffectEvent } from 'react';

/** Calls `onResult` once for each value that another screen returns through a route parameter. */
export function useRouteResult<Value>(
  result: Value | undefined,
  onResult: (result: Value) => void,
): void {
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    if (result !== undefined) {
      handleResult(result);
    }
  }, [result]);
}
