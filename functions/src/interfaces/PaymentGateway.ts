import type { IncomingHttpHeaders } from 'node:http';
import type { FailureReason, PaymentMethod, PaymentPurpose } from '../../../domain/records/rider';

export type GatewayResult =
  | { status: 'pending'; providerRef: string; qrPayload?: string; pageUrl?: string }
  /** `amountSatang` is what really moved. */
  | { status: 'succeeded'; providerRef: string; amountSatang: number }
  | { status: 'failed'; providerRef: string; reason: FailureReason };

export type GatewayStatus = GatewayResult | { status: 'unknown' };

/**
 * The payment's or refund's id is the idempotency key: sent twice, it moves money once.
 * When the outcome is not known, a method throws. It never reports that as a failure.
 */
export interface PaymentGateway {
  start(
    amountSatang: number,
    purpose: PaymentPurpose,
    attempt: { paymentId: string; method: PaymentMethod },
  ): Promise<GatewayResult>;
  /** Takes a payment's or a refund's id, however old. `unknown` means that the provider never received it. */
  status(id: string): Promise<GatewayStatus>;
  /** A refund that failed is sent again with the same id. */
  refund(amountSatang: number, refund: { refundId: string; paymentId: string }): Promise<GatewayResult>;
  /** Null unless the signature over the raw body is right. */
  readWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): { paymentId: string; result: GatewayResult } | null;
}
