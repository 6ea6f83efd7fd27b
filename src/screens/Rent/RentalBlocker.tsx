import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccount, useOpenRental } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';

interface Blocker {
  reason: 'one_rental' | 'money_owed';
  rentalId: string;
}

/** Tells the rider early what the server would refuse at Checkout. */
export function useRentalBlocker(): Blocker | null {
  const open = useOpenRental().value;
  const owedRentalId = useAccount().value?.owedRentalId;
  if (open && open.state !== 'pending_payment') return { reason: 'one_rental', rentalId: open.id };
  return owedRentalId ? { reason: 'money_owed', rentalId: owedRentalId } : null;
}

export function RentalBlocker({ reason, rentalId }: Blocker): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  return (
    <Notice
      tone="warning"
      message={t(`reasons.${reason}`)}
      action={{ label: t('rental.view'), onPress: () => go.to('RentalDetail', { rentalId }) }}
    />
  );
}
