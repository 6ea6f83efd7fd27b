import type { ReactNode } from 'react';
import { stockOf } from '../../../../domain/stations/station';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBestStation } from '../../../hooks/useBestStation';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { AnswerCard } from '../../shared/AnswerCard';

export function NearestStation(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const { station, surroundings } = useBestStation();
  const { stock, isPartial, progress } = useStationNetwork();
  if (station) {
    return (
      <AnswerCard
        station={station}
        stock={stockOf(stock, station)}
        surroundings={surroundings}
        title={t('stations.nearest')}
        isNearest
        onPress={({ id }) => go.toStation(id)}
      />
    );
  }
  const isNoneUsable = surroundings.position !== null && !isPartial;
  return (
    <Card compact>
      <MenuRow
        icon="map-outline"
        title={t('stations.browse')}
        hint={t(isNoneUsable ? 'stations.noneUsable' : 'stations.browseHint')}
        onPress={() => go.toTab('Stations')}
      />
      {progress !== null && surroundings.isLive && <ProgressBar label={t('stations.loading')} share={progress} />}
    </Card>
  );
}
