import { z } from 'zod';
import { bareCode } from '../codes';
import { tidyTyped } from '../typed-text';

export function hasThaiChecksum(digits: string): boolean {
  const sum = [...digits.slice(0, 12)].reduce((total, digit, index) => total + Number(digit) * (13 - index), 0);
  return (11 - (sum % 11)) % 10 === Number(digits[12]);
}

function faultOf(id: string): string | null {
  if (id === '') return 'required';
  if (/^\d{13}$/.test(id)) return hasThaiChecksum(id) ? null : 'thaiIdChecksum';
  // No passport number is longer than nine characters.
  if (/^\d{10,}$/.test(id)) return 'thaiIdLength';
  return /^[A-Z0-9]{6,9}$/.test(id) && /\d/.test(id) ? null : 'idNumber';
}

/** A Thai national ID or a passport number. */
export const idNumberSchema = z
  .string()
  .transform(bareCode)
  .superRefine((id, context) => {
    const fault = faultOf(id);
    if (fault) context.addIssue(fault);
  });

/** Every country has its own form, so this only rules out what cannot be one. */
export const licenceNoSchema = z
  .string()
  .transform((typed) => tidyTyped(typed).toUpperCase())
  .pipe(z.string().min(1, 'required').min(4, 'licenceNo').max(30, 'licenceNo').regex(/\d/, 'licenceNo'));

export function maskIdNumber(idNumber: string): string {
  return idNumber.slice(-3).padStart(idNumber.length, '•');
}
