import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockOf } from '../../../../domain/stations/station';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { MenuRow } from '../../../components/MenuRow';
import { StationRow } from '../../../components/stations/StationRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNearestUsable, useStationNetwork, useSurroundings } from '../../../hooks/useStations';
import { useLocationState } from '../../../hooks/useLocationState';
import { useText } from '../../../i18n/useText';
import { space } from '../../../styles/theme';

export function NearestStation(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  // Stations asks for the permission, where its use is plain to see.
  const surroundings = useSurroundings(useLocationState('never').position);
  const [station] = useNearestUsable(surroundings.position, surroundings, 1);
  const { stock } = useStationNetwork();
  if (!station) {
    return (
      <Card compact>
        <MenuRow
          icon="map-outline"
          title={t('stations.browse')}
          hint={t('stations.browseHint')}
          onPress={() => go.toTab('Stations')}
        />
      </Card>
    );
  }
  return (
    <View style={styles.section}>
      <Heading>{t('stations.nearest')}</Heading>
      <StationRow
        station={station}
        stock={stockOf(stock, station)}
        surroundings={surroundings}
        onPress={({ id }) => go.toStation(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.gap, marginBottom: -space.gap } });
