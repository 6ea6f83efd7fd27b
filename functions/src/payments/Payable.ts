import type { Account, Payment, UnusedReason } from '../../../domain/records/rider';
import type { Work } from '../store/Work';
import type { Bill } from './attempts';

interface Owed {
  bill: Bill;
  lastPaymentId: string | null;
  /** Holds what a new attempt would buy, or refuses. */
  attach(payment: Payment): Promise<void>;
}

/** What one purpose of payment means for the rest of the records. */
export interface Payable {
  /** Refuses unless the rider has this to pay. */
  owed(work: Work, account: Account, targetId: string): Promise<Owed>;
  /** Delivers what was paid for, or says why the money bought nothing. */
  deliver(work: Work, payment: Payment): Promise<UnusedReason | null>;
  /** Frees what the attempt held. */
  release?(work: Work, payment: Payment): Promise<void>;
}
