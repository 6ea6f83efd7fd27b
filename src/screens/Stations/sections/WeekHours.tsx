import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weeklyHours, type TimeRange } from '../../../../domain/hours';
import { bangkokWeekday } from '../../../../domain/time';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n/useText';

const MIDNIGHT = 24 * 60;

function clock(minutes: number): string {
  const onClock = minutes > MIDNIGHT ? minutes - MIDNIGHT : minutes;
  return [Math.floor(onClock / 60), onClock % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function WeekHours({ hours, now }: { hours: string; now: number }): ReactNode {
  const { t, format } = useText();
  const today = bangkokWeekday(now);
  const describe = ({ from, to }: TimeRange): string =>
    to - from === MIDNIGHT ? t('stations.allDay') : `${clock(from)}–${clock(to)}`;
  const week = weeklyHours(hours);
  return (
    <View>
      <Text bold size="small" color="label">
        {t('stations.hours')}
      </Text>
      {!week && <Text size="small">{hours || t('stations.unknown')}</Text>}
      {week?.map((ranges, day) => (
        <Row key={day} style={styles.day}>
          <Text fill size="small" bold={day === today}>
            {format.weekday(day)}
          </Text>
          <Text size="small" bold={day === today}>
            {ranges.map(describe).join('\n') || t('stations.closed')}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ day: { alignItems: 'flex-start' } });
