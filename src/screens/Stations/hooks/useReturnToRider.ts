import { useEffect, useRef } from 'react';
import { distanceKm, type Point } from '../../../../domain/geo';
import { useIsInView } from '../../../hooks/useIsInView';
import type { FinderState, Send } from '../finderState';

const MOVED_FAR_KM = 1;
// Time for two tries at a fix. Moving after that is riding with the map open, which takes nothing away.
const RETURN_WINDOW_MS = 40_000;

/**
 * Starts afresh where the rider is, when they come back from far away and find the finder as they left it. The fix
 * that shows this can come seconds after they do. A sheet stays if its station is where they rode to.
 */
export function useReturnToRider(
  finder: FinderState,
  selected: Point | null,
  position: Point | null,
  send: Send,
): void {
  const isInView = useIsInView();
  const left = useRef<{ finder: FinderState; position: Point } | null>(null);
  useEffect(() => {
    if (!position) return;
    if (left.current?.finder !== finder) left.current = null;
    if (!isInView) left.current ??= { finder, position };
    if (!isInView || !left.current) return;
    const hasMovedFar = distanceKm(left.current.position, position) > MOVED_FAR_KM;
    const hasArrived = selected !== null && distanceKm(selected, position) <= MOVED_FAR_KM;
    if (hasMovedFar && !hasArrived) send({ type: 'restarted' });
  }, [isInView, finder, selected, position, send]);

  useEffect(() => {
    if (!isInView) return undefined;
    const timer = setTimeout(() => (left.current = null), RETURN_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isInView]);
}
