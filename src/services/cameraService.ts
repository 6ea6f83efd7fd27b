import { Camera } from 'expo-camera';
import { prepareDecoder } from './qrDecoder';

/** `blocked` can be undone only in the device's settings. `unavailable` is worth another try. */
export type CameraAccess = 'granted' | 'unavailable' | 'blocked';

export async function requestCamera(): Promise<CameraAccess> {
  try {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return canAskAgain ? 'unavailable' : 'blocked';
    await prepareDecoder();
    return 'granted';
  } catch {
    return 'unavailable';
  }
}

export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}
