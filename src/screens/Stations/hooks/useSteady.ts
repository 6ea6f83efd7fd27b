import { useEffect, useMemo, useRef, useState } from 'react';

// Long enough to lift a thumb from a scroll and put it down on a row.
const LINGER_MS = 1500;

export interface Finger {
  down(): void;
  up(): void;
  scrolled(): void;
}

/** Holds rows or cards still under a finger. A new `request`, which is the rider's own doing, gets through at once. */
export function useSteady<Value>(latest: Value, request: unknown): { value: Value; finger: Finger } {
  const [busy, setBusy] = useState(false);
  const [held, setHeld] = useState({ value: latest, request });
  const mayChange = !busy || request !== held.request;
  if (mayChange && (latest !== held.value || request !== held.request)) setHeld({ value: latest, request });

  const touch = useRef<{ isDown: boolean; timer?: ReturnType<typeof setTimeout> }>({ isDown: false });
  useEffect(() => () => clearTimeout(touch.current.timer), []);
  const finger = useMemo(() => {
    function hold(isDown: boolean): void {
      clearTimeout(touch.current.timer);
      touch.current = { isDown, timer: isDown ? undefined : setTimeout(() => setBusy(false), LINGER_MS) };
      setBusy(true);
    }
    return { down: () => hold(true), up: () => hold(false), scrolled: () => hold(touch.current.isDown) };
  }, []);

  return { value: mayChange ? latest : held.value, finger };
}
