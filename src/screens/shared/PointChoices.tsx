import { useState, type ReactNode } from 'react';
import { nearestFirst } from '../../../domain/geo';
import type { PickupPoint } from '../../../domain/records/back-office';
import { placeName } from '../../../domain/stations/station';
import { Choices } from '../../components/Choices';
import { useText } from '../../i18n/useText';
import { locationState } from '../../services/locationService';

/** Ordered from where the rider was when the screen opened, so that the choice never moves under a thumb. */
export function useNearestPoints(points: PickupPoint[]): PickupPoint[] {
  const [{ position }] = useState(locationState.get);
  return position ? nearestFirst(points, position) : points;
}

interface Props {
  title: string;
  points: PickupPoint[];
  value: string | undefined;
  onChange(pointId: string): void;
}

export function PointChoices({ points, ...choice }: Props): ReactNode {
  const { language } = useText().format;
  return (
    <Choices
      options={points.map((point) => ({ id: point.id, name: placeName(point, language), hint: point.hours }))}
      {...choice}
    />
  );
}
