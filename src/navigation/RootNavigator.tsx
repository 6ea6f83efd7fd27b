import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from '../components/useReducedMotion';
import { useSignOutWhenDeleted } from '../hooks/useAccountActions';
import { useObservable } from '../hooks/useObservable';
import { useProfile } from '../hooks/useRecords';
import { useText } from '../i18n/useText';
import { ChangePhoneScreen } from '../screens/Account/ChangePhoneScreen';
import { PayoutAccountScreen } from '../screens/Account/PayoutAccountScreen';
import { BatteryScreen } from '../screens/Battery';
import { CheckoutScreen } from '../screens/Checkout';
import { Co2ReportScreen } from '../screens/Co2ReportScreen';
import { ConnectingScreen } from '../screens/ConnectingScreen';
import { EditDetailsScreen } from '../screens/Details/EditDetailsScreen';
import { ProfileSetupScreen } from '../screens/Details/ProfileSetupScreen';
import { PaymentDetailScreen } from '../screens/History/PaymentDetailScreen';
import { ModelDetailScreen } from '../screens/Rent/ModelDetailScreen';
import { ModelsScreen } from '../screens/Rent/ModelsScreen';
import { PickupScreen } from '../screens/Rental/PickupScreen';
import { RentalDetailScreen } from '../screens/Rental/RentalDetailScreen';
import { ReturnScreen } from '../screens/Rental/ReturnScreen';
import { SwapDetailScreen } from '../screens/Swap/SwapDetailScreen';
import { SwapScreen } from '../screens/Swap/SwapScreen';
import { WelcomeScreen } from '../screens/Welcome';
import { riderId } from '../services/sessionService';
import { colors } from '../styles/theme';
import type { StackRoutes } from '../types/routes';
import { guardScreen } from './guardScreen';
import { linking } from './linking';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
// A list on a screen that is hidden measures its rows as empty, and so loses its place.
const OVER_A_LIST = { detachPreviousScreen: false };

/** Modules load at their first use, so with `getComponent` a start loads only the screen that it shows. */
export function RootNavigator({ onReady }: { onReady(): void }): ReactNode {
  const { t } = useText();
  const uid = useObservable(riderId);
  const profile = useProfile().value;
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  useSignOutWhenDeleted();

  const stage = uid ? (profile?.stage ?? 'unknown') : 'signedOut';
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
    >
      <Stack.Navigator
        // A link that arrives before sign-in is followed after it.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        // On Android the map is made anew, and can lose its markers, whenever its view leaves the window.
        detachInactiveScreens={Platform.OS !== 'android'}
        screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}
        screenLayout={guardScreen}
      >
        {stage === 'signedOut' && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
        {stage === 'unknown' && <Stack.Screen name="Connecting" getComponent={() => ConnectingScreen} />}
        {stage === 'incomplete' && <Stack.Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />}
        {stage === 'complete' && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Models" getComponent={() => ModelsScreen} />
            <Stack.Screen name="ModelDetail" getComponent={() => ModelDetailScreen} />
            <Stack.Screen name="Checkout" getComponent={() => CheckoutScreen} />
            <Stack.Screen name="RentalDetail" getComponent={() => RentalDetailScreen} options={OVER_A_LIST} />
            <Stack.Screen name="Pickup" getComponent={() => PickupScreen} />
            <Stack.Screen name="Return" getComponent={() => ReturnScreen} />
            <Stack.Screen name="Swap" getComponent={() => SwapScreen} />
            <Stack.Screen name="SwapDetail" getComponent={() => SwapDetailScreen} options={OVER_A_LIST} />
            <Stack.Screen name="PaymentDetail" getComponent={() => PaymentDetailScreen} options={OVER_A_LIST} />
            <Stack.Screen name="Battery" getComponent={() => BatteryScreen} />
            <Stack.Screen name="Co2Report" getComponent={() => Co2ReportScreen} />
            <Stack.Screen name="EditDetails" getComponent={() => EditDetailsScreen} />
            <Stack.Screen name="ChangePhone" getComponent={() => ChangePhoneScreen} />
            <Stack.Screen name="PayoutAccount" getComponent={() => PayoutAccountScreen} />
          </>
        )}
        {(stage === 'complete' || stage === 'incomplete') && (
          <Stack.Screen name="FinalPayout" getComponent={() => PayoutAccountScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
