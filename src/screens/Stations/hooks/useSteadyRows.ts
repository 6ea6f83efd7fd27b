import { useEffect, useMemo, useRef, useState } from 'react';

// Long enough to lift a thumb from a scroll and put it down on a row.
const LINGER_MS = 1500;

interface Steady<Rows> {
  rows: Rows;
  finger: { down(): void; up(): void; scrolled(): void };
}

/** Holds the rows still under a finger. A new `request`, which is the rider's own doing, gets through at once. */
export function useSteadyRows<Rows>(latest: Rows, request: string): Steady<Rows> {
  const [busy, setBusy] = useState(false);
  const [held, setHeld] = useState({ rows: latest, request });
  const mayChange = !busy || request !== held.request;
  if (mayChange && (latest !== held.rows || request !== held.request)) setHeld({ rows: latest, request });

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

  return { rows: mayChange ? latest : held.rows, finger };
}
