import { useEffect, useState, type ReactNode } from 'react';
import type { Rental } from '../../../domain/records/rider';
import { Scanner } from '../../components/scanner/Scanner';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useText } from '../../i18n/useText';

interface Props {
  rental: Rental;
  outcome: 'pickedUp' | 'returned';
  send(code: string): Promise<unknown>;
}

export function BikeScanner({ rental, outcome, send }: Props): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const { busy, run } = useAction();
  const [answered, setAnswered] = useState(false);
  // The listener may bring the change even when the answer is lost.
  const done = answered || rental[`${outcome}At`] !== null;
  useEffect(() => {
    if (done) go.finishAt('RentalDetail', { rentalId: rental.id, just: outcome });
  }, [done, go, rental.id, outcome]);
  return (
    <Scanner
      instruction={t('rental.scanBike', { plate: rental.plate ?? '' })}
      codeName={t('rental.bikeCode')}
      busy={busy}
      onCode={(code) => run(() => send(code).then(() => setAnswered(true)))}
    />
  );
}
