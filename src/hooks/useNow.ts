import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../domain/time';
import { clockOffsetMs, serverNow } from '../services/clockService';
import { onForeground } from '../services/connectionService';

/** The server's time. By default it is renewed on each full minute, which is when opening hours turn. */
export function useNow(everyMs = MINUTE_MS): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    const waitMs = now - (now % everyMs) + everyMs - serverNow();
    // A longer wait means that the clock was put back since this render.
    const timer = setTimeout(renew, waitMs > everyMs ? 0 : waitMs);
    const stops = [onForeground(renew), clockOffsetMs.subscribe(renew)];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [now, everyMs]);
  return now;
}
