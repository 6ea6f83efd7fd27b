import type { Account, Payment, UnusedReason } from '../../../domain/records/rider';
import type { UnitOfWork } from '../store/UnitOfWork';

export interface AmountDue {
  bill: Pick<Payment, 'userId' | 'rentalId' | 'swapId' | 'purpose' | 'amountThb'>;
  /** When it can no longer be bought. A debt has none. */
  deadline: number | null;
  lastPaymentId: string | null;
  /** Holds what a new attempt would buy, or refuses. */
  attach(payment: Payment): Promise<void>;
}

/** What one purpose of payment means for the rest of the records. */
export interface PurposeHandler {
  /** Refuses unless the rider has this to pay. */
  amountDue(unit: UnitOfWork, account: Account, targetId: string): Promise<AmountDue>;
  /** Delivers what was paid for, or says why the money bought nothing. */
  deliver(unit: UnitOfWork, payment: Payment, paidAt: number): Promise<UnusedReason | null>;
  /** Frees what the attempt held. */
  release?(unit: UnitOfWork, payment: Payment): Promise<void>;
}
