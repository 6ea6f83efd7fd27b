import type { ReactNode } from 'react';
import type { Rental } from '../../../domain/records/rider';
import { Scanner } from '../../components/scanner/Scanner';
import { useAction } from '../../hooks/useAction';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../i18n/useText';
import { showToast } from '../../services/toastService';

interface Props {
  rental: Rental;
  doneMessage: string;
  send(code: string): Promise<unknown>;
}

export function BikeScanner({ rental, doneMessage, send }: Props): ReactNode {
  const { t } = useText();
  const go = useGo();
  const { busy, run } = useAction();
  async function submit(code: string): Promise<void> {
    await send(code);
    showToast('success', doneMessage);
    go.finishAt('RentalDetail', { rentalId: rental.id });
  }
  return (
    <Scanner
      instruction={t('rental.scanBike', { plate: rental.plate ?? '' })}
      codeName={t('rental.bikeCode')}
      busy={busy}
      onCode={(code) => run(() => submit(code))}
    />
  );
}
