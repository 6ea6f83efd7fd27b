import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MailSender } from './interfaces/MailSender';
import type { PaymentGateway } from './interfaces/PaymentGateway';
import type { SmsSender } from './interfaces/SmsSender';

export interface Adapters {
  gateway?: PaymentGateway;
  sms?: SmsSender;
  mail?: MailSender;
}

export interface Context extends Adapters {
  db: Firestore;
  auth: Auth;
  clock(): number;
  /** When given, each transaction waits here for its turn. */
  queue?<Result>(transaction: () => Promise<Result>): Promise<Result>;
}

export interface Caller {
  uid?: string;
  /** When the session began, which a refreshed token does not change. */
  signedInAt?: number;
  address: string;
}

/** The context of one call. */
export interface Call extends Context, Caller {
  name: string;
}
