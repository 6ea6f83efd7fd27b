import { z } from 'zod';
import { codeSchema } from './codes';
import { LANGUAGES } from './language';
import type { Reason } from './reasons';
import { PAYMENT_METHODS, PAYMENT_PURPOSES, type Payment, type Rental, type Swap } from './records/rider';
import { emailSchema } from './riders/email';
import { phoneSchema, signInCodeSchema } from './riders/phone';
import { idSchema as id } from './stored';

const requestId = z.string().regex(/^[\w-]{8,64}$/);
const language = z.enum(LANGUAGES);
/** `totalThb` is what the rider saw. The server sets the price, and refuses when the two differ. */
const paying = { method: z.enum(PAYMENT_METHODS), totalThb: z.number().min(0) };

export const CALLABLE_INPUTS = {
  createRental: z.object({ requestId, planId: id, pickupPointId: id, startAt: z.int().nullable(), ...paying }),
  cancelRental: z.object({ requestId, rentalId: id }),
  confirmPickup: z.object({ requestId, rentalId: id, code: codeSchema }),
  returnRental: z.object({ requestId, rentalId: id, returnPointId: id, code: codeSchema }),
  swapBattery: z.object({ requestId, stationId: id, stationCode: codeSchema, batteryCode: codeSchema }),
  /** `targetId` is the swap's id for a swap fee, and otherwise the rental's. */
  startPayment: z.object({ requestId, purpose: z.enum(PAYMENT_PURPOSES), targetId: id, ...paying }),
  recheckPayment: z.object({ paymentId: id }),
  deleteAccount: z.object({}),
  sendSignInCode: z.object({ phone: phoneSchema, language }),
  checkSignInCode: z.object({ challengeId: z.uuid(), phone: phoneSchema, code: signInCodeSchema }),
  sendPasswordReset: z.object({ email: emailSchema, language }),
  getServerTime: z.object({}),
};

export type CallableName = keyof typeof CALLABLE_INPUTS;
export type Input<Name extends CallableName> = z.output<(typeof CALLABLE_INPUTS)[Name]>;

export interface Outputs {
  createRental: Rental;
  cancelRental: Rental;
  confirmPickup: Rental;
  returnRental: Rental;
  swapBattery: Swap;
  startPayment: Payment;
  recheckPayment: Payment;
  deleteAccount: null;
  sendSignInCode: { challengeId: string };
  checkSignInCode: { token: string };
  sendPasswordReset: null;
  getServerTime: { now: number };
}

export type Answer<Name extends CallableName> = { record: Outputs[Name] } | { reason: Reason };
