import { z } from 'zod';
import type { Language } from '../language';
import { bangkokDate } from '../time';
import { tidyTyped } from '../typed-text';
import { idNumberSchema, licenceNoSchema } from './identity';
import { phoneSchema } from './phone';
import { readTypedDate } from './typed-date';

const nameSchema = z.string().transform(tidyTyped).pipe(z.string().min(1, 'required').max(120, 'tooLong'));

/** A profile that was saved with a name of no letters stays complete, so that its rider is not locked out. */
const savedDetailsSchema = z.object({
  fullName: nameSchema,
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

export const detailsSchema = savedDetailsSchema.extend({
  fullName: nameSchema.refine((name) => /\p{L}/u.test(name), 'name'),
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
  return savedDetailsSchema.safeParse(user).success;
}

export function changedDetails(before: Details, after: Details): Partial<Details> {
  return Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name as keyof Details]));
}

/** A licence is valid through its expiry date in Bangkok. */
export function isLicensedAt({ licenceExpiry }: Pick<Details, 'licenceExpiry'>, epochMs: number): boolean {
  return licenceExpiry === null || licenceExpiry >= bangkokDate(epochMs);
}
