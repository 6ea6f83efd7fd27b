import type { ReactNode } from 'react';
import type { Station } from '../../../../domain/stations/station';
import { Notice } from '../../../components/Notice';
import { Sheet, type SheetFrame } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useNearestUsable } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import type { Surroundings } from '../../../types/surroundings';
import { StationRows } from './StationRows';
import { ALTERNATIVES_OFFERED } from './useAlternatives';

interface Props {
  isGone: boolean;
  surroundings: Surroundings;
  frame: SheetFrame;
  onChoose(station: Station): void;
}

/** For a link to a station that is newer than the list, or has been removed. */
export function UnlistedSheet({ isGone, surroundings, frame, onChoose }: Props): ReactNode {
  const { t } = useText();
  const others = useNearestUsable(isGone ? surroundings.position : null, surroundings, ALTERNATIVES_OFFERED);
  return (
    <Sheet {...frame} title={t('stations.station')}>
      {isGone && <Notice tone="warning" message={t('stations.gone')} />}
      {!isGone && !surroundings.isLive && <Notice tone="neutral" message={t('common.loadFailedHint')} />}
      {!isGone && surroundings.isLive && <Skeleton />}
      {others.length > 0 && (
        <>
          <Text bold size="small" color="label">
            {t('stations.nearYou')}
          </Text>
          <StationRows stations={others} surroundings={{ ...surroundings, place: null }} onChoose={onChoose} />
        </>
      )}
    </Sheet>
  );
}
