import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { distanceKm, type Point } from '../../domain/geo';
import { MINUTE_MS } from '../../domain/time';
import { clockOffsetMs } from './clockService';
import { openAppSettings } from './linkService';
import { observable, type Observable } from './observable';

const FIX_TIMEOUT_MS = 10_000;
const ACTION_TIMEOUT_MS = 5000;
const LAST_KNOWN_MAX_AGE_MS = 30 * MINUTE_MS;
const FRESH_FOR_MS = 30_000;
const OUTDATED_AFTER_MS = 2 * MINUTE_MS;
const JITTER_KM = 0.02;
// Without maximumAge, a browser repeats its first fix for ever.
const FRESH_FIX = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

type Ask = 'never' | 'once' | 'again';

export interface LocationState {
  status: 'locating' | 'found' | 'denied' | 'off' | 'noAnswer';
  position: Point | null;
  /** When the position was taken, if it is minutes old and could not be renewed. */
  outdatedFixAt: number | null;
}

const current = observable<LocationState>({ status: 'locating', position: null, outdatedFixAt: null });
export const locationState: Observable<LocationState> = current;

/** By the phone's clock. */
let fixedAt = 0;
const isFresh = (): boolean => Date.now() - fixedAt < FRESH_FOR_MS;

function reportNoPosition(status: LocationState['status']): void {
  fixedAt = 0;
  if (status !== current.get().status) current.set({ status, position: null, outdatedFixAt: null });
}

function reportFix({ coords }: Location.LocationObject, takenAt: number): void {
  fixedAt = takenAt;
  const { position: before, outdatedFixAt } = current.get();
  const fix = { lat: coords.latitude, lng: coords.longitude };
  const position = before && distanceKm(before, fix) < JITTER_KM ? before : fix;
  if (position !== before || outdatedFixAt !== null) current.set({ status: 'found', position, outdatedFixAt: null });
}

function reportOutdatedFix(): void {
  const state = current.get();
  if (!state.position || state.outdatedFixAt !== null || Date.now() - fixedAt < OUTDATED_AFTER_MS) return;
  current.set({ ...state, outdatedFixAt: fixedAt + clockOffsetMs.get() });
}

async function findPosition(ask: Ask): Promise<void> {
  let { status } = await Location.getForegroundPermissionsAsync();
  if ((ask === 'once' && status === 'undetermined') || (ask === 'again' && status !== 'granted')) {
    ({ status } = await Location.requestForegroundPermissionsAsync());
  }
  // While location is switched off, iOS also says that every app is denied.
  if (!(await Location.hasServicesEnabledAsync())) return reportNoPosition('off');
  if (status !== 'granted') return reportNoPosition('denied');
  if (['denied', 'off'].includes(current.get().status)) reportNoPosition('locating');
  if (!isFresh()) {
    // While the rider followed directions in another app, the phone kept learning where it is.
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    if (lastKnown && lastKnown.timestamp > fixedAt) reportFix(lastKnown, Math.min(lastKnown.timestamp, Date.now()));
    reportOutdatedFix();
  }
  const fix = await Location.getCurrentPositionAsync(FRESH_FIX);
  reportFix(fix, Date.now());
}

/** Settles within the time-out, since the device may never answer. A later fix is still reported. */
export async function locate(ask: Ask, timeoutMs = FIX_TIMEOUT_MS): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([findPosition(ask).catch(() => undefined), timeout]);
  clearTimeout(timer);
  if (current.get().status === 'locating') reportNoPosition('noAnswer');
  reportOutdatedFix();
}

/** Where the rider stands now, to send with a pickup, swap or return. It never asks for the permission. */
export async function getFreshPosition(): Promise<Point | null> {
  if (!isFresh()) await locate('never', ACTION_TIMEOUT_MS);
  const { position, outdatedFixAt } = current.get();
  return outdatedFixAt === null ? position : null;
}

/** Takes the shortest way to a fresh position. Resolves to false when only the rider can open the right settings. */
export async function turnOnLocation(): Promise<boolean> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (status === 'denied' && !canAskAgain) return openAppSettings();
  if (current.get().status === 'off') {
    if (Platform.OS !== 'android') return openAppSettings();
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  if (!current.get().position) reportNoPosition('locating');
  await locate('again');
  return current.get().status !== 'denied';
}
