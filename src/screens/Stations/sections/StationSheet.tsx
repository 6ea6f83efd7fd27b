import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { whyUnusable } from '../../../../domain/stations/availability';
import { placeName, stockOf, type Station } from '../../../../domain/stations/station';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Sheet, type SheetFrame } from '../../../components/Sheet';
import {
  describeCount,
  describeOpening,
  describeTrip,
  OPENING_COLORS,
  RANGE_TONES,
} from '../../../components/stations/describe';
import { StockTile } from '../../../components/stations/StockTile';
import { useStationFacts } from '../../../components/stations/useStationFacts';
import { Text } from '../../../components/Text';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import type { Surroundings } from '../../../types/surroundings';
import { Alternatives } from './Alternatives';
import { StationActions } from './StationActions';
import { StationAddress } from './StationAddress';
import { WeekHours } from './WeekHours';

interface Props {
  station: Station;
  surroundings: Surroundings;
  frame: SheetFrame;
  onChoose(station: Station): void;
}

export function StationSheet({ station, surroundings, frame, onChoose }: Props): ReactNode {
  const { t, format } = useText();
  const { now } = surroundings;
  const stock = stockOf(useStationNetwork().stock, station);
  const facts = useStationFacts(station, stock, surroundings);
  const { charged, updatedAt, opening, km, range, doubtful } = facts;

  const closed = opening.state === 'closed';
  const obstacle = whyUnusable(station, stock, surroundings.position, now);
  const freshness = format.freshness(charged === null ? null : updatedAt, now, doubtful);

  return (
    <Sheet
      {...frame}
      title={placeName(station, format.language)}
      footer={<StationActions station={station} charged={charged} now={now} />}
    >
      <Row>
        <View style={styles.summary}>
          <Text bold aria-live="polite">
            {describeCount(charged, t)}
          </Text>
          {freshness !== '' && (
            <Text size="caption" color={doubtful ? 'warning' : 'secondary'}>
              {freshness}
            </Text>
          )}
          <Text bold size="small" color={OPENING_COLORS[opening.state]}>
            {describeOpening(opening, now, t, format)}
          </Text>
          {km !== null && (
            <Text size="small" color="label">
              {t('stations.estimate', { trip: describeTrip(km, t, format) })}
            </Text>
          )}
        </View>
        <StockTile charged={charged} closed={closed} />
      </Row>
      {range && <Notice tone={RANGE_TONES[range]} icon="battery-dead-outline" message={t(`stations.range.${range}`)} />}
      {obstacle === 'closesFirst' && <Notice tone="warning" message={t('stations.closesFirst')} />}
      {obstacle && <Alternatives station={station} surroundings={surroundings} onChoose={onChoose} />}
      <StationAddress station={station} />
      <WeekHours hours={station.hours} now={now} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
