import type { ReactNode } from 'react';
import { View } from 'react-native';
import { distanceKm } from '../../../../domain/geo';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { StationRow } from '../../../components/stations/StationRow';
import { Text } from '../../../components/Text';
import { useNearestUsable, useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import type { Surroundings } from '../../../types/surroundings';

const OFFERED = 3;
// Closer than this, the rider is on the way there. Further off, they are planning a trip to that area.
const ON_THE_WAY_KM = 5;

interface Props {
  station: Station;
  surroundings: Surroundings;
  onChoose(station: Station): void;
}

export function Alternatives({ station, surroundings, onChoose }: Props): ReactNode {
  const { t } = useText();
  const { position } = surroundings;
  const { stock } = useStationNetwork();
  const from = position && distanceKm(position, station) <= ON_THE_WAY_KM ? position : station;
  const others = useNearestUsable(from, surroundings, OFFERED + 1)
    .filter(({ id }) => id !== station.id)
    .slice(0, OFFERED);
  const title = from === station ? 'stations.nearStation' : 'stations.nearYou';
  return (
    <>
      <Text bold size="small" color="label">
        {t(others.length > 0 ? title : 'stations.noAlternative')}
      </Text>
      <View>
        {others.map((other) => (
          <StationRow
            key={other.id}
            station={other}
            stock={stockOf(stock, other)}
            surroundings={surroundings}
            onPress={onChoose}
          />
        ))}
      </View>
    </>
  );
}
