import { z } from 'zod';
import type { Language } from '../language';
import { bangkokDate } from '../time';
import { tidyTyped } from '../typed-text';
import { idNumberSchema, licenceNoSchema } from './identity';
import { phoneSchema } from './phone';
import { readTypedDate } from './typed-date';

export const detailsSchema = z.object({
  fullName: z.string().transform(tidyTyped).pipe(z.string().min(1, 'required').max(120, 'tooLong')),
  phone: phoneSchema,
  idNumber: idNumberSchema,
  licenceNo: licenceNoSchema,
  /** YYYY-MM-DD, or null for a lifetime licence. */
  licenceExpiry: z
    .string()
    .transform((typed, context) => {
      const reading = readTypedDate(typed);
      if ('date' in reading) return reading.date;
      context.addIssue(reading.fault);
      return z.NEVER;
    })
    .nullable(),
});

export type Details = z.output<typeof detailsSchema>;

export interface Preferences {
  language: Language;
  notifications: boolean;
}

export const MAX_STARRED_STATIONS = 20;

export interface User extends Details, Preferences {
  id: string;
  authUid: string;
  createdAt: number;
  deletedAt?: number;
  /** At most `MAX_STARRED_STATIONS`. */
  starredStationIds?: string[];
}

export function isComplete(user: User | null): user is User {
  return detailsSchema.safeParse(user).success;
}

/** A licence is valid through its expiry date in Bangkok. */
export function isLicensedAt({ licenceExpiry }: Pick<Details, 'licenceExpiry'>, epochMs: number): boolean {
  return licenceExpiry === null || licenceExpiry >= bangkokDate(epochMs);
}
