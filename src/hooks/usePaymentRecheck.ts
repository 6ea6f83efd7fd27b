import { useEffect, useEffectEvent } from 'react';
import { onResume } from '../services/connectionService';
import { recheckPayment } from '../services/paymentService';
import { useHistory } from './useRecords';

// A payment that settles within this time is never asked about.
const SETTLE_MS = 3000;

/** Asks about pending payments when the app opens, and whenever it comes back from a bank's app or a dead spot. */
export function usePaymentRecheck(): void {
  const pending = useHistory('payments').value?.items.filter(({ status }) => status === 'pending') ?? [];
  const recheck = useEffectEvent(() => Promise.allSettled(pending.map(({ id }) => recheckPayment(id))));
  const newestId = pending[0]?.id;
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
