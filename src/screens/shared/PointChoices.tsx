import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { distanceKm, nearestFirst, type Point } from '../../../domain/geo';
import { openingAt } from '../../../domain/hours';
import type { PickupPoint } from '../../../domain/records/back-office';
import { placeName } from '../../../domain/stations/station';
import { Choices } from '../../components/Choices';
import { pointAddress } from '../../components/records/describe';
import { describeOpening } from '../../components/stations/describe';
import { useNow } from '../../hooks/useNow';
import type { Format } from '../../i18n/format';
import { useText } from '../../i18n/useText';

/** How far a point is, and whether it is open. */
export function describePoint(
  point: PickupPoint,
  position: Point | null,
  now: number,
  { t, format }: { t: TFunction; format: Format },
): string {
  const opening = openingAt(point.hours, now);
  const hours = (opening.state === 'unknown' && point.hours) || describeOpening(opening, now, t, format);
  return position ? `${format.distance(distanceKm(position, point))} · ${hours}` : hours;
}

interface Props {
  label: string;
  points: PickupPoint[];
  position: Point | null;
  value: string | undefined;
  onChange(pointId: string): void;
}

export function PointChoices({ points, position, ...choice }: Props): ReactNode {
  const wording = useText();
  const now = useNow();
  // Ordered from the first position that is known, so that the choice does not keep moving under a thumb.
  const [origin, setOrigin] = useState(position);
  if (!origin && position) setOrigin(position);
  const { language } = wording.format;
  const options = (origin ? nearestFirst(points, origin) : points).map((point) => ({
    id: point.id,
    name: placeName(point, language),
    hint: [pointAddress(point, language), describePoint(point, position, now, wording)].filter(Boolean).join('\n'),
  }));
  return <Choices options={options} {...choice} />;
}
