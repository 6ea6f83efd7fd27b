import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Stock } from '../../../../domain/stations/station';
import { describeOpening, OPENING_COLORS, RANGE_TONES } from '../../../components/stations/describe';
import { describePlace } from '../../../components/stations/describePlace';
import type { StationFacts } from '../../../components/stations/facts';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n/useText';
import type { ColorName } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';

interface Props {
  facts: StationFacts;
  stock: Stock;
  surroundings: Surroundings;
}

/** Whether it is open, what stands in the way, and how far the count can be trusted. */
export function StationStatus({ facts, stock, surroundings: { place, now } }: Props): ReactNode {
  const { t, format } = useText();
  const { charged, obstacle, opening, range, placeKm, isCountOld } = facts;
  const lines: [text: string, color: ColorName][] = [];
  if (obstacle === 'outOfService') lines.push([t('stations.obstacle.outOfService'), 'error']);
  else lines.push([describeOpening(opening, now, t, format), OPENING_COLORS[opening.state]]);
  if (obstacle === 'silent' || obstacle === 'closesFirst') lines.push([t(`stations.obstacle.${obstacle}`), 'warning']);
  if (range) lines.push([t(`stations.range.${range}`), RANGE_TONES[range]]);

  const notes = [format.freshness(charged === null ? null : stock.updatedAt, now, isCountOld)];
  if (place && placeKm !== null) {
    notes.unshift(
      t('stations.fromPlace', { distance: format.distance(placeKm), place: describePlace(place, t, format) }),
    );
  }
  return (
    <View>
      {lines.map(([text, color]) => (
        <Text key={text} bold size="small" color={color}>
          {text}
        </Text>
      ))}
      <Text size="caption" color={isCountOld ? 'warning' : 'secondary'}>
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
