import type { TFunction } from 'i18next';
import type { Opening } from '../../../domain/hours';
import { stockLevel } from '../../../domain/stations/availability';
import type { Format } from '../../i18n/format';
import type { ColorName, Tone } from '../../styles/theme';
import type { Surroundings } from '../../types/surroundings';
import type { CountFacts, StationFacts } from './facts';

export const OPENING_COLORS: Record<Opening['state'], ColorName> = {
  open: 'good',
  closed: 'error',
  unknown: 'secondary',
};

export const RANGE_TONES = { beyond: 'error', barely: 'warning' } as const;

export function describeCount(charged: number | null, t: TFunction): string {
  if (charged === null) return t('stations.stockUnknown');
  return charged === 0 ? t('stations.noneCharged') : t('stations.charged', { count: charged });
}

/** Adds how far the battery will go, where that is known. */
export function withRange(label: string, rangeKm: number | null, t: TFunction): string {
  return rangeKm === null ? label : `${label} · ~${t('common.km', { value: Math.round(rangeKm) })}`;
}

function describeClosed(opening: Opening, t: TFunction): string {
  return t(
    opening.state === 'closed' && opening.isTemporary ? 'stations.temporarilyClosed' : 'stations.obstacle.closed',
  );
}

export function describeOpening(opening: Opening, now: number, t: TFunction, format: Format): string {
  if (opening.state === 'unknown') return t('stations.unknown');
  if (opening.state === 'open') {
    return opening.closesAt === null
      ? t('stations.alwaysOpen')
      : t('stations.openUntil', { time: format.upcoming(opening.closesAt, now) });
  }
  return opening.opensAt === null
    ? describeClosed(opening, t)
    : t('stations.closedUntil', { time: format.upcoming(opening.opensAt, now) });
}

export function countTone({ charged, obstacle, isCountOld }: CountFacts): Tone {
  if (isCountOld) return 'neutral';
  if (obstacle) return obstacle === 'empty' ? 'error' : 'neutral';
  return stockLevel(charged) === 'low' ? 'warning' : 'good';
}

/** The one thing to know before riding there, unless the count says it already. */
export function describeWarning(facts: StationFacts, t: TFunction): { text: string; color: ColorName } | null {
  const { obstacle, opening, range } = facts;
  if (obstacle === 'empty' || obstacle === 'unknownStock') return null;
  if (obstacle === 'closed') return { text: describeClosed(opening, t), color: 'error' };
  if (obstacle)
    return { text: t(`stations.obstacle.${obstacle}`), color: obstacle === 'outOfService' ? 'error' : 'warning' };
  return range && { text: t(`stations.shortRange.${range}`), color: RANGE_TONES[range] };
}

/** From the chosen place if there is one, and otherwise from the rider. */
export function describeDistance(
  { km, placeKm }: StationFacts,
  { outdatedFixAt }: Surroundings,
  t: TFunction,
  format: Format,
): string {
  if (placeKm !== null) return `${format.distance(placeKm)} ${t('stations.fromThere')}`;
  if (km === null) return '';
  return outdatedFixAt === null ? format.distance(km) : `${format.distance(km)} ${t('stations.fromLastFix')}`;
}

/** Always the rider's own ride. */
export function describeRide(
  { minutes }: StationFacts,
  { place, outdatedFixAt }: Surroundings,
  t: TFunction,
  format: Format,
): string {
  if (minutes === null || outdatedFixAt !== null) return '';
  return `~${format.duration(minutes)}${place ? ` ${t('stations.fromYou')}` : ''}`;
}
