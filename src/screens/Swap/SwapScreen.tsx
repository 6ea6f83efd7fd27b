import { useState, type ReactNode } from 'react';
import { sameCode } from '../../../domain/codes';
import { formatThb } from '../../../domain/money';
import { Refusal } from '../../../domain/reasons';
import { swapsLeft } from '../../../domain/rentals/swaps';
import { isRiding } from '../../../domain/rentals/timing';
import { placeName, type Station } from '../../../domain/stations/station';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenRental } from '../../hooks/useRecords';
import { useRequest } from '../../hooks/useRequest';
import { useStationNetwork } from '../../hooks/useStations';
import { useSwapBattery } from '../../hooks/useSwapActions';
import { useText } from '../../i18n/useText';
import { requireConnection } from '../../services/connectionService';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';
import { ScanPage } from '../shared/ScanPage';

interface Cabinet {
  code: string;
  /** Missing when this device does not know the code. */
  station: Station | undefined;
}

export function SwapScreen({ route, navigation }: StackProps<'Swap'>): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const rental = useOpenRental().value;
  const { stations } = useStationNetwork();
  const [cabinet, setCabinet] = useState<Cabinet>();
  const [refusedCode, setRefusedCode] = useState<string>();
  const expected = stations?.find(({ id }) => id === route.params?.stationId);

  const identify = useRequest(async (code: string) => {
    requireConnection();
    const station = sameCode(code, expected?.qrCode)
      ? expected
      : stations?.find(({ qrCode }) => sameCode(code, qrCode));
    // A code that no station has is most often a battery's. Given twice, it may be a new station's: the server decides.
    if (stations && !station && !sameCode(code, refusedCode)) {
      setRefusedCode(code);
      throw new Refusal('wrong_station');
    }
    setCabinet({ code, station });
  });
  const swap = useSwapBattery(({ id, state }) => {
    if (state === 'pending_payment') navigation.replace('Checkout', { purpose: 'swap_fee', targetId: id });
    else go.finishAt('SwapDetail', { swapId: id });
  });

  if (rental !== undefined && !isRiding(rental)) {
    return (
      <Page title={t('swaps.title')}>
        <EmptyState
          icon="key-outline"
          title={t('swaps.noBike')}
          hint={t('reasons.not_riding')}
          action={{ label: t('common.toHome'), onPress: () => go.toTab('Home') }}
        />
      </Page>
    );
  }

  function take(code: string): void {
    if (cabinet) swap.send({ stationId: cabinet.station?.id, stationCode: cabinet.code, batteryCode: code });
    else identify.send(code);
  }

  const station = cabinet ? cabinet.station : expected;
  const name = station && placeName(station, format.language);
  const startOver = { label: t('swaps.rescanStation'), onPress: () => setCabinet(undefined) };
  const free = rental ? swapsLeft(rental) : 0;
  return (
    <ScanPage
      title={name ?? t('swaps.title')}
      reference={[station && `${name} (${station.id})`, rental?.pickupCode].filter(Boolean).join('\n')}
      instruction={t(cabinet ? 'swaps.scanBattery' : 'swaps.scanStation')}
      codeName={t(cabinet ? 'swaps.batteryCode' : 'swaps.stationCode')}
      request={cabinet ? swap : identify}
      steps={cabinet && { wrong_station: startOver, wrong_battery: startOver }}
      ignores={(code) => sameCode(code, cabinet?.code)}
      onCode={take}
    >
      {rental && (
        <Notice
          tone={free > 0 ? 'good' : 'warning'}
          message={
            free > 0 ? t('swaps.left', { count: free }) : t('swaps.costs', { fee: formatThb(rental.swapFeeThb) })
          }
        />
      )}
      {rental?.pendingSwapId && !swap.busy && <Notice tone="info" message={t('swaps.replaces')} />}
    </ScanPage>
  );
}
