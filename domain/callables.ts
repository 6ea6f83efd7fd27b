import { z } from 'zod';
import { codeSchema as code } from './codes';
import { LANGUAGES } from './language';
import type { Reason } from './reasons';
import { isPosition } from './records/lenient';
import { PAYMENT_METHODS, PAYMENT_PURPOSES, type Account, type Payment, type Rental, type Swap } from './records/rider';
import { emailSchema } from './riders/email';
import { payoutAccountSchema } from './riders/payout-account';
import { phoneSchema, signInCodeSchema } from './riders/phone';
import { idSchema as id } from './stored';

const requestId = z.string().regex(/^[\w-]{8,64}$/);
/** `notAfter` is the last moment, by the server's clock, at which the request may first run. */
const action = { requestId, notAfter: z.number().optional() };
const language = z.enum(LANGUAGES);
/** `totalThb` is what the rider saw. The server sets the price, and refuses when the two differ. */
const paying = { method: z.enum(PAYMENT_METHODS), totalThb: z.number().min(0) };
/** Where the rider stands. GPS is never required, so one that makes no sense counts as none. */
const position = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .refine(isPosition)
  .nullable()
  .catch(null)
  .optional();
const provedPhone = { challengeId: z.uuid(), phone: phoneSchema, code: signInCodeSchema };

/** The callables that carry a request id, each with the collection of the record that it answers with. */
export const ACTION_COLLECTIONS = {
  createRental: 'rentals',
  cancelRental: 'rentals',
  confirmPickup: 'rentals',
  reportBikeMissing: 'rentals',
  returnRental: 'rentals',
  swapBattery: 'swaps',
  cancelSwap: 'swaps',
  startPayment: 'payments',
  abandonPayment: 'payments',
} as const;

export type ActionName = keyof typeof ACTION_COLLECTIONS;

export const CALLABLE_INPUTS = {
  createRental: z.object({ ...action, planId: id, pickupPointId: id, startAt: z.int().nullable(), ...paying }),
  cancelRental: z.object({ ...action, rentalId: id }),
  confirmPickup: z.object({ ...action, rentalId: id, code, position }),
  /** `vehicleId` is the bike that the rider looked for. */
  reportBikeMissing: z.object({ ...action, rentalId: id, vehicleId: id.nullish(), position }),
  returnRental: z.object({ ...action, rentalId: id, returnPointId: id, code, position }),
  /** The code says which station it is. `stationId` only saves looking for it. */
  swapBattery: z.object({ ...action, stationId: id.nullish(), stationCode: code, batteryCode: code, position }),
  cancelSwap: z.object({ ...action, swapId: id }),
  /** `targetId` is the swap's id for a swap fee, and otherwise the rental's. */
  startPayment: z.object({ ...action, purpose: z.enum(PAYMENT_PURPOSES), targetId: id, ...paying }),
  abandonPayment: z.object({ ...action, paymentId: id }),
  recheckPayment: z.object({ paymentId: id }),
  getRequestOutcome: z.object({ callable: z.enum(Object.keys(ACTION_COLLECTIONS) as ActionName[]), requestId }),
  setPayoutAccount: z.object({ payoutAccount: payoutAccountSchema }),
  deleteAccount: z.object({ payoutAccount: payoutAccountSchema.nullish() }),
  sendSignInCode: z.object({ phone: phoneSchema, language, challengeId: z.uuidv4().optional() }),
  checkSignInCode: z.object(provedPhone),
  changePhone: z.object(provedPhone),
  sendPasswordReset: z.object({ email: emailSchema, language }),
  getServerTime: z.object({}),
};

export type CallableName = keyof typeof CALLABLE_INPUTS;
export type Input<Name extends CallableName> = z.output<(typeof CALLABLE_INPUTS)[Name]>;

export interface Outputs {
  createRental: Rental;
  cancelRental: Rental;
  confirmPickup: Rental;
  reportBikeMissing: Rental;
  returnRental: Rental;
  swapBattery: Swap;
  cancelSwap: Swap;
  startPayment: Payment;
  abandonPayment: Payment;
  recheckPayment: Payment;
  getRequestOutcome: Rental | Swap | Payment | null;
  setPayoutAccount: Account;
  deleteAccount: null;
  sendSignInCode: { challengeId: string };
  checkSignInCode: { token: string };
  changePhone: { phone: string };
  sendPasswordReset: null;
  getServerTime: { now: number };
}

/** A refusal by a limit says how long to wait. */
export type Answer<Name extends CallableName> = { record: Outputs[Name] } | { reason: Reason; retryAfterMs?: number };
