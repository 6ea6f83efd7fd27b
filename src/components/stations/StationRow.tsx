import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeName, type Station, type Stock } from '../../../domain/stations/station';
import { useText } from '../../i18n/useText';
import { colors, listRow, sizes } from '../../styles/theme';
import type { Surroundings } from '../../types/surroundings';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { describeDistance, describeRide, describeWarning } from './describe';
import { describeArea } from './describePlace';
import { stationFacts } from './facts';
import { StationWords } from './StationWords';
import { StockTile } from './StockTile';

interface Props {
  station: Station;
  stock: Stock;
  surroundings: Surroundings;
  isCloseMatch?: boolean;
  onPress(station: Station): void;
}

export const StationRow = memo(function StationRow(props: Props): ReactNode {
  const { station, stock, surroundings, isCloseMatch, onPress } = props;
  const { t, format } = useText();
  const facts = stationFacts(station, stock, surroundings);
  const { charged, obstacle, isCountOld } = facts;
  const name = placeName(station, format.language);
  const area = describeArea(station, t, format);
  const warning = describeWarning(facts, t);
  const trip = [describeDistance(facts, surroundings, t, format), describeRide(facts, surroundings, t, format)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touch testID="station-row" onPress={() => onPress(station)} style={[styles.row, obstacle && styles.dimmed]}>
      <View style={styles.words}>
        <StationWords
          station={station}
          name={name}
          area={area}
          isDimmed={obstacle !== null}
          trip={
            trip !== '' && (
              <Text size="small" color={obstacle ? 'secondary' : 'label'}>
                {trip}
              </Text>
            )
          }
          remarks={
            <>
              {warning && <Text bold size="caption" color={warning.color}>{`${warning.text} · `}</Text>}
              {isCloseMatch && `${t('stations.closeMatch')} · `}
            </>
          }
        />
      </View>
      <StockTile charged={charged} obstacle={obstacle} isCountOld={isCountOld} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: { ...listRow, minHeight: sizes.stationRow, backgroundColor: colors.card },
  dimmed: { backgroundColor: colors.page },
  words: { flex: 1 },
});
