import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactNode } from 'react';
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

export function RootNavigator({ onReady }: { onReady(): void }): ReactNode {
  const { t } = useText();
  const uid = useObservable(riderId);
  const { value: profile, isLoading } = useProfile();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  useSignOutWhenDeleted();

  // The splash stays until the saved sign-in and profile have been read.
  const [started, setStarted] = useState(false);
  if (!started && uid !== undefined && !isLoading) setStarted(true);
  if (!started) return null;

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
        {stage === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {stage === 'unknown' && <Stack.Screen name="Connecting" component={ConnectingScreen} />}
        {stage === 'incomplete' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
        {stage === 'complete' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Models" component={ModelsScreen} />
            <Stack.Screen name="ModelDetail" component={ModelDetailScreen} />
            <Stack.Screen name="Checkout" component={CheckoutScreen} />
            <Stack.Screen name="RentalDetail" component={RentalDetailScreen} options={OVER_A_LIST} />
            <Stack.Screen name="Pickup" component={PickupScreen} />
            <Stack.Screen name="Return" component={ReturnScreen} />
            <Stack.Screen name="Swap" component={SwapScreen} />
            <Stack.Screen name="SwapDetail" component={SwapDetailScreen} options={OVER_A_LIST} />
            <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} options={OVER_A_LIST} />
            <Stack.Screen name="Battery" component={BatteryScreen} />
            <Stack.Screen name="Co2Report" component={Co2ReportScreen} />
            <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
            <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
            <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
          </>
        )}
        {(stage === 'complete' || stage === 'incomplete') && (
          <Stack.Screen name="FinalPayout" component={PayoutAccountScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
