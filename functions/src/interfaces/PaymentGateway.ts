import type { IncomingHttpHeaders } from 'node:http';
import type { FailureReason, PaymentMethod, PaymentPurpose } from '../../../domain/records/rider';

export type GatewayResult =
  /** `qrImageUrl` is a PNG, as a data: or an https URL. `pageUrl` is https. */
  | { status: 'pending'; providerRef: string; qrPayload?: string; qrImageUrl?: string; pageUrl?: string }
  /** `amountSatang` is what really moved, and `paidAt` is when, in epoch milliseconds. */
  | { status: 'succeeded'; providerRef: string; amountSatang: number; paidAt?: number }
  | { status: 'failed'; providerRef: string; reason: FailureReason };

export type GatewayStatus = GatewayResult | { status: 'unknown' };

/** `cannot_refund` is for good, and nothing has moved: the back office then transfers the money. */
export type RefundResult = GatewayResult | { status: 'cannot_refund' };

/** Each is null when the rider has none, or has deleted their account. */
export interface Payer {
  phone: string | null;
  email: string | null;
}

export interface PaymentRequest {
  paymentId: string;
  /** Counts the attempts at one thing owed, from 1. Each has its own `paymentId`. */
  attempt: number;
  method: PaymentMethod;
  payer: Payer;
  /** When the QR or the page must stop working, in epoch milliseconds. */
  expiresAt: number;
  /** The link into the app, for a payment page to end at. */
  returnUrl: string;
}

export interface RefundRequest {
  refundId: string;
  /** Goes up after a failure, with a new `refundId`, since the old key would replay the failure. */
  attempt: number;
  paymentId: string;
  /** The provider's own reference for the payment. */
  paymentRef: string;
  method: PaymentMethod;
  payer: Payer;
}

/**
 * The payment's or refund's id is the idempotency key: sent twice, it moves money once.
 * When the outcome is not known, a method throws. It never reports that as a failure.
 */
export interface PaymentGateway {
  start(amountSatang: number, purpose: PaymentPurpose, request: PaymentRequest): Promise<GatewayResult>;
  /**
   * Takes a payment's or a refund's id, however old, and the provider's reference if an answer ever gave one.
   * `unknown` means that the provider has no record of it.
   */
  status(id: string, providerRef: string | null): Promise<GatewayStatus>;
  refund(amountSatang: number, request: RefundRequest): Promise<RefundResult>;
  /** Null unless the signature over the raw body is right. */
  readWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): { paymentId: string; result: GatewayResult } | null;
}
