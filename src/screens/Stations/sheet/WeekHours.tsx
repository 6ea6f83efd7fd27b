import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weeklyHours, type TimeRange } from '../../../../domain/hours';
import { bangkokWeekday } from '../../../../domain/time';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n/useText';

const MIDNIGHT = 24 * 60;

/** Days that follow each other with the same hours. Monday is 0. */
interface Run {
  first: number;
  last: number;
  hours: string;
}

function clock(minutes: number): string {
  const onClock = minutes > MIDNIGHT ? minutes - MIDNIGHT : minutes;
  return [Math.floor(onClock / 60), onClock % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function foldDays(days: string[]): Run[] {
  const runs: Run[] = [];
  days.forEach((hours, day) => {
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = day;
    else runs.push({ first: day, last: day, hours });
  });
  return runs;
}

export function WeekHours({ hours, now }: { hours: string; now: number }): ReactNode {
  const { t, format } = useText();
  const today = bangkokWeekday(now);
  const week = weeklyHours(hours) ?? [];
  const describeRange = ({ from, to }: TimeRange): string =>
    to - from === MIDNIGHT ? t('stations.allDay') : `${clock(from)}–${clock(to)}`;
  const describeDay = (ranges: TimeRange[] | null): string =>
    ranges ? ranges.map(describeRange).join('\n') || t('stations.obstacle.closed') : t('stations.unknown');
  const runs = foldDays(week.map(describeDay));

  function describeDays({ first, last }: Run): string {
    if (runs.length === 1) return t('stations.everyDay');
    return first === last ? format.weekday(first) : `${format.weekday(first)} – ${format.weekday(last)}`;
  }

  return (
    <View>
      <Text bold size="small" color="label">
        {t('stations.hours')}
      </Text>
      {runs.map((run) => {
        const isToday = runs.length > 1 && run.first <= today && today <= run.last;
        return (
          <Row key={run.first} wrap style={styles.days}>
            <Text size="small" bold={isToday}>
              {describeDays(run)}
            </Text>
            <Text size="small" bold={isToday}>
              {run.hours}
            </Text>
          </Row>
        );
      })}
      {(week.includes(null) || week.every((ranges) => ranges?.length === 0)) && (
        <Text size="small" color="secondary">
          {hours || t('stations.unknown')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ days: { alignItems: 'flex-start', justifyContent: 'space-between' } });
