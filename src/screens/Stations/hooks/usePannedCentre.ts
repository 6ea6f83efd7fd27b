import { useCallback, useRef } from 'react';
import type { Point } from '../../../../domain/geo';
import type { Aim, Scene } from '../../../components/map/aim';
import { isInView, type Camera } from '../../../components/map/camera';
import { useLatestCallback } from '../../../components/useLatestCallback';

interface PanTracker {
  onGesture(): void;
  onSettled(camera: Camera): void;
  /** The middle of the map, if the rider has dragged it away from where the stations are listed from. */
  pannedCentre(): Point | null;
}

export function usePannedCentre({ aim, origin, frame }: Scene): PanTracker {
  const camera = useRef<Camera | null>(null);
  const draggedDuring = useRef<Aim | null>(null);
  return {
    onGesture: useLatestCallback(() => void (draggedDuring.current = aim)),
    onSettled: useCallback((settled: Camera) => void (camera.current = settled), []),
    pannedCentre() {
      if (!camera.current || draggedDuring.current !== aim) return null;
      return origin && isInView(origin, camera.current, frame) ? null : camera.current.center;
    },
  };
}
