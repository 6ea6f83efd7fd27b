import { useState } from 'react';
import { distanceKm, type Point } from '../../../../domain/geo';

const RESORT_KM = 0.2;

/** The position that results are sorted from. It follows the rider in steps, so that GPS drift shuffles nothing. */
export function useSortOrigin(position: Point | null): Point | null {
  const [origin, setOrigin] = useState(position);
  const moved = origin && position ? distanceKm(origin, position) > RESORT_KM : origin !== position;
  if (moved) setOrigin(position);
  return moved ? position : origin;
}
