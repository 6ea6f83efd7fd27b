import { useState, type ReactNode } from 'react';
import type { Rental } from '../../../domain/records/rider';
import { placeName } from '../../../domain/stations/station';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ReturnCharges } from '../../components/records/ReturnCharges';
import { useCataloguePart } from '../../hooks/useCatalogue';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { sendAction } from '../../services/callService';
import type { StackProps } from '../../types/routes';
import { DirectionsButton } from '../shared/DirectionsButton';
import { Page, PendingPage } from '../shared/Page';
import { PointChoices, useNearestPoints } from '../shared/PointChoices';
import { BikeScanner } from './BikeScanner';

function ReturnSteps({ rental }: { rental: Rental }): ReactNode {
  const { t, format } = useText();
  const now = useNow();
  const { pickupPoint } = rental;
  const others = useCataloguePart('pickupPoints').value?.filter(
    ({ id, brandId }) => brandId === pickupPoint.brandId && id !== pickupPoint.id,
  );
  const points = useNearestPoints([pickupPoint, ...(others ?? [])]);
  const [pointId, setPointId] = useState(pickupPoint.id);
  const [scanning, setScanning] = useState(false);
  const point = points.find(({ id }) => id === pointId) ?? pickupPoint;

  if (scanning) {
    return (
      <Page key="scan" title={t('rental.return')}>
        <Notice
          tone="info"
          icon="location-outline"
          message={placeName(point, format.language)}
          action={{ label: t('profile.change'), onPress: () => setScanning(false) }}
        />
        <BikeScanner
          rental={rental}
          outcome="returned"
          send={(code) => sendAction('returnRental', { rentalId: rental.id, returnPointId: point.id, code })}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('rental.return')}
      footer={<Button icon="scan-outline" label={t('rental.scanToReturn')} onPress={() => setScanning(true)} />}
    >
      <ReturnCharges title={t('rental.chargesNow')} rental={rental} at={now} />
      <PointChoices title={t('rental.returnPoint')} points={points} value={point.id} onChange={setPointId} />
      <DirectionsButton kind="secondary" to={point} />
    </Page>
  );
}

export function ReturnScreen({ route }: StackProps<'Return'>): ReactNode {
  const { t } = useText();
  const { value: rental, failed } = useRecord('rentals', route.params.rentalId);
  return rental ? <ReturnSteps rental={rental} /> : <PendingPage title={t('rental.return')} failed={failed} />;
}
