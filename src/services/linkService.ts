import { Linking, Platform } from 'react-native';
import type { Point } from '../../domain/geo';

export function openLink(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export async function openAppSettings(): Promise<boolean> {
  if (Platform.OS === 'web') return false;
  await Linking.openSettings();
  return true;
}

/** Asks for a two-wheeler route, because car routes use expressways that are closed to motorbikes. */
export async function openDirections({ lat, lng }: Point): Promise<boolean> {
  if (Platform.OS === 'android' && (await openLink(`google.navigation:q=${lat},${lng}&mode=l`))) return true;
  // On an iPhone this opens Google Maps where it is installed. Apple's Maps has no two-wheeler mode.
  return openLink(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=two-wheeler`);
}
