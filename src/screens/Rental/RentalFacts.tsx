import type { ReactNode } from 'react';
import type { PickupPoint } from '../../../domain/records/back-office';
import type { Rental } from '../../../domain/records/rider';
import { riddenKm } from '../../../domain/rentals/savings';
import { swapsLeft } from '../../../domain/rentals/swaps';
import { isRiding } from '../../../domain/rentals/timing';
import { placeName } from '../../../domain/stations/station';
import { Card } from '../../components/Card';
import { Receipt } from '../../components/Receipt';
import { rentalBadge } from '../../components/records/badges';
import { pointAddress } from '../../components/records/describe';
import { StepTracker } from '../../components/StepTracker';
import { TitleRow } from '../../components/TitleRow';
import { useCataloguePart } from '../../hooks/useCatalogue';
import { useText } from '../../i18n/useText';
import type { ShownRentalState } from '../../types/rentals';
import { DirectionsButton } from '../shared/DirectionsButton';

const STEP_REACHED: Partial<Record<ShownRentalState, number>> = { paid: 0, active: 1, overdue: 1, returned: 2 };

/** A format 1 rental holds only the point's id. */
function useReturnPoint({ returnPoint, returnPointId, pickupPoint }: Rental): PickupPoint | undefined {
  const known = returnPoint ?? (returnPointId === pickupPoint.id ? pickupPoint : undefined);
  const listed = useCataloguePart('pickupPoints', returnPointId !== null && !known).value;
  return known ?? listed?.find(({ id }) => id === returnPointId);
}

export function RentalFacts({ rental, state }: { rental: Rental; state: ShownRentalState }): ReactNode {
  const { t, format } = useText();
  const returnPoint = useReturnPoint(rental);
  const { pickedUpAt, returnedAt } = rental;
  const [reached, km] = [STEP_REACHED[state], riddenKm(rental)];
  return (
    <Card>
      <TitleRow size="title" title={rental.modelName} badge={rentalBadge(state, t)} />
      {reached !== undefined && (
        <StepTracker
          reached={reached}
          steps={[
            ['card-outline', t('rental.paid')],
            ['flash-outline', t('rental.states.active')],
            ['flag-outline', t('rental.states.returned')],
          ]}
        />
      )}
      <Receipt
        lines={[
          [t('rental.plate'), rental.plate],
          [t('booking.point'), placeName(rental.pickupPoint, format.language)],
          [t('stations.address'), state === 'paid' && pointAddress(rental.pickupPoint, format.language)],
          [t('stations.hours'), state === 'paid' && rental.pickupPoint.hours],
          [t('booking.start'), format.dateTime(rental.startAt)],
          [t('rental.pickedUp'), pickedUpAt !== null && format.dateTime(pickedUpAt)],
          [t('rental.due'), format.dateTime(rental.dueAt)],
          [t('rental.states.returned'), returnedAt !== null && format.dateTime(returnedAt)],
          [t('rental.returnPoint'), returnPoint && placeName(returnPoint, format.language)],
          [t('history.kinds.swaps'), isRiding(rental) && t('swaps.left', { count: swapsLeft(rental) })],
          [t('rental.ridden'), km !== null && format.distance(km)],
        ]}
      />
      {state === 'paid' && <DirectionsButton kind="secondary" to={rental.pickupPoint} />}
    </Card>
  );
}
