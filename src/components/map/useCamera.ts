import { useCallback, useState } from 'react';
import { aimedCamera, nextCamera, type Scene } from './aim';
import type { Camera } from './camera';

interface CameraControl {
  /** Where the surface is asked to go. */
  target: Camera;
  /** Where it last came to rest, or is on its way to. */
  camera: Camera;
  /** A map that comes out from under the list jumps, since the rider never saw where it would fly from. */
  isFlying: boolean;
  moveTo(camera: Camera): void;
  onSettled(camera: Camera): void;
  onHeld(): void;
}

export function useCamera(scene: Scene, isCovered: boolean): CameraControl {
  const [target, setTarget] = useState(() => aimedCamera(scene));
  const [camera, onSettled] = useState(target);
  const [isHeld, setHeld] = useState(scene.selected !== null);
  const [before, setBefore] = useState(scene);
  const [wasCovered, setWasCovered] = useState(isCovered);
  if (isCovered !== wasCovered) setWasCovered(isCovered);
  const [isFlying, setFlying] = useState(true);
  function moveTo(next: Camera): void {
    setFlying(!wasCovered);
    setTarget(next);
    onSettled(next);
  }
  if (scene !== before) {
    setBefore(scene);
    if (scene.selected || scene.aim !== before.aim) setHeld(scene.selected !== null);
    const next = nextCamera(before, scene, camera, isHeld);
    if (next) moveTo(next);
  }
  return { target, camera, isFlying, moveTo, onSettled, onHeld: useCallback(() => setHeld(true), []) };
}
