import { useEffect, useState } from 'react';
import { isCameraAllowed, requestCamera, type CameraAccess } from '../services/cameraService';
import { onForeground } from '../services/connectionService';

interface Camera {
  access: CameraAccess | 'asking';
  askAgain(): void;
  reportFailure(): void;
}

export function useCameraAccess(): Camera {
  const [access, setAccess] = useState<Camera['access']>('asking');
  useEffect(() => {
    if (access === 'asking') void requestCamera().then(setAccess);
    if (access !== 'blocked') return undefined;
    // The rider may be coming back from Settings.
    return onForeground(async () => (await isCameraAllowed()) && setAccess('asking'));
  }, [access]);
  return { access, askAgain: () => setAccess('asking'), reportFailure: () => setAccess('unavailable') };
}
