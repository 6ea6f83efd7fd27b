import { z } from 'zod';
import { planSchema } from './back-office';
import { lenientEnum, lenientText, timeSchema as time } from './lenient';

// What the server writes about a rider. A field that is added needs a default, so that older records still open.

export const PAYMENT_METHODS = ['promptpay', 'card'] as const;
export const PAYMENT_PURPOSES = ['rental', 'extra', 'swap_fee'] as const;
export const UNFINISHED_REFUND_STATUSES = ['held', 'pending', 'needs_account', 'payout_due'] as const;
export const RETURN_CHECKS = ['confirmed', 'unconfirmed', 'disputed'] as const;
const FAILURE_REASONS = ['declined', 'insufficient_funds', 'expired', 'cancelled'] as const;
const CANCEL_REASONS = ['by_rider', 'unpaid', 'replaced', 'no_show', 'no_bike', 'account_deleted'] as const;
/** Why money that arrived bought nothing. */
const UNUSED_REASONS = ['too_late', 'paid_twice', 'unavailable', 'wrong_amount'] as const;

const text = z.string();
const textOrNull = text.nullable().default(null);
const timeOrNull = time.nullable().default(null);
const numberOrNull = z.number().nullable().default(null);
const numberOrZero = z.number().default(0);
const flag = z.boolean().default(false);
const attempt = z.number().default(1);
/** Empty until the gateway has answered. */
const providerRef = lenientText(text).catch('');
const owned = { id: text, userId: text, createdAt: time };

/** Frozen at booking, so that a later change of plan changes no running rental. */
const termsSchema = z.object({
  planKind: planSchema.shape.kind,
  priceThb: z.number(),
  depositThb: z.number(),
  lateFeePerDayThb: z.number(),
  includedSwaps: z.number(),
  swapFeeThb: z.number(),
});

/** A point as it was. It is not judged again, so that a stricter catalogue never closes a rental. */
const frozenPointSchema = z.object({
  id: text,
  brandId: text,
  name: text,
  nameEn: textOrNull,
  address: textOrNull,
  addressEn: textOrNull,
  lat: z.number(),
  lng: z.number(),
  hours: text,
});

export const rentalSchema = termsSchema.extend({
  ...owned,
  state: z.enum(['pending_payment', 'paid', 'active', 'overdue', 'returned', 'cancelled']),
  planId: text,
  modelId: text,
  modelName: text,
  photoUrl: textOrNull,
  pickupPointId: text,
  pickupPoint: frozenPointSchema,
  returnPointId: textOrNull,
  returnPoint: frozenPointSchema.nullable().default(null),
  pickupCode: text,
  vehicleId: textOrNull,
  plate: textOrNull,
  /** The plate that it had before its bike was replaced. */
  previousPlate: textOrNull,
  batteryId: textOrNull,
  startAt: time,
  dueAt: time,
  paymentDeadline: time,
  pickedUpAt: timeOrNull,
  returnedAt: timeOrNull,
  cancelledAt: timeOrNull,
  /** The back office settles an unconfirmed return here. A word that is none of these holds it, as a dispute does. */
  returnCheck: lenientEnum(RETURN_CHECKS).nullable().default(null).catch('disputed'),
  /** When the bike and the deposit are released, unless it is disputed. Null once they are. */
  returnHeldUntil: timeOrNull,
  odoStartKm: numberOrNull,
  odoEndKm: numberOrNull,
  swapsUsed: numberOrZero,
  pendingSwapId: textOrNull,
  extraFeeThb: numberOrZero,
  /** The part of the extra fee beyond the deposit, until it is paid. */
  owedThb: numberOrZero,
  /** The same part, when it was too small to charge. */
  waivedThb: numberOrZero,
  /** The payment that paid, or else the latest attempt. */
  paymentId: textOrNull,
  extraPaymentId: textOrNull,
  cancelReason: z.enum(CANCEL_REASONS).nullable().default(null),
  reviewFlags: z.array(text).catch([]),
  co2Pending: flag,
  /** Its document in `people`, only while it is open or owing. */
  personId: textOrNull,
});

