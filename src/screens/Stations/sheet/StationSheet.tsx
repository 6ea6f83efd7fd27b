import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { swapObstacle } from '../../../../domain/rentals/swaps';
import { isRiding } from '../../../../domain/rentals/timing';
import { placeName, stockOf, type Station } from '../../../../domain/stations/station';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Row } from '../../../components/Row';
import { Sheet, type SheetFrame } from '../../../components/Sheet';
import { stationFacts } from '../../../components/stations/facts';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenRental } from '../../../hooks/useRecords';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';
import { DirectionsButton } from '../../shared/DirectionsButton';
import { Help } from '../../shared/Help';
import { GoToButton } from './GoToButton';
import { ShareButton } from './ShareButton';
import { StarButton } from './StarButton';
import { StationAddress } from './StationAddress';
import { StationFigures } from './StationFigures';
import { StationRows } from './StationRows';
import { StationStatus } from './StationStatus';
import { useAlternatives } from './useAlternatives';
import { WeekHours } from './WeekHours';

const AT_STATION_KM = 0.1;
// Any larger, and the footer's two buttons would stack and fill the sheet.
const FOOTER_TEXT = { maxFontSizeMultiplier: 1.2 };

interface Props {
  station: Station;
  surroundings: Surroundings;
  frame: SheetFrame;
  onChoose(station: Station): void;
}

export function StationSheet({ station, surroundings, frame, onChoose }: Props): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const name = placeName(station, format.language);
  const stock = stockOf(useStationNetwork().stock, station);
  const facts = stationFacts(station, stock, surroundings);
  const alternatives = useAlternatives(facts.obstacle ? station : null, surroundings);
  const [best] = alternatives.stations;

  const hasBike = isRiding(useOpenRental().value);
  const service = { active: stock.isInService, hours: station.hours, chargedAvailable: stock.charged };
  const swapRefusal = swapObstacle(service, surroundings.now) ?? (hasBike ? null : 'not_riding');
  const isFixOutdated = surroundings.outdatedFixAt !== null;
  const isSwapNext = !swapRefusal && !isFixOutdated && facts.km !== null && facts.km <= AT_STATION_KM;
  const swap = {
    icon: 'swap-horizontal-outline',
    label: t('swaps.swap'),
    disabled: swapRefusal !== null,
    onPress: () => go.to('Swap', { stationId: station.id }),
  } as const;

  const footer = best ? (
    <GoToButton station={best} surroundings={alternatives.surroundings} onChoose={onChoose} />
  ) : (
    <ButtonPair>
      {!isSwapNext && <Button kind="secondary" {...swap} {...FOOTER_TEXT} />}
      <DirectionsButton to={station} kind={isSwapNext || facts.obstacle ? 'secondary' : 'primary'} {...FOOTER_TEXT} />
      {isSwapNext && <Button {...swap} {...FOOTER_TEXT} />}
    </ButtonPair>
  );
  const help = <Help look="link" reference={`${name} (${station.id})`} />;
  const measuredFrom = alternatives.surroundings.place ? 'stations.nearStation' : 'stations.nearYou';

  return (
    <Sheet {...frame} title={name} action={<StarButton stationId={station.id} />} footer={footer}>
      <StationFigures facts={facts} isFixOutdated={isFixOutdated} />
      <StationStatus facts={facts} stock={stock} surroundings={surroundings} />
      <Row wrap style={styles.links}>
        {best && <Button kind="link" {...swap} />}
        {best && <DirectionsButton kind="link" to={station} />}
        <ShareButton station={station} />
        {!best && help}
      </Row>
      {swapRefusal === 'not_riding' && (
        <Text size="caption" color="secondary">
          {t('reasons.not_riding')}
        </Text>
      )}
      {facts.obstacle && (
        <Text bold size="small" color="label">
          {t(best ? measuredFrom : 'stations.noAlternative')}
        </Text>
      )}
      {best && <StationRows {...alternatives} onChoose={onChoose} />}
      <StationAddress station={station} />
      <WeekHours hours={station.hours} now={surroundings.now} />
      {best && help}
    </Sheet>
  );
}

const styles = StyleSheet.create({ links: { columnGap: 0, margin: -space.gap } });
