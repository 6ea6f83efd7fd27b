import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../domain/time';
import { onForeground } from '../services/connectionService';

/** The time, renewed on each full minute, which is when opening hours turn. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNow(Date.now());
    const timer = setTimeout(renew, MINUTE_MS - (now % MINUTE_MS));
    const stop = onForeground(renew);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [now]);
  return now;
}
