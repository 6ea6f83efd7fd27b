import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForeground } from '../services/connectionService';
import { locate, locationState, type LocationState } from '../services/locationService';
import { useObservable } from './useObservable';

const RENEW_MS = 20_000;

/** Follows the rider while the screen is in view. */
export function useLocationState(ask: 'never' | 'once'): LocationState {
  useFocusEffect(
    useCallback(() => {
      void locate(ask);
      const renew = (): void => void locate('never');
      const timer = setInterval(renew, RENEW_MS);
      const stop = onForeground(renew);
      return () => {
        clearInterval(timer);
        stop();
      };
    }, [ask]),
  );
  return useObservable(locationState);
}
