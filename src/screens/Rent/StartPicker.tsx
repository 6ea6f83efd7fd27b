import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { startHours } from '../../../domain/rentals/timing';
import { bangkokDate, bangkokMidnight } from '../../../domain/time';
import { Card } from '../../components/Card';
import { DayPicker } from '../../components/DayPicker';
import { Heading } from '../../components/Heading';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n/useText';
import { colors, radii } from '../../styles/theme';

const WHEN = ['now', 'later'] as const;

export function StartPicker({
  value,
  onChange,
}: {
  value: number | null;
  onChange(startAt: number | null): void;
}): ReactNode {
  const { t, format } = useText();
  const hours = startHours(useNow());
  const hoursOn = (day: string): number[] => hours.filter((hour) => bangkokDate(hour) === day);

  function moveTo(day: string, from: number): void {
    const sameTime = from - bangkokMidnight(bangkokDate(from)) + bangkokMidnight(day);
    onChange(hoursOn(day).find((hour) => hour >= sameTime) ?? hours.at(-1) ?? null);
  }

  return (
    <>
      <Heading>{t('booking.start')}</Heading>
      <Segments
        label={t('booking.start')}
        options={WHEN}
        value={value === null ? 'now' : 'later'}
        nameOf={(when) => t(`booking.when.${when}`)}
        onChange={(when) => onChange(when === 'now' ? null : (value ?? hours[0] ?? null))}
      />
      {value !== null && (
        <Card compact>
          <DayPicker
            days={[...new Set(hours.map(bangkokDate))]}
            value={bangkokDate(value)}
            onChange={(day) => moveTo(day, value)}
          />
          <Heading>{t('booking.hour')}</Heading>
          <View role="radiogroup" aria-label={t('booking.hour')} style={styles.hours}>
            {hoursOn(bangkokDate(value)).map((hour) => (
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
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: { minWidth: '25%', borderRadius: radii.control },
  chosen: { backgroundColor: colors.action },
});
