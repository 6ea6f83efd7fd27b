import { useIsFocused } from '@react-navigation/native';
import { isOnScreen } from '../services/connectionService';
import { useObservable } from './useObservable';

/** False while another screen, or another app, is in front. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useObservable(isOnScreen) && isFocused;
}
