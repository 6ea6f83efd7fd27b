import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { laterStarts } from '../../../domain/rentals/starts';
import { bangkokDate, bangkokMidnight } from '../../../domain/time';
import { DayPicker } from '../../components/DayPicker';
import { Heading } from '../../components/Heading';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n/useText';
import { colors, radii } from '../../styles/theme';

const WHEN = ['earliest', 'later'] as const;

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
  const startsOn = (day: string): number[] => starts.filter((start) => bangkokDate(start) === day);

  function moveTo(day: string, from: number): void {
    const sameTime = from - bangkokMidnight(bangkokDate(from)) + bangkokMidnight(day);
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
      <Text bold centered color="action">
        {format.dateTime(value ?? earliest)}
      </Text>
      {value !== null && (
        <>
          <DayPicker
            days={[...new Set(starts.map(bangkokDate))]}
            value={bangkokDate(value)}
            onChange={(day) => moveTo(day, value)}
          />
          <Heading>{t('booking.hour')}</Heading>
          <View role="radiogroup" aria-label={t('booking.hour')} style={styles.hours}>
            {startsOn(bangkokDate(value)).map((hour) => (
              <Touch
                key={hour}
                role="radio"
                aria-checked={hour === value}
                onPress={() => onChange(hour)}
                style={[styles.hour, hour === value && styles.chosen]}
              >
                <Text bold centered size="small" color={hour === value ? 'onAction' : 'text'}>
                  {format.time(hour)}
                </Text>
              </Touch>
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: { minWidth: '25%', borderRadius: radii.control },
  chosen: { backgroundColor: colors.action },
});
