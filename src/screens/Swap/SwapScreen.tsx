import { useState, type ReactNode } from 'react';
import { sameCode } from '../../../domain/codes';
import { formatThb } from '../../../domain/money';
import { Refusal } from '../../../domain/reasons';
import { swapsLeft } from '../../../domain/rentals/swaps';
import { placeName } from '../../../domain/stations/station';
import { Notice } from '../../components/Notice';
import { Scanner } from '../../components/scanner/Scanner';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenRental } from '../../hooks/useRecords';
import { useStationNetwork } from '../../hooks/useStations';
import { useText } from '../../i18n/useText';
import { sendAction } from '../../services/callService';
import { requireConnection } from '../../services/connectionService';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';

export function SwapScreen({ route, navigation }: StackProps<'Swap'>): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const { busy, run } = useAction();
  const [stationId, setStationId] = useState(route.params?.stationId);
  const rental = useOpenRental().value;
  const { stations } = useStationNetwork();
  const station = stations?.find(({ id }) => id === stationId);
  const [stationCode, setStationCode] = useState<string | null>(null);

  async function take(code: string): Promise<void> {
    requireConnection();
    if (stationCode === null || !stationId) {
      const scanned = stations?.find(({ qrCode }) => sameCode(code, qrCode));
      if (!scanned) throw new Refusal('wrong_station');
      setStationId(scanned.id);
      return setStationCode(code);
    }
    const swap = await sendAction('swapBattery', { stationId, stationCode, batteryCode: code });
    if (swap.state === 'pending_payment') navigation.replace('Checkout', { purpose: 'swap_fee', targetId: swap.id });
    else go.finishAt('SwapDetail', { swapId: swap.id });
  }

  const free = rental ? swapsLeft(rental) : 0;
  return (
    <Page title={station ? placeName(station, format.language) : t('swaps.title')}>
      {rental && (
        <Notice
          tone={free > 0 ? 'good' : 'warning'}
          message={
            free > 0 ? t('swaps.left', { count: free }) : t('swaps.costs', { fee: formatThb(rental.swapFeeThb) })
          }
        />
      )}
      <Scanner
        instruction={t(stationCode === null ? 'swaps.scanStation' : 'swaps.scanBattery')}
        codeName={t(stationCode === null ? 'swaps.stationCode' : 'swaps.batteryCode')}
        busy={busy}
        ignores={(code) => sameCode(code, stationCode)}
        onCode={(code) => run(() => take(code))}
      />
    </Page>
  );
}
