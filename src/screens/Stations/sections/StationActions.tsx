import type { ReactNode } from 'react';
import type { Station } from '../../../../domain/stations/station';
import { DirectionsButton } from '../../DirectionsButton';

export function StationActions({ station }: { station: Station }): ReactNode {
  return <DirectionsButton to={station} />;
}
