import { useCallback, useState } from 'react';
import { firstCamera, nextCamera, type Camera, type Scene } from './camera';

interface CameraControl {
  /** Where the surface is asked to go. */
  target: Camera;
  /** Where it last came to rest. */
  settled: Camera;
  moveTo(camera: Camera): void;
  onSettled(camera: Camera): void;
  onHandled(): void;
}

export function useCamera(scene: Scene): CameraControl {
  const [target, moveTo] = useState(() => firstCamera(scene));
  const [settled, onSettled] = useState(target);
  const [handled, setHandled] = useState(false);
  const [before, setBefore] = useState(scene);
  if (scene !== before) {
    setBefore(scene);
    if (scene.selected || scene.aim !== before.aim) setHandled(scene.selected !== null);
    const next = nextCamera(before, scene, settled, handled);
    if (next) moveTo(next);
  }
  return { target, settled, moveTo, onSettled, onHandled: useCallback(() => setHandled(true), []) };
}
