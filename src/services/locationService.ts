import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { distanceKm, type Point } from '../../domain/geo';
import { MINUTE_MS } from '../../domain/time';
import { openAppSettings } from './linkService';
import { observable, type Observable } from './observable';

const FIX_TIMEOUT_MS = 10_000;
const LAST_KNOWN_MAX_AGE_MS = 30 * MINUTE_MS;
const JITTER_KM = 0.02;
// Without maximumAge, a browser repeats its first fix for ever.
const FRESH_FIX = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

export interface LocationState {
  status: 'locating' | 'found' | 'denied' | 'off' | 'noAnswer';
  position: Point | null;
}

const current = observable<LocationState>({ status: 'locating', position: null });
export const locationState: Observable<LocationState> = current;

function report(status: LocationState['status'], position: Point | null): void {
  if (status !== current.get().status || position !== current.get().position) current.set({ status, position });
}

function reportFix(fix: Location.LocationObject | null): void {
  if (!fix) return;
  const [before, position] = [current.get().position, { lat: fix.coords.latitude, lng: fix.coords.longitude }];
  report('found', before && distanceKm(before, position) < JITTER_KM ? before : position);
}

async function findPosition(ask: 'never' | 'once' | 'again'): Promise<void> {
  let { status } = await Location.getForegroundPermissionsAsync();
  if ((ask === 'once' && status === 'undetermined') || (ask === 'again' && status !== 'granted')) {
    ({ status } = await Location.requestForegroundPermissionsAsync());
  }
  // While location is switched off, iOS also says that every app is denied.
  if (!(await Location.hasServicesEnabledAsync())) return report('off', null);
  if (status !== 'granted') return report('denied', null);
  if (['denied', 'off'].includes(current.get().status)) report('locating', null);
  if (!current.get().position) reportFix(await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }));
  reportFix(await Location.getCurrentPositionAsync(FRESH_FIX));
}

/** Settles within ten seconds, since the device may never answer. A later fix is still reported. */
export async function locate(ask: 'never' | 'once' | 'again'): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS)));
  await Promise.race([findPosition(ask).catch(() => undefined), timeout]);
  clearTimeout(timer);
  if (current.get().status === 'locating') report('noAnswer', null);
}

/** Takes the shortest way to a position. Resolves to false when only the rider can open the right settings. */
export async function turnOnLocation(): Promise<boolean> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (status === 'denied' && !canAskAgain) return openAppSettings();
  if (current.get().status === 'off') {
    if (Platform.OS !== 'android') return openAppSettings();
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  if (!current.get().position) report('locating', null);
  await locate('again');
  return current.get().status !== 'denied';
}
