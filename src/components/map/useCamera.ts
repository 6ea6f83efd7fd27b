import { useCallback, useState } from 'react';
import { aimedCamera, nextCamera, type Scene } from './aim';
import type { Camera } from './camera';

interface CameraControl {
  /** Where the surface is asked to go. */
  target: Camera;
  /** Where it last came to rest, or is on its way to. */
  camera: Camera;
  moveTo(camera: Camera): void;
  onSettled(camera: Camera): void;
  onHeld(): void;
}

export function useCamera(scene: Scene): CameraControl {
  const [target, setTarget] = useState(() => aimedCamera(scene));
  const [camera, onSettled] = useState(target);
  const [isHeld, setHeld] = useState(scene.selected !== null);
  const [before, setBefore] = useState(scene);
  function moveTo(next: Camera): void {
    setTarget(next);
    onSettled(next);
  }
  if (scene !== before) {
    setBefore(scene);
    if (scene.selected || scene.aim !== before.aim) setHeld(scene.selected !== null);
    const next = nextCamera(before, scene, camera, isHeld);
    if (next) moveTo(next);
  }
  return { target, camera, moveTo, onSettled, onHeld: useCallback(() => setHeld(true), []) };
}
