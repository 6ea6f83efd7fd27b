import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { useUiState } from '../../../hooks/useStore';
import type { TabProps } from '../../../types/routes';
import { canGoBack, finderReducer, initialFinder, type FinderEvent, type FinderState } from '../finderState';
import { useLinkedStation } from './useLinkedStation';

export function useFinder(screen: TabProps<'Stations'>): [FinderState, (event: FinderEvent) => void] {
  const [state, dispatch] = useReducer(finderReducer, screen.route.params?.stationId, initialFinder);
  const send = useLatestCallback((event: FinderEvent) => {
    if (state.typing && !finderReducer(state, event).typing) Keyboard.dismiss();
    dispatch(event);
  });
  useLinkedStation(screen, state.selectedId, send);

  const restarts = useUiState(({ finder }) => finder.restarts);
  const [restartsAtMount] = useState(restarts);
  useEffect(() => {
    if (restarts !== restartsAtMount) send({ type: 'linked', id: undefined });
  }, [restarts, restartsAtMount, send]);

  const catchesBack = canGoBack(state);
  useFocusEffect(
    useCallback(() => {
      if (!catchesBack || process.env.EXPO_OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        send({ type: 'closed' });
        return true;
      });
      return () => subscription.remove();
    }, [catchesBack, send]),
  );
  return [state, send];
}
