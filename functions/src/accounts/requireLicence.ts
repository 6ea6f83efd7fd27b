import { Refusal } from '../../../domain/reasons';
import { isComplete, isLicensedAt } from '../../../domain/riders/profile';
import type { Work } from '../store/Work';

export async function requireLicence(work: Work, uid: string, ridingAt: number): Promise<void> {
  const user = await work.get('users', uid);
  if (!isComplete(user)) throw new Refusal('profile_incomplete');
  if (!isLicensedAt(user, ridingAt)) throw new Refusal('licence_expired');
}
