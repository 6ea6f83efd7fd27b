import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Station, Stock } from '../../../domain/stations/station';
import { describeWarning } from '../../components/stations/describe';
import { stationFacts, type StationFacts } from '../../components/stations/facts';
import { StationCard, type Caption } from '../../components/stations/StationCard';
import { useStationNetwork } from '../../hooks/useStations';
import { useText } from '../../i18n/useText';
import { sizes } from '../../styles/theme';
import type { Surroundings } from '../../types/surroundings';
import { DirectionsButton } from './DirectionsButton';

interface Props {
  station: Station;
  stock: Stock;
  surroundings: Surroundings;
  /** The caption when there is nothing to warn of. */
  title: string;
  /** No usable station is nearer the rider, so if this one is out of range, all are. */
  isNearest: boolean;
  pageLabel?: string;
  onPress(station: Station): void;
}

function captionOf(facts: StationFacts, { title, isNearest }: Props, isPartial: boolean, t: TFunction): Caption {
  if (isNearest && isPartial && !facts.obstacle) return { text: t('stations.nearestSoFar'), color: 'warning' };
  const isOutOfRange = facts.range === 'beyond' || (facts.km !== null && facts.minutes === null);
  if (isNearest && isOutOfRange && !facts.obstacle) return { text: t('stations.noneInRange'), color: 'error' };
  return describeWarning(facts, t) ?? { text: title, color: facts.obstacle ? 'error' : 'action' };
}

/** A recommended station, on Home and at the foot of the map. */
export const AnswerCard = memo(function AnswerCard(props: Props): ReactNode {
  const { t } = useText();
  const { isPartial } = useStationNetwork();
  const caption = captionOf(stationFacts(props.station, props.stock, props.surroundings), props, isPartial, t);
  // The button's icon gives way to the longer words that a place or an old fix puts beside it.
  const { place, outdatedFixAt } = props.surroundings;
  const isTight = useWindowDimensions().width < sizes.narrowPhone || place !== null || outdatedFixAt !== null;
  const action = (
    <DirectionsButton to={props.station} maxFontSizeMultiplier={1} {...(isTight && { icon: undefined })} />
  );
  return <StationCard {...props} caption={caption} action={action} />;
});
