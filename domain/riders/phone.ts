import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { tidyTyped } from '../typed-text';

/** Gives the international form. A number without a country code is Thai. */
export const phoneSchema = z
  .string()
  .max(40, 'phone')
  .transform((typed): string => {
    const text = tidyTyped(typed).replace(/^\(\+(\d+)\)/, '+$1');
    // Visitors dial 00 for abroad, which in Thailand is the start of a longer prefix.
    const readings = [text.replace(/^00/, '+'), text].map((form) =>
      parsePhoneNumberFromString(form, { defaultCountry: 'TH', extract: false }),
    );
    return readings.find((phone) => phone?.isValid())?.number ?? '';
  })
  .refine((phone) => phone !== '', 'phone');

export function displayPhone(international: string): string {
  const phone = parsePhoneNumberFromString(international);
  return phone?.format(phone.country === 'TH' ? 'NATIONAL' : 'INTERNATIONAL') ?? international;
}

export const SIGN_IN_CODE_DIGITS = 6;

/** Also takes the whole message, pasted. */
export const signInCodeSchema = z
  .string()
  .max(300, 'signInCode')
  .transform(
    (typed) =>
      tidyTyped(typed)
        .replace(/[ -]/g, '')
        .match(/\d+/g)
        ?.find(({ length }) => length === SIGN_IN_CODE_DIGITS) ?? '',
  )
  .refine((code) => code !== '', 'signInCode');
