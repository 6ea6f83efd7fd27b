import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useText } from '../i18n/useText';
import { onForeground } from '../services/connectionService';
import { locate, locationState, turnOnLocation, type LocationState } from '../services/locationService';
import { showToast } from '../services/toastService';
import { useAction } from './useAction';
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
  return useKnownLocation();
}

export function useKnownLocation(): LocationState {
  return useObservable(locationState);
}

/** For a rider who asks for their position. `request` settles when a fresh fix has come, or will not. */
export function useLocationRequest(): { isLocating: boolean; request(): Promise<void> } {
  const { t } = useText();
  const { busy, run } = useAction();
  async function ask(): Promise<void> {
    if (!(await turnOnLocation())) showToast('error', t('stations.allowLocation'));
  }
  return { isLocating: busy, request: () => run(ask) };
}
