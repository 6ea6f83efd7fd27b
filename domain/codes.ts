import { z } from 'zod';
import { isWellFormed } from './stored';
import { tidyTyped } from './typed-text';

export function bareCode(code: string): string {
  return tidyTyped(code)
    .replace(/[\s.\-_]/g, '')
    .toUpperCase();
}

/** A scanned or typed code or plate. */
export const codeSchema = z
  .string()
  .max(300, 'tooLong')
  .refine((code) => bareCode(code) !== '' && isWellFormed(code), 'required');

/** Whether it is one of the printed codes, whatever the spaces, dashes, letter case or Thai digits. */
export function sameCode(typed: string, ...printed: (string | null | undefined)[]): boolean {
  return printed.some((code) => code && bareCode(code) === bareCode(typed));
}

/** The 1234 of "1กข 1234 กรุงเทพมหานคร", which a visitor can type without a Thai keyboard. */
function plateNumber(plate: string | null): string | null {
  return (
    tidyTyped(plate ?? '')
      .match(/\d+/g)
      ?.pop() ?? null
  );
}

/** Whether it is the bike's QR code, its plate with or without the province, or the plate's number. */
export function namesBike(typed: string, { qrCode, plate }: { qrCode?: string | null; plate: string | null }): boolean {
  const withoutProvince = tidyTyped(plate ?? '').replace(/\D+$/, '');
  return sameCode(typed, qrCode, plate, withoutProvince, plateNumber(plate));
}
