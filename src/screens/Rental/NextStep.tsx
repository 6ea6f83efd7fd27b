import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import type { Rental } from '../../../domain/records/rider';
import { totalThb } from '../../../domain/rentals/terms';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useText } from '../../i18n/useText';
import type { ShownRentalState } from '../../types/rentals';

interface Props {
  rental: Rental;
  state: ShownRentalState;
  /** The screen already leads to a station. */
  showsStation?: boolean;
}

export function NextStep({ rental, state, showsStation }: Props): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const { id: rentalId, owedThb } = rental;

  if (state === 'checking') return null;
  if (state === 'pending_payment' || owedThb > 0) {
    const purpose = owedThb > 0 ? 'extra' : 'rental';
    return (
      <Button
        label={t('payments.pay', { amount: formatThb(owedThb || totalThb(rental)) })}
        onPress={() => go.to('Checkout', { purpose, targetId: rentalId })}
      />
    );
  }
  if (state === 'paid')
    return (
      <Button icon="scan-outline" label={t('rental.confirmPickup')} onPress={() => go.to('Pickup', { rentalId })} />
    );
  if (state === 'returned' || state === 'cancelled')
    return <Button kind="secondary" label={t('booking.rent')} onPress={() => go.toTab('Rent')} />;
  const toReturn = (
    <Button
      kind={state === 'overdue' ? 'primary' : 'secondary'}
      label={t('rental.return')}
      onPress={() => go.to('Return', { rentalId })}
    />
  );
  if (showsStation) return toReturn;
  return (
    <ButtonPair>
      {toReturn}
      <Button
        kind={state === 'overdue' ? 'secondary' : 'primary'}
        label={t('swaps.findStation')}
        onPress={go.toChargedStations}
      />
    </ButtonPair>
  );
}