export const paymentSchema = z.object({
  ...owned,
  rentalId: text,
  swapId: textOrNull,
  amountThb: z.number(),
  refundedThb: numberOrZero,
  purpose: z.enum(PAYMENT_PURPOSES),
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  /** Counts the attempts at one thing owed, from 1. */
  attempt,
  providerRef,
  /** An adapter may pass on a reason of its provider's own. */
  failureReason: z.enum(FAILURE_REASONS).nullable().default(null).catch('declined'),
  unusedReason: z.enum(UNUSED_REASONS).nullable().default(null),
  qrPayload: textOrNull,
  qrImageUrl: textOrNull,
  pageUrl: textOrNull,
  /** Read it with `paymentExpiry`, since older payments have none. */
  expiresAt: timeOrNull,
  /** When the gateway was last asked about it. */
  askedAt: timeOrNull,
  /** When the sweep next asks the gateway. Null once its answer is final. */
  checkAt: timeOrNull,
});

export const refundSchema = z.object({
  ...owned,
  paymentId: text,
  rentalId: text,
  amountThb: z.number(),
  reason: z.enum([...UNUSED_REASONS, 'deposit', 'cancelled']),
  /** `held` waits for its return to be confirmed, `pending` for the gateway, and the next two for a payout. */
  status: z.enum([...UNFINISHED_REFUND_STATUSES, 'succeeded']),
  /** The part that the back office transfers, because the gateway will not. */
  payoutThb: numberOrZero,
  /** Goes up when the gateway fails it, since each attempt needs its own idempotency key. */
  attempt,
  hasAttemptFailed: flag,
  providerRef,
  /** How often the sweep has taken it to the gateway, and when it next will. */
  checks: numberOrZero,
  checkAt: timeOrNull,
});

export const swapSchema = z.object({
  ...owned,
  rentalId: text,
  state: z.enum(['pending_payment', 'completed', 'cancelled']),
  stationId: text,
  station: z.object({ name: text, nameEn: textOrNull }),
  oldBatteryId: textOrNull,
  newBatteryId: text,
  newSerial: text,
  oldPct: numberOrNull,
  newPct: z.number(),
  feeThb: z.number(),
  /** From the station at the scan. It waits here only until the swap ends, to go on its event. */
  distanceM: numberOrNull,
  deadline: time,
  paymentId: textOrNull,
});

const savingsSchema = z.object({ km: z.number(), kgAvoided: z.number(), fuelSavedThb: z.number() });

export const co2RecordSchema = savingsSchema.extend({ ...owned, rentalId: text, periodMonth: text });

export const accountSchema = z.object({
  id: text,
  role: text.default('rider'),
  /** Unpaid, paid, active or overdue. */
  openRentalId: textOrNull,
  batteryId: textOrNull,
  owedThb: numberOrZero,
  owedRentalId: textOrNull,
  /** The sums of all CO2 records, so that a report reads one document. */
  savingsByMonth: z.record(text, savingsSchema).default({}),
  /** Payouts that are not yet paid. With no `payoutAccount`, they wait for the rider to give one. */
  payoutDueThb: numberOrZero,
  /** Enough to recognise it. A PromptPay number can be an ID number, so the whole is in a closed collection. */
  payoutAccount: z
    .object({ kind: z.enum(['promptpay', 'bank']), lastDigits: text })
    .nullable()
    .default(null),
  deleted: flag,
  /** Deleted, but the sign-in is still to be removed. */
  closing: flag,
});

export type Terms = z.output<typeof termsSchema>;
export type Rental = z.output<typeof rentalSchema>;
export type Payment = z.output<typeof paymentSchema>;
export type Refund = z.output<typeof refundSchema>;
export type Swap = z.output<typeof swapSchema>;
export type Savings = z.output<typeof savingsSchema>;
export type Account = z.output<typeof accountSchema>;

export type RentalState = Rental['state'];
export type CancelReason = (typeof CANCEL_REASONS)[number];
export type PaymentMethod = Payment['method'];
export type PaymentPurpose = Payment['purpose'];
export type FailureReason = (typeof FAILURE_REASONS)[number];
export type UnusedReason = (typeof UNUSED_REASONS)[number];
export type RefundReason = Refund['reason'];

export function wasTaken({ status }: Payment): boolean {
  return status === 'succeeded' || status === 'refunded';
}

export function newAccount(id: string): Account {
  return accountSchema.parse({ id });
}
