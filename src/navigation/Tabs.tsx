import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { useStarSync } from '../hooks/useStars';
import { HistoryScreen } from '../screens/History';
import { HomeScreen } from '../screens/Home';
import { ProfileScreen } from '../screens/Profile';
import { BrandsScreen } from '../screens/Rent/BrandsScreen';
import { AfterPaint } from '../screens/shared/AfterPaint';
import { StationsScreen } from '../screens/Stations';
import type { TabRoutes } from '../types/routes';
import { guardScreen } from './guardScreen';
import { TabBar } from './TabBar';

// Phones have this on already. In a browser it takes hidden tabs out of the keyboard's way.
enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

/** What goes on whichever screen is open. */
function Background(): null {
  useBackgroundWork();
  useStarSync();
  return null;
}

export function Tabs(): ReactNode {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        // Android makes its map anew, and can lose the markers, each time the tab leaves the window.
        detachInactiveScreens={Platform.OS !== 'android'}
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
      >
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Rent" getComponent={() => BrandsScreen} />
        <Tab.Screen name="Stations" getComponent={() => StationsScreen} />
        <Tab.Screen name="History" getComponent={() => HistoryScreen} />
        <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
      </Tab.Navigator>
      <AfterPaint>
        <Background />
      </AfterPaint>
    </>
  );
}
