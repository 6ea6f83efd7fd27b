import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeName, type Station, type Stock } from '../../../domain/stations/station';
import { useText } from '../../i18n/useText';
import { colors, COMPACT_TEXT, radii, shadows, space, type ColorName } from '../../styles/theme';
import type { Surroundings } from '../../types/surroundings';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { describeRide } from './describe';
import { stationFacts } from './facts';
import { StockTile } from './StockTile';

export interface Caption {
  text: string;
  color: ColorName;
}

interface Props {
  station: Station;
  stock: Stock;
  surroundings: Surroundings;
  /** Why this station is offered. */
  caption: Caption;
  /** Such as "2/5". */
  pageLabel?: string;
  action: ReactNode;
  onPress(station: Station): void;
}

/** One station as an answer: how many, how far, how long, and the way there. */
export function StationCard({ station, stock, surroundings, caption, pageLabel, action, onPress }: Props): ReactNode {
  const { t, format } = useText();
  const facts = stationFacts(station, stock, surroundings);
  const { charged, obstacle, isCountOld } = facts;
  const km = facts.placeKm ?? facts.km;
  const isFromOldFix = facts.placeKm === null && surroundings.outdatedFixAt !== null;
  const measuredFrom = surroundings.place ? t('stations.fromThere') : '';
  const below = isFromOldFix ? t('stations.fromLastFix') : describeRide(facts, surroundings, t, format) || measuredFrom;
  return (
    <View testID="station-card" style={styles.card}>
      <Touch onPress={() => onPress(station)}>
        <Row>
          <Text
            bold
            fill
            size="caption"
            color={caption.color}
            numberOfLines={caption.color === 'error' ? 2 : 1}
            {...COMPACT_TEXT}
          >
            {caption.text}
          </Text>
          <Text size="caption" color="secondary" {...COMPACT_TEXT}>
            {pageLabel}
          </Text>
        </Row>
        <Text testID="card-name" bold numberOfLines={1} {...COMPACT_TEXT}>
          {placeName(station, format.language)}
        </Text>
      </Touch>
      <Row>
        <StockTile charged={charged} obstacle={obstacle} isCountOld={isCountOld} />
        <View style={styles.trip}>
          <Text bold size="title" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {km === null ? '' : format.distance(km)}
          </Text>
          {below !== '' && (
            <Text size="caption" color={isFromOldFix ? 'warning' : 'label'} maxFontSizeMultiplier={1.1}>
              {below}
            </Text>
          )}
        </View>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.tight,
    padding: space.wideGap,
    paddingTop: space.tight + 2,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  trip: { flex: 1 },
});
