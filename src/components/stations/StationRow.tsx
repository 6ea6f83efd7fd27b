import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchResult } from '../../../domain/search';
import { areaOf } from '../../../domain/stations/area';
import { stationAddress, placeName, type Station, type Stock } from '../../../domain/stations/station';
import { useText } from '../../i18n/useText';
import { colors, radii, space } from '../../styles/theme';
import type { Surroundings } from '../../types/surroundings';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { describeTrip, OPENING_COLORS, RANGE_TONES } from './describe';
import { Highlighted } from './Highlighted';
import { StockTile } from './StockTile';
import { useStationFacts } from './useStationFacts';

type Highlight = SearchResult['highlight'];

interface Props {
  station: Station;
  stock: Stock;
  surroundings: Surroundings;
  highlight?: Highlight;
  closeMatch?: boolean;
  onPress(station: Station): void;
}

const noHighlight: Highlight = () => [];

/** The area, unless the match lies in a text that the row would otherwise not show. */
function secondLine(
  station: Station,
  area: string,
  nameMatches: boolean,
  highlight: Highlight,
): { text: string; ranges: ReturnType<Highlight> } {
  const candidates = nameMatches ? [area] : [area, station.name, station.nameEn, station.addressEn, station.address];
  for (const text of candidates) {
    const ranges = text ? highlight(text) : [];
    if (text && ranges.length > 0) return { text, ranges };
  }
  return { text: area, ranges: [] };
}

export const StationRow = memo(function StationRow({
  station,
  stock,
  surroundings,
  highlight = noHighlight,
  closeMatch,
  onPress,
}: Props): ReactNode {
  const { t, format } = useText();
  const { charged, opening, km, range, doubtful } = useStationFacts(station, stock, surroundings);
  const name = placeName(station, format.language);
  const nameRanges = highlight(name);
  const area = areaOf(stationAddress(station, format.language));
  const below = secondLine(station, area, nameRanges.length > 0, highlight);

  return (
    <Touch testID="station-row" onPress={() => onPress(station)} style={styles.row}>
      <View style={styles.words}>
        <Highlighted testID="station-name" bold numberOfLines={2} text={name} ranges={nameRanges} />
        {below.text !== '' && (
          <Highlighted size="small" color="secondary" numberOfLines={1} fromMatch={below.text !== area} {...below} />
        )}
        <Text size="small" color="label">
          <Text bold size="small" color={OPENING_COLORS[opening.state]}>
            {t(`stations.${opening.state}`)}
          </Text>
          {km !== null && ` · ${describeTrip(km, t, format)}`}
        </Text>
        {range && (
          <Text bold size="caption" color={RANGE_TONES[range]}>
            {t(`stations.range.${range}`)}
          </Text>
        )}
        {closeMatch && (
          <Text size="caption" color="secondary">
            {t('stations.closeMatch')}
          </Text>
        )}
        {doubtful && (
          <Text size="caption" color="warning">
            {t('stations.staleCount')}
          </Text>
        )}
      </View>
      <StockTile charged={charged} closed={opening.state === 'closed'} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.wideGap,
    marginBottom: space.gap,
    padding: space.wideGap,
    paddingLeft: space.page,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
