import { remainderThb, timesThb } from '../money';
import type { CancelReason, Rental } from '../records/rider';
import { DAY_MS } from '../time';
import { totalThb } from './terms';

interface ReturnCharges {
  daysLate: number;
  extraFeeThb: number;
  refundThb: number;
  beyondDepositThb: number;
  /** What is beyond the deposit is either owed or waived. */
  owedThb: number;
  waivedThb: number;
}

// Providers will not take less.
const MIN_DEBT_THB = 20;

export function waiveSmallDebt(debtThb: number): Pick<Rental, 'owedThb' | 'waivedThb'> {
  return debtThb < MIN_DEBT_THB ? { owedThb: 0, waivedThb: debtThb } : { owedThb: debtThb, waivedThb: 0 };
}

export function returnCharges({ dueAt, lateFeePerDayThb, depositThb }: Rental, returnedAt: number): ReturnCharges {
  const daysLate = Math.max(0, Math.ceil((returnedAt - dueAt) / DAY_MS));
  const extraFeeThb = timesThb(lateFeePerDayThb, daysLate);
  const beyondDepositThb = remainderThb(extraFeeThb, depositThb);
  return {
    daysLate,
    extraFeeThb,
    refundThb: remainderThb(depositThb, extraFeeThb),
    beyondDepositThb,
    ...waiveSmallDebt(beyondDepositThb),
  };
}

/** Once a paid rental has started, its price is kept, unless there was no bike for it. */
export function isPriceKept({ startAt }: Rental, reason: CancelReason, now: number): boolean {
  return reason !== 'no_bike' && now >= startAt;
}

export function cancellationRefundThb(rental: Rental, reason: CancelReason, now: number): number {
  if (rental.state !== 'paid') return 0;
  return isPriceKept(rental, reason, now) ? rental.depositThb : totalThb(rental);
}
