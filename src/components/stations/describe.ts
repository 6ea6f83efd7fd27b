import type { TFunction } from 'i18next';
import { rideMinutes } from '../../../domain/geo';
import type { Opening } from '../../../domain/hours';
import type { Format } from '../../i18n/format';
import type { ColorName } from '../../styles/theme';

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

export function describeOpening(opening: Opening, now: number, t: TFunction, format: Format): string {
  if (opening.state === 'unknown') return t('stations.unknown');
  if (opening.state === 'open') {
    return opening.closesAt === null
      ? t('stations.alwaysOpen')
      : t('stations.openUntil', { time: format.upcoming(opening.closesAt, now) });
  }
  return opening.opensAt === null
    ? t('stations.closed')
    : t('stations.closedUntil', { time: format.upcoming(opening.opensAt, now) });
}

export function describeTrip(straightKm: number, t: TFunction, format: Format): string {
  return t('stations.trip', {
    distance: format.distance(straightKm),
    duration: format.duration(rideMinutes(straightKm)),
  });
}
