import { z } from 'zod';
import { LANGUAGES } from '../language';
import { timeSchema } from './lenient';

const detail = z.string().catch('');

/** A profile as stored, complete or not. Whether its details are valid is for `isComplete` to say. */
export const userSchema = z.object({
  id: z.string(),
  authUid: detail,
  fullName: detail,
  phone: detail,
  idNumber: detail,
  licenceNo: detail,
  licenceExpiry: z.string().nullable().catch(''),
  language: z.enum(LANGUAGES).catch('th'),
  notifications: z.boolean().catch(true),
  starredStationIds: z.array(z.string()).catch([]),
  createdAt: timeSchema.catch(0),
  deletedAt: timeSchema.optional().catch(undefined),
});
