import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { StationRow } from '../../../components/stations/StationRow';
import { useStationNetwork } from '../../../hooks/useStations';
import { space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';

interface Props {
  stations: readonly Station[];
  surroundings: Surroundings;
  onChoose(station: Station): void;
}

/** A few rows inside a sheet, lined up with its text. */
export function StationRows({ stations, surroundings, onChoose }: Props): ReactNode {
  const { stock } = useStationNetwork();
  return (
    <View style={styles.rows}>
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
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.page } });
