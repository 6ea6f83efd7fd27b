import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Highlight } from '../../../domain/search/highlight';
import { placeName, type Station, type Stock } from '../../../domain/stations/station';
import { useText } from '../../i18n/useText';
import { colors, listRow } from '../../styles/theme';
import type { Surroundings } from '../../types/surroundings';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { describeDistance, describeRide, describeWarning } from './describe';
import { describeArea } from './describePlace';
import { stationFacts } from './facts';
import { Highlighted } from './Highlighted';
import { StockTile } from './StockTile';

interface Props {
  station: Station;
  stock: Stock;
  surroundings: Surroundings;
  highlight?: Highlight;
  isCloseMatch?: boolean;
  onPress(station: Station): void;
}

const NAME_LINES = 2;
const noHighlight: Highlight = () => [];

/** The area, unless the match lies in a text that the row would otherwise not show. */
function lastLine(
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

export const StationRow = memo(function StationRow(props: Props): ReactNode {
  const { station, stock, surroundings, highlight = noHighlight, isCloseMatch, onPress } = props;
  const { t, format } = useText();
  const facts = stationFacts(station, stock, surroundings);
  const { charged, obstacle, isCountOld } = facts;
  const name = placeName(station, format.language);
  const nameRanges = highlight(name);
  const area = describeArea(station, t, format);
  const below = lastLine(station, area, nameRanges.length > 0, highlight);
  const warning = describeWarning(facts, t);
  const trip = [describeDistance(facts, surroundings, t, format), describeRide(facts, surroundings, t, format)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touch testID="station-row" onPress={() => onPress(station)} style={[styles.row, obstacle && styles.dimmed]}>
      <View style={styles.words}>
        <Highlighted
          testID="station-name"
          bold={!obstacle}
          color={obstacle ? 'secondary' : 'text'}
          numberOfLines={Math.round(NAME_LINES * PixelRatio.getFontScale())}
          text={name}
          ranges={nameRanges}
        />
        {trip !== '' && (
          <Text size="small" color={obstacle ? 'secondary' : 'label'}>
            {trip}
          </Text>
        )}
        <Highlighted size="caption" color="secondary" numberOfLines={1} fromMatch={below.text !== area} {...below}>
          {warning && <Text bold size="caption" color={warning.color}>{`${warning.text} · `}</Text>}
          {isCloseMatch && `${t('stations.closeMatch')} · `}
        </Highlighted>
      </View>
      <StockTile charged={charged} obstacle={obstacle} isCountOld={isCountOld} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: { ...listRow, backgroundColor: colors.card },
  dimmed: { backgroundColor: colors.page },
  words: { flex: 1 },
});
