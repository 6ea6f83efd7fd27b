import { z } from 'zod';
import { bareCode } from '../codes';
import { isWellFormed } from '../stored';
import { tidyTyped } from '../typed-text';
import { hasThaiChecksum } from './identity';
import { phoneSchema } from './phone';

/** A Thai mobile number, a national ID or an e-wallet's id, as digits. Empty when it is none of them. */
function readPromptPay(typed: string): string {
  const digits = bareCode(typed);
  const mobile = /^\+66([689]\d{8})$/.exec(phoneSchema.safeParse(typed).data ?? '');
  if (mobile) return `0${mobile[1]}`;
  const isNationalId = /^\d{13}$/.test(digits) && hasThaiChecksum(digits);
  return isNationalId || /^\d{15}$/.test(digits) ? digits : '';
}

const typedNumber = z.string().max(60, 'tooLong');
const name = z
  .string()
  .max(120, 'tooLong')
  .transform(tidyTyped)
  .refine((text) => text !== '' && isWellFormed(text), 'required');

/** Where the back office sends money that the gateway cannot refund. */
export const payoutAccountSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('promptpay'),
    number: typedNumber.transform(readPromptPay).refine((number) => number !== '', 'promptPay'),
  }),
  z.object({
    kind: z.literal('bank'),
    bank: name,
    // A visitor's may be an IBAN, which has letters and up to 34 characters.
    number: typedNumber
      .transform(bareCode)
      .refine((number) => /^([A-Z]{2})?\d{2}[A-Z\d]{4,30}$/.test(number), 'bankAccount'),
    holder: name,
  }),
]);

export type PayoutAccount = z.output<typeof payoutAccountSchema>;
