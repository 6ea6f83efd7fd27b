import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentMethod, PaymentPurpose } from '../../domain/records/rider';
import { DAY_MS } from '../../domain/time';
import type { GatewayResult, GatewayStatus, PaymentGateway } from '../../functions/src/interfaces/PaymentGateway';
import { functionUrl } from '../stack/addresses';

const SIGNATURE_HEADER = 'x-fake-gateway-signature';

export const OUTCOMES = ['succeed', 'decline', 'hang'] as const;
type Outcome = (typeof OUTCOMES)[number];

interface LedgerEntry {
  paymentId: string;
  askedSatang: number;
  /** From the rider: negative for a refund. */
  movedSatang: number;
  result: GatewayResult;
  keySeenMs: number;
}

type Webhook = [rawBody: Buffer<ArrayBuffer>, headers: Record<string, string>];

const sign = (body: Buffer): string => createHmac('sha256', 'fake gateway secret').update(body).digest('hex');

export function signedWebhook(paymentId: string, result: GatewayResult): Webhook {
  const body = Buffer.from(JSON.stringify({ paymentId, result }));
  return [body, { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(body) }];
}

const postToEmulator = ([body, headers]: Webhook): Promise<unknown> =>
  fetch(functionUrl('paymentWebhook'), { method: 'POST', body, headers });

/** Its ledger is in Firestore, because the emulator's function workers share no memory. */
export class FakeGateway implements PaymentGateway {
  constructor(
    private readonly db: Firestore,
    public deliver = postToEmulator,
    private readonly clock = Date.now,
  ) {}

  async nextOutcome(): Promise<Outcome> {
    return (await this.db.doc('devSettings/gateway').get()).get('next') ?? 'succeed';
  }

  async setNextOutcome(next: Outcome): Promise<void> {
    await this.db.doc('devSettings/gateway').set({ next });
  }

  async start(
    askedSatang: number,
    _: PaymentPurpose,
    { paymentId, method }: { paymentId: string; method: PaymentMethod },
  ): Promise<GatewayResult> {
    const prompt = method === 'promptpay' && { qrPayload: `fake-promptpay:${paymentId}` };
    const result: GatewayResult = { status: 'pending', providerRef: `fake_${paymentId.slice(0, 10)}`, ...prompt };
    const earlier = await this.update(
      paymentId,
      (entry) => entry ?? { paymentId, askedSatang, movedSatang: 0, result, keySeenMs: this.clock() },
    );
    if (earlier) return earlier.result;
    const outcome = await this.nextOutcome();
    if (outcome !== 'succeed') await this.setNextOutcome('succeed');
    if (outcome !== 'hang') await this.finish(paymentId, outcome);
    return result;
  }

  /** As the rider's bank would. A declined charge can still succeed, but money once taken stays taken. */
  async finish(paymentId: string, outcome: Exclude<Outcome, 'hang'>): Promise<void> {
    await this.update(paymentId, (entry) => {
      if (!entry || entry.result.status === 'succeeded') return entry;
      const { providerRef } = entry.result;
      return outcome === 'decline'
        ? { ...entry, result: { status: 'failed', providerRef, reason: 'insufficient_funds' } }
        : {
            ...entry,
            movedSatang: entry.askedSatang,
            result: { status: 'succeeded', providerRef, amountSatang: entry.askedSatang },
          };
    });
    const result = await this.status(paymentId);
    if (result.status !== 'unknown') await this.deliver(signedWebhook(paymentId, result));
  }

  async status(id: string): Promise<GatewayStatus> {
    return (await this.entry(id).get()).get('result') ?? { status: 'unknown' };
  }

  async refund(
    amountSatang: number,
    { refundId, paymentId }: { refundId: string; paymentId: string },
  ): Promise<GatewayResult> {
    const providerRef = `fake_${refundId}`;
    const charge = await this.status(paymentId);
    if (charge.status !== 'succeeded' || amountSatang > charge.amountSatang)
      return { status: 'failed', providerRef, reason: 'declined' };
    const result: GatewayResult = { status: 'succeeded', providerRef, amountSatang };
    // Like many real gateways, it forgets a key after a day and pays again.
    await this.update(refundId, (entry) =>
      entry && this.clock() - entry.keySeenMs < DAY_MS
        ? entry
        : {
            paymentId,
            askedSatang: amountSatang,
            movedSatang: (entry?.movedSatang ?? 0) - amountSatang,
            result,
            keySeenMs: this.clock(),
          },
    );
    return result;
  }

  readWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): ReturnType<PaymentGateway['readWebhook']> {
    return headers[SIGNATURE_HEADER] === sign(rawBody) ? JSON.parse(rawBody.toString()) : null;
  }

  private entry(id: string): DocumentReference {
    return this.db.collection('devLedger').doc(id);
  }

  /** Resolves to the entry as it was before. */
  private update(
    id: string,
    change: (entry: LedgerEntry | undefined) => LedgerEntry | undefined,
  ): Promise<LedgerEntry | undefined> {
    return this.db.runTransaction(async (transaction) => {
      const before = (await transaction.get(this.entry(id))).data() as LedgerEntry | undefined;
      const after = change(before);
      if (after && after !== before) transaction.set(this.entry(id), after);
      return before;
    });
  }
}
