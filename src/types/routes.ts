import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { PaymentPurpose } from '../../domain/records/rider';

export type TabRoutes = {
  Home: undefined;
  Rent: undefined;
  /** `startsAfresh` clears the search and the place, even when the station is the one already open. */
  Stations: { stationId?: string; startsAfresh?: boolean } | undefined;
  History: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Connecting: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Models: { brandId: string };
  ModelDetail: { modelId: string };
  /** Without a target, it is the checkout of the saved draft. */
  Checkout: { purpose: PaymentPurpose; targetId?: string };
  RentalDetail: { rentalId: string; just?: 'paid' | 'pickedUp' | 'returned' };
  Pickup: { rentalId: string };
  Return: { rentalId: string };
  /** The station only names the screen: the code that is scanned says where the swap is. */
  Swap: { stationId?: string } | undefined;
  SwapDetail: { swapId: string };
  PaymentDetail: { paymentId: string };
  Battery: undefined;
  Co2Report: undefined;
  EditDetails: undefined;
  ChangePhone: undefined;
  PayoutAccount: undefined;
  /** Asks for the same account, and then deletes the rider's. */
  FinalPayout: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;
