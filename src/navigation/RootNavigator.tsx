import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from '../components/useReducedMotion';
import { useObservable } from '../hooks/useObservable';
import { useText } from '../i18n/useText';
import { WelcomeScreen } from '../screens/Welcome';
import { riderId } from '../services/sessionService';
import { colors } from '../styles/theme';
import type { StackRoutes } from '../types/routes';
import { linking } from './linking';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function RootNavigator({ onReady }: { onReady(): void }): ReactNode {
  const { t } = useText();
  const uid = useObservable(riderId);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  if (uid === undefined) return null;
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}>
        {uid ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
