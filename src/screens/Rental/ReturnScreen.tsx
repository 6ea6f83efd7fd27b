import { useState, type ReactNode } from 'react';
import { distanceKm } from '../../../domain/geo';
import type { PickupPoint } from '../../../domain/records/back-office';
import type { Rental } from '../../../domain/records/rider';
import { returnCharges } from '../../../domain/rentals/charges';
import { nearbyPoint } from '../../../domain/rentals/offers';
import { unconfirmedCause } from '../../../domain/rentals/returns';
import { placeName } from '../../../domain/stations/station';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { chargeLines, ReturnCharges } from '../../components/records/ReturnCharges';
import { useCataloguePart } from '../../hooks/useCatalogue';
import { useLocationState } from '../../hooks/useLocationState';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useReturnRental } from '../../hooks/useRentalActions';
import { useText } from '../../i18n/useText';
import { turnOnLocation, type LocationState } from '../../services/locationService';
import { showToast } from '../../services/toastService';
import type { StackProps } from '../../types/routes';
import { DirectionsButton } from '../shared/DirectionsButton';
import { Page, PendingPage } from '../shared/Page';
import { PointChoices } from '../shared/PointChoices';
import { BikeScanPage } from './BikeScanPage';

function UnconfirmedNotice({ point, location }: { point: PickupPoint; location: LocationState }): ReactNode {
  const { t, format } = useText();
  const position = location.outdatedFixAt === null ? location.position : null;
  const cause = unconfirmedCause(point, position, useNow());
  if (!cause) return null;

  async function turnOn(): Promise<void> {
    if (!(await turnOnLocation())) showToast('info', t('stations.allowLocation'));
  }
  const distance = position ? format.distance(distanceKm(position, point)) : '';
  return (
    <Notice
      tone="warning"
      message={`${t(`rental.unconfirmedCauses.${cause}`, { distance })} ${t('rental.willHold')}`}
      action={cause === 'no_position' ? { label: t('rental.useLocation'), onPress: turnOn } : undefined}
    />
  );
}

function ReturnSteps({ rental }: { rental: Rental }): ReactNode {
  const { t, format } = useText();
  const location = useLocationState('once');
  const { pickupPoint } = rental;
  const listed = useCataloguePart('pickupPoints').value?.filter(({ brandId }) => brandId === pickupPoint.brandId) ?? [];
  const origin = listed.find(({ id }) => id === pickupPoint.id) ?? pickupPoint;
  const points = [origin, ...listed.filter((other) => other !== origin)];
  const [chosenId, setChosenId] = useState<string>();
  const [isScanning, setScanning] = useState(false);
  const point = points.find(({ id }) => id === chosenId) ?? nearbyPoint(points, location.position) ?? origin;
  const request = useReturnRental(rental, point.id);
  // To the second, since one second past the due time costs a day.
  const charges = { ...rental, ...returnCharges(rental, useNow(1000)) };

  function startScan(): void {
    setChosenId(point.id);
    setScanning(true);
  }

  const changePoint = { label: t('profile.change'), onPress: () => setScanning(false) };
  if (isScanning) {
    const summary = [...chargeLines(charges, t).map((line) => line.join(': ')), placeName(point, format.language)];
    return (
      <BikeScanPage
        title={t('rental.return')}
        rental={rental}
        request={request}
        steps={{ wrong_return_point: changePoint }}
        after={<UnconfirmedNotice point={point} location={location} />}
      >
        <Notice tone={charges.extraFeeThb > 0 ? 'warning' : 'info'} message={summary.join('\n')} action={changePoint} />
      </BikeScanPage>
    );
  }
  const footer = (
    <>
      <UnconfirmedNotice point={point} location={location} />
      <Button icon="scan-outline" label={t('rental.scanToReturn')} onPress={startScan} />
    </>
  );
  return (
    <Page title={t('rental.return')} footer={footer}>
      <Card compact title={t('rental.chargesNow')}>
        <ReturnCharges {...charges} />
      </Card>
      <Heading>{t('rental.returnPoint')}</Heading>
      <PointChoices
        label={t('rental.returnPoint')}
        points={points}
        position={location.position}
        value={point.id}
        onChange={setChosenId}
      />
      <DirectionsButton kind="secondary" to={point} />
    </Page>
  );
}

export function ReturnScreen({ route }: StackProps<'Return'>): ReactNode {
  const { t } = useText();
  const { value: rental, failed } = useRecord('rentals', route.params.rentalId);
  return rental ? <ReturnSteps rental={rental} /> : <PendingPage title={t('rental.return')} failed={failed} />;
}
