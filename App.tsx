import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { deviceSurface } from './src/components/map/deviceSurface';
import { MapSurfaceContext, type MapSurface } from './src/components/map/surface';
import { ToastHost } from './src/components/ToastHost';
import { TextProvider } from './src/i18n/useText';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartGate } from './src/navigation/StartGate';
import { persistor, store } from './src/store';
import { colors, sizes } from './src/styles/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ mapSurface = deviceSurface }: { mapSurface?: MapSurface | null }): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ NotoSansThai_400Regular, NotoSansThai_700Bold, ...Ionicons.font });
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider style={styles.column}>
        <StatusBar style="dark" />
        <TextProvider>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <MapSurfaceContext value={mapSurface}>
                <ErrorBoundary onError={SplashScreen.hide}>
                  <StartGate areFontsReady={fontsLoaded || fontError !== null}>
                    <RootNavigator onReady={SplashScreen.hide} />
                  </StartGate>
                </ErrorBoundary>
              </MapSurfaceContext>
              <ToastHost />
            </PersistGate>
          </Provider>
        </TextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  column: { width: '100%', maxWidth: sizes.phoneColumn, overflow: 'hidden', backgroundColor: colors.page },
});
