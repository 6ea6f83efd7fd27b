import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { toDataURL } from 'qrcode';
import { z } from 'zod';
import type { PaymentPurpose } from '../../domain/records/rider';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import type {
  GatewayResult,
  GatewayStatus,
  PaymentGateway,
  PaymentRequest,
  RefundRequest,
  RefundResult,
} from '../../functions/src/interfaces/PaymentGateway';
import { functionUrl } from '../stack/addresses';

const SIGNATURE_HEADER = 'x-fake-gateway-signature';
const SHORT_REFUND_SHARE = 0.6;

/** The ways in which real providers differ. `hang` waits for the rider, with a QR or a card page. */
export const gatewaySettingsSchema = z.object({
  next: z.enum(['succeed', 'decline', 'hang']).default('succeed'),
  refunds: z.enum(['succeed', 'cards only', 'short', 'fail', 'time out']).default('succeed'),
  qr: z.enum(['payload', 'image']).default('payload'),
  expiry: z.enum(['kept', 'ignored']).default('kept'),
  searchById: z.enum(['at once', 'an hour late']).default('at once'),
});

export type GatewaySettings = z.output<typeof gatewaySettingsSchema>;
type Outcome = GatewaySettings['next'];

interface LedgerEntry {
  paymentId: string;
  askedSatang: number;
  /** From the rider: negative for a refund. */
  movedSatang: number;
  result: GatewayResult;
  keySeenMs: number;
  /** A payment's. */
  request?: PaymentRequest;
}

type Webhook = [rawBody: Buffer<ArrayBuffer>, headers: Record<string, string>];

const sign = (body: Buffer): string => createHmac('sha256', 'fake gateway secret').update(body).digest('hex');

export function signedWebhook(paymentId: string, result: GatewayResult): Webhook {
  const body = Buffer.from(JSON.stringify({ paymentId, result }));
  return [body, { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(body) }];
}

const postToEmulator = ([body, headers]: Webhook): Promise<unknown> =>
  fetch(functionUrl('paymentWebhook'), { method: 'POST', body, headers });

async function promptFor({ paymentId, method }: PaymentRequest, { qr }: GatewaySettings): Promise<object> {
  if (method === 'card') return { pageUrl: `${functionUrl('fakeCardPage')}?payment=${paymentId}` };
  const qrPayload = `fake-promptpay:${paymentId}`;
  return qr === 'image' ? { qrImageUrl: await toDataURL(qrPayload, { width: 480 }) } : { qrPayload };
}

/** Its ledger is in Firestore, because the emulator's function workers share no memory. */
export class FakeGateway implements PaymentGateway {
  constructor(
    private readonly db: Firestore,
    public deliver = postToEmulator,
    private readonly clock = Date.now,
  ) {}

  async settings(): Promise<GatewaySettings> {
    return gatewaySettingsSchema.parse((await this.db.doc('devSettings/gateway').get()).data() ?? {});
  }

  async configure(changes: Partial<GatewaySettings>): Promise<void> {
    await this.db.doc('devSettings/gateway').set(changes, { merge: true });
  }

  setNextOutcome(next: Outcome): Promise<void> {
    return this.configure({ next });
  }

  async entryOf(id: string): Promise<LedgerEntry | undefined> {
    return (await this.entry(id).get()).data() as LedgerEntry | undefined;
  }

  async start(askedSatang: number, _: PaymentPurpose, request: PaymentRequest): Promise<GatewayResult> {
    const { paymentId } = request;
    const settings = await this.settings();
    const prompt = await promptFor(request, settings);
    const result: GatewayResult = { status: 'pending', providerRef: `fake_${paymentId.slice(0, 10)}`, ...prompt };
    const fresh = { paymentId, askedSatang, movedSatang: 0, result, keySeenMs: this.clock(), request };
    const entry = await this.update(paymentId, (earlier) => earlier ?? fresh);
    if (entry !== fresh) return entry.result;
    if (settings.next !== 'succeed') await this.setNextOutcome('succeed');
    if (settings.next !== 'hang') await this.finish(paymentId, settings.next);
    return result;
  }

  /** As the rider's bank would. A declined or expired charge can still succeed, but money once taken stays taken. */
  async finish(paymentId: string, outcome: Exclude<Outcome, 'hang'>): Promise<void> {
    const finished = await this.update(paymentId, (entry): LedgerEntry | undefined => {
      if (!entry || entry.result.status === 'succeeded') return entry;
      const { providerRef } = entry.result;
      if (outcome === 'decline')
        return { ...entry, result: { status: 'failed', providerRef, reason: 'insufficient_funds' } };
      const amountSatang = entry.askedSatang;
      return {
        ...entry,
        movedSatang: amountSatang,
        result: { status: 'succeeded', providerRef, amountSatang, paidAt: this.clock() },
      };
    });
    if (finished) await this.deliver(signedWebhook(paymentId, finished.result));
  }

  async status(id: string, knownRef: string | null): Promise<GatewayStatus> {
    const [entry, { expiry, searchById }] = await Promise.all([this.entryOf(id), this.settings()]);
    if (!entry) return { status: 'unknown' };
    const { result, request, keySeenMs } = entry;
    const isSearchable = searchById === 'at once' || this.clock() >= keySeenMs + HOUR_MS;
    if (knownRef !== result.providerRef && !isSearchable) return { status: 'unknown' };
    const hasExpired = result.status === 'pending' && expiry === 'kept' && request && this.clock() >= request.expiresAt;
    return hasExpired ? { status: 'failed', providerRef: result.providerRef, reason: 'expired' } : result;
  }

  async refund(askedSatang: number, { refundId, paymentId, method }: RefundRequest): Promise<RefundResult> {
    const [charge, { refunds }] = await Promise.all([this.entryOf(paymentId), this.settings()]);
    if (refunds === 'time out') throw new Error('The fake gateway is set to time out.');
    const providerRef = `fake_${refundId}`;
    const fails = refunds === 'fail' || askedSatang > (charge?.movedSatang ?? 0);
    const amountSatang = fails ? 0 : Math.round(askedSatang * (refunds === 'short' ? SHORT_REFUND_SHARE : 1));
    const result: GatewayResult = fails
      ? { status: 'failed', providerRef, reason: 'declined' }
      : { status: 'succeeded', providerRef, amountSatang };
    const entry = await this.update(refundId, (earlier) => {
      // Like many real gateways, it replays a key's answer for a day, a failure too, and then forgets it and pays again.
      if (earlier && this.clock() - earlier.keySeenMs < DAY_MS) return earlier;
      if (refunds === 'cards only' && method !== 'card') return undefined;
      const movedSatang = (earlier?.movedSatang ?? 0) - amountSatang;
      return { paymentId, askedSatang, movedSatang, result, keySeenMs: this.clock() };
    });
    return entry?.result ?? { status: 'cannot_refund' };
  }

  readWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): ReturnType<PaymentGateway['readWebhook']> {
    return headers[SIGNATURE_HEADER] === sign(rawBody) ? JSON.parse(rawBody.toString()) : null;
  }

  private entry(id: string): DocumentReference {
    return this.db.collection('devLedger').doc(id);
  }

  /** Resolves to what `change` returned. */
  private update<After extends LedgerEntry | undefined>(
    id: string,
    change: (entry?: LedgerEntry) => After,
  ): Promise<After> {
    return this.db.runTransaction(async (transaction) => {
      const before = (await transaction.get(this.entry(id))).data() as LedgerEntry | undefined;
      const after = change(before);
      if (after && after !== before) transaction.set(this.entry(id), after);
      return after;
    });
  }
}
