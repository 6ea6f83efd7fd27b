import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackRoutes } from '../types/routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Connecting: 'connecting',
      ProfileSetup: 'setup',
      Tabs: {
        screens: { Home: '', Rent: 'rent', Stations: 'stations/:stationId?', History: 'history', Profile: 'profile' },
      },
      Models: 'brands/:brandId',
      ModelDetail: 'models/:modelId',
      Checkout: 'checkout/:purpose/:targetId?',
      RentalDetail: 'rentals/:rentalId',
      Pickup: 'pickup/:rentalId',
      Return: 'return/:rentalId',
      Swap: 'swap-at/:stationId?',
      SwapDetail: 'swaps/:swapId',
      PaymentDetail: 'payments/:paymentId',
      Battery: 'battery',
      Co2Report: 'co2',
      EditDetails: 'details',
      ChangePhone: 'details/phone',
      PayoutAccount: 'refund-account',
    },
  },
};
