import type { ReactNode } from 'react';
import { View } from 'react-native';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { Sheet, type SheetFrame } from '../../../components/Sheet';
import { StationRow } from '../../../components/stations/StationRow';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import type { Surroundings } from '../../../types/surroundings';

interface Props {
  stations: readonly Station[];
  surroundings: Surroundings;
  frame: SheetFrame;
  onChoose(station: Station): void;
}

export function SameSpotSheet({ stations, surroundings, frame, onChoose }: Props): ReactNode {
  const { t } = useText();
  const { stock } = useStationNetwork();
  return (
    <Sheet {...frame} title={t('stations.sameSpot', { size: stations.length })}>
      <View>
        {stations.map((station) => (
          <StationRow
            key={station.id}
            station={station}
            stock={stockOf(stock, station)}
            surroundings={surroundings}
            onPress={onChoose}
          />
        ))}
      </View>
    </Sheet>
  );
}
