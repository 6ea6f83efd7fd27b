import dayjs from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import type { TFunction } from 'i18next';
import type { Language } from '../../domain/language';
import { withThousands } from '../../domain/money';
import { bangkokClock, DAY_MS, MINUTE_MS } from '../../domain/time';

dayjs.extend(buddhistEra);

const A_MONDAY = Date.parse('2024-01-01T12:00:00+07:00');

export interface Format {
  language: Language;
  time(epochMs: number): string;
  date(epochMs: number): string;
  /** As a rider would type it. */
  numericDate(epochMs: number): string;
  month(epochMs: number): string;
  shortMonth(epochMs: number): string;
  year(epochMs: number): string;
  dateTime(epochMs: number): string;
  /** The time, with its weekday unless that is today. */
  upcoming(epochMs: number, now: number): string;
  /** Monday is 0. */
  weekday(day: number): string;
  shortWeekday(day: number): string;
  /** How old a reading is, and whether it may be out of date. Empty when there is nothing to say. */
  freshness(updatedAt: number | null, now: number, doubtful: boolean): string;
  kg(value: number): string;
  duration(minutes: number): string;
  /** Minutes and seconds. */
  countdown(ms: number): string;
  distance(km: number): string;
}

export function createFormat(language: Language, t: TFunction): Format {
  const year = language === 'th' ? 'BBBB' : 'YYYY';
  const as = (pattern: string) => (epochMs: number) => bangkokClock(epochMs).locale(language).format(pattern);
  const dateTime = as(`D MMM ${year} HH:mm`);

  function duration(total: number): string {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return t('common.minutes', { minutes });
    return t('common.hours', { hours }) + (minutes > 0 && hours < 10 ? ` ${duration(minutes)}` : '');
  }

  function age(epochMs: number, now: number): string {
    const minutes = Math.floor((now - epochMs) / MINUTE_MS);
    if (minutes < 1) return t('common.justNow');
    return now - epochMs < DAY_MS ? t('common.ago', { duration: duration(minutes) }) : dateTime(epochMs);
  }

  return {
    language,
    time: as('HH:mm'),
    date: as(`D MMM ${year}`),
    numericDate: as(`DD/MM/${year}`),
    month: as(`MMMM ${year}`),
    shortMonth: as('MMM'),
    year: as(year),
    dateTime,
    upcoming: (epochMs, now) =>
      as(bangkokClock(epochMs).date() === bangkokClock(now).date() ? 'HH:mm' : 'ddd HH:mm')(epochMs),
    weekday: (day) => as('dddd')(A_MONDAY + day * DAY_MS),
    shortWeekday: (day) => as('dd')(A_MONDAY + day * DAY_MS),
    kg: (value) => t('savings.kg', { value: withThousands(value, 3) }),
    freshness(updatedAt, now, doubtful) {
      const updated = updatedAt !== null && t('stations.updated', { age: age(updatedAt, now) });
      return [updated, doubtful && t('common.stale')].filter(Boolean).join(' · ');
    },
    duration,
    countdown(ms) {
      const seconds = Math.max(0, Math.ceil(ms / 1000));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
    distance(km) {
      const metres = Math.round(km * 100) * 10;
      return metres < 1000
        ? t('common.metres', { value: metres })
        : t('common.km', { value: withThousands(km, km < 99.95 ? 1 : 0) });
    },
  };
}
