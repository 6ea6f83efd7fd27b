import type { TFunction } from 'i18next';
import type { Point } from '../../../domain/geo';
import { areaLine } from '../../../domain/places/area-line';
import { placeAt, type Landmark } from '../../../domain/places/landmark';
import { placeName } from '../../../domain/stations/station';
import type { Format } from '../../i18n/format';

/** A point that has no name but its coordinates is called after its marker. */
export function describePlace(place: Landmark, t: TFunction, { language }: Format): string {
  return place.name === placeAt(place).name ? t('places.unnamed') : placeName(place, language);
}

export function describeArea(point: Point, t: TFunction, { language }: Format): string {
  const line = areaLine(point, language);
  if (!line) return '';
  return line.isNear ? t('places.near', { place: line.text }) : line.text;
}
