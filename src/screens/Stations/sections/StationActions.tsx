import type { ReactNode } from 'react';
import { stationObstacle } from '../../../../domain/rentals/swaps';
import { isRiding } from '../../../../domain/rentals/timing';
import type { Station } from '../../../../domain/stations/station';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenRental } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { DirectionsButton } from '../../shared/DirectionsButton';

export function StationActions({
  station,
  charged,
  now,
}: {
  station: Station;
  charged: number | null;
  now: number;
}): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const hasBike = isRiding(useOpenRental().value);
  const obstacle = stationObstacle(station.hours, charged, now) ?? (hasBike ? null : 'not_riding');
  return (
    <>
      {obstacle && (
        <Text centered size="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {t(`reasons.${obstacle}`)}
        </Text>
      )}
      <ButtonPair>
        <Button
          kind="secondary"
          icon="swap-horizontal-outline"
          label={t('swaps.swap')}
          disabled={obstacle !== null}
          onPress={() => go.to('Swap', { stationId: station.id })}
        />
        <DirectionsButton to={station} />
      </ButtonPair>
    </>
  );
}
