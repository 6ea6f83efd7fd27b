import type { ReactNode } from 'react';
import { laterStarts } from '../../../domain/rentals/starts';
import { bangkokDate, bangkokMidnight } from '../../../domain/time';
import { ChoiceGrid } from '../../components/ChoiceGrid';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n/useText';

const WHEN = ['earliest', 'later'] as const;

const dayOf = (epochMs: number): number => bangkokMidnight(bangkokDate(epochMs));

interface Props {
  /** The pickup point's opening hours. */
  hours: string;
  earliest: number;
  /** Null is the earliest. */
  value: number | null;
  onChange(startAt: number | null): void;
}

export function StartPicker({ hours, earliest, value, onChange }: Props): ReactNode {
  const { t, format } = useText();
  const starts = laterStarts(hours, useNow());
  const startsOn = (day: number): number[] => starts.filter((start) => dayOf(start) === day);

  function moveTo(day: number, from: number): void {
    const sameTime = from - dayOf(from) + day;
    onChange(startsOn(day).find((start) => start >= sameTime) ?? startsOn(day).at(-1) ?? null);
  }

  return (
    <>
      <Segments
        label={t('booking.start')}
        options={WHEN}
        value={value === null ? 'earliest' : 'later'}
        nameOf={(when) => t(`booking.when.${when}`)}
        onChange={(when) => onChange(when === 'earliest' ? null : (value ?? starts[0] ?? null))}
      />
      {value === null ? (
        <Text centered>{format.dateTime(earliest)}</Text>
      ) : (
        <>
          <ChoiceGrid
            title={t('booking.day')}
            options={[...new Set(starts.map(dayOf))]}
            value={dayOf(value)}
            nameOf={(day) => format.shortDate(day).replace(' ', '\n')}
            fullNameOf={format.date}
            onChange={(day) => moveTo(day, value)}
          />
          <ChoiceGrid
            title={t('booking.hour')}
            options={startsOn(dayOf(value))}
            value={value}
            nameOf={format.time}
            onChange={onChange}
          />
        </>
      )}
    </>
  );
}
