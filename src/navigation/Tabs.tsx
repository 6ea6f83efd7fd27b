import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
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
        screenOptions={({ navigation, route }) => {
          const { routes, index } = navigation.getState();
          return { headerShown: false, sceneStyle: routes[index]?.key !== route.key && styles.hidden };
        }}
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

// Only a browser needs this. Unlike `display`, it keeps a tab's layout, and with that a list's place.
const styles = StyleSheet.create({ hidden: { visibility: 'hidden' } });
