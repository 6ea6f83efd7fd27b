import { Platform } from 'react-native';

/** After this many refusals, the system no longer shows its question. */
export const MAX_REFUSALS = Platform.OS === 'android' ? 2 : 1;

export function readPermission({ granted, refusals }) {
  if (granted) return { status: 'granted', granted, canAskAgain: true };
  return { status: refusals > 0 ? 'denied' : 'undetermined', granted, canAskAgain: refusals < MAX_REFUSALS };
}

export function askRider(permission) {
  if (permission.granted || permission.refusals >= MAX_REFUSALS) return;
  permission.questions++;
  if (permission.riderAllows) permission.granted = true;
  else permission.refusals++;
}
