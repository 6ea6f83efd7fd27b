import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackRoutes } from '../types/routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Tabs: { screens: { Stations: 'stations/:stationId?' } },
    },
  },
};
