import type { Firestore } from 'firebase-admin/firestore';
import type { ReactNode } from 'react';
import { formatThb } from '../../domain/money';
import { FakeGateway, gatewaySettingsSchema, type GatewaySettings } from '../backend/FakeGateway';
import { Controls, type Action } from './controls';

const SETTING_LABELS: Record<keyof GatewaySettings, string> = {
  next: 'The next payment will',
  refunds: 'Refunds:',
  qr: 'A PromptPay QR comes as',
  expiry: 'A payment’s expiry is',
  searchById: 'Without its own reference, the provider finds a payment',
};

const PAYMENT_ACTIONS: Action[] = [
  ['Pay it', 'finishPayment', 'succeed'],
  ['Decline it', 'finishPayment', 'decline'],
  ['Pay, and lose the webhook', 'payUnannounced'],
];
const PAYOUT_ACTIONS: Action[] = [
  ['Mark paid', 'markPayout', 'paid'],
  ['Mark bounced', 'markPayout', 'bounced'],
];
const RETURN_ACTIONS: Action[] = [
  ['Confirm', 'checkReturn', 'confirmed'],
  ['Dispute', 'checkReturn', 'disputed'],
];

export async function paymentsSection(db: Firestore): Promise<ReactNode> {
  const [settings, payments, refunds] = await Promise.all([
    new FakeGateway(db).settings(),
    db.collection('payments').where('status', '==', 'pending').get(),
    db.collection('refunds').where('status', '==', 'pending').get(),
  ]);
  return (
    <section key="payments">
      <h2>Payments</h2>
      <p>A payment that hangs shows the rider its QR or its card page.</p>
      {gatewaySettingsSchema.keyof().options.map((name) => (
        <Controls
          key={name}
          id={name}
          actions={gatewaySettingsSchema.shape[name].unwrap().options.map((value) => [value, 'configure', value])}
        >
          {SETTING_LABELS[name]} <b>{settings[name]}</b>.
        </Controls>
      ))}
      {payments.docs.map((payment) => (
        <Controls key={payment.id} id={payment.id} actions={PAYMENT_ACTIONS}>
          {formatThb(payment.get('amountThb'))} is waiting.
        </Controls>
      ))}
      {refunds.docs.map((refund) => (
        <Controls key={refund.id} id={refund.id} actions={[['Make it due', 'retryRefund']]}>
          A refund of {formatThb(refund.get('amountThb'))} waits for a sweep, at attempt {refund.get('attempt')}.
        </Controls>
      ))}
    </section>
  );
}

export async function followUpSection(db: Firestore): Promise<ReactNode> {
  const [payouts, returns, bikes, people] = await Promise.all([
    db.collection('payouts').where('status', 'in', ['needs_account', 'due']).get(),
    db.collection('rentals').where('returnHeldUntil', '>', new Date(0)).get(),
    db.collection('vehicles').where('reviewFlag', '==', 'reported_missing').get(),
    db.collection('people').where('refusedUserId', '>', '').get(),
  ]);
  return (
    <section key="followUp">
      <h2>To follow up</h2>
      <p>Payouts, unconfirmed returns, missing bikes and riders refused for their ID number show here.</p>
      {payouts.docs.map((payout) => {
        const { amountThb, destination } = payout.data();
        return (
          <Controls key={payout.id} id={payout.id} actions={destination ? PAYOUT_ACTIONS : []}>
            A payout of {formatThb(amountThb)}{' '}
            {destination
              ? `is due to ${destination.bank ?? 'PromptPay'} ${destination.number}.`
              : 'waits for the rider’s account.'}
          </Controls>
        );
      })}
      {returns.docs.map((rental) => (
        <Controls key={rental.id} id={rental.id} actions={RETURN_ACTIONS}>
          The return of {rental.get('plate')} at {rental.get('returnPointId')} is <b>{rental.get('returnCheck')}</b>.
        </Controls>
      ))}
      {bikes.docs.map((bike) => (
        <Controls key={bike.id} id={bike.id} actions={[['Found it', 'setBikeStatus', 'available']]}>
          {bike.get('plate')} was reported missing.
        </Controls>
      ))}
      {people.docs.map((person) => (
        <Controls key={person.id} id={person.id} actions={[['Clear the person', 'clearPerson']]}>
          Rider {person.get('refusedUserId')} was refused, because another account uses their ID number.
        </Controls>
      ))}
    </section>
  );
}
