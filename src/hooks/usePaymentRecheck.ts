import { useEffect, useEffectEvent } from 'react';
import { onResume } from '../services/connectionService';
import { recheckPayment } from '../services/paymentService';
import { useHistory, useOpenRental } from './useRecords';

// A payment that settles within this time is never asked about.
const SETTLE_MS = 3000;

/** Newest first. A booking's payment that no listener has brought counts too. */
function usePendingIds(): string[] {
  const payments = useHistory('payments').value?.items ?? [];
  const rental = useOpenRental().value;
  const ids = payments.filter(({ status }) => status === 'pending').map(({ id }) => id);
  const awaitedId = rental?.state === 'pending_payment' && rental.paymentId;
  return awaitedId && !payments.some(({ id }) => id === awaitedId) ? [awaitedId, ...ids] : ids;
}

/** Asks about pending payments when the app opens, and whenever it comes back from a bank's app or a dead spot. */
export function usePaymentRecheck(): void {
  const pendingIds = usePendingIds();
  const recheck = useEffectEvent(() => Promise.allSettled(pendingIds.map(recheckPayment)));
  const newestId = pendingIds[0];
  useEffect(() => {
    if (!newestId) return undefined;
    const timer = setTimeout(() => recheck(), SETTLE_MS);
    const stop = onResume(() => recheck());
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [newestId]);
}
