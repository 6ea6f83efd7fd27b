import { Platform } from 'react-native';
import { askRider, readPermission } from './permission';
import { phone } from './world';

const toFix = (point) =>
  point && { coords: { latitude: point.lat, longitude: point.lng }, timestamp: point.takenAt ?? Date.now() };

async function getForegroundPermissionsAsync() {
  if (Platform.OS === 'ios' && !phone.location.switchedOn)
    return { status: 'denied', granted: false, canAskAgain: false };
  return readPermission(phone.location.permission);
}

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync() {
    askRider(phone.location.permission);
    return getForegroundPermissionsAsync();
  },
  hasServicesEnabledAsync: async () => phone.location.switchedOn,
  enableNetworkProviderAsync: async () => void (phone.location.switchedOn = true),
  getLastKnownPositionAsync: async () => toFix(phone.location.lastKnown),
  getCurrentPositionAsync: async () => toFix(await phone.location.fix),
};
