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
}

/** The context of one call. */
export interface Call extends Context {
  name: string;
  uid: string | undefined;
  address: string;
}
