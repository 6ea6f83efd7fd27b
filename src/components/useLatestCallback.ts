import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes identity, so that memoised rows and pins are not redrawn for it. */
export function useLatestCallback<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
