import type { ReactNode } from 'react';
import type { Station } from '../../../../domain/stations/station';
import { Sheet, type SheetFrame } from '../../../components/Sheet';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import type { Surroundings } from '../../../types/surroundings';
import { StationRows } from './StationRows';

interface Props {
  ids: readonly string[];
  surroundings: Surroundings;
  frame: SheetFrame;
  onChoose(station: Station): void;
}

export function SameSpotSheet({ ids, frame, ...rows }: Props): ReactNode {
  const { t } = useText();
  const stations = useStationNetwork().stations?.filter(({ id }) => ids.includes(id)) ?? [];
  return (
    <Sheet {...frame} title={t('stations.sameSpot', { size: stations.length })}>
      <StationRows stations={stations} {...rows} />
    </Sheet>
  );
}
