import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useMemo } from 'react';
import { filtersSet } from '../store/slices/finderSlice';
import type { StackRoutes, TabRoutes } from '../types/routes';
import { useUiDispatch } from './useStore';

type Navigation = StackNavigationProp<StackRoutes>;

interface AppNavigation {
  to: Navigation['navigate'];
  back(): void;
  toTab(screen: keyof TabRoutes): void;
  toStation(stationId: string): void;
  toChargedStations(): void;
  /** Ends a flow: the screen stands directly on Home. */
  finishAt<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<Navigation>();
  const dispatch = useUiDispatch();
  return useMemo(() => {
    const toTabs = (params: StackRoutes['Tabs']): void => navigation.navigate('Tabs', params, { pop: true });
    return {
      to: navigation.navigate,
      back: () => navigation.goBack(),
      toTab: (screen) => toTabs({ screen }),
      toStation: (stationId) => toTabs({ screen: 'Stations', params: { stationId, startsAfresh: true } }),
      toChargedStations() {
        dispatch(filtersSet({ charged: true }));
        toTabs({ screen: 'Stations', params: { startsAfresh: true } });
      },
      finishAt(name, params) {
        toTabs({ screen: 'Home' });
        navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } });
      },
    };
  }, [navigation, dispatch]);
}
