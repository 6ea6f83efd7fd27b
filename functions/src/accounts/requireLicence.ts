import { Refusal } from '../../../domain/reasons';
import { isComplete, isLicensedAt, type User } from '../../../domain/riders/profile';
import type { UnitOfWork } from '../store/UnitOfWork';

export async function requireLicence(unit: UnitOfWork, uid: string, ridingAt: number): Promise<User> {
  const user = await unit.get('users', uid);
  if (!isComplete(user)) throw new Refusal('profile_incomplete');
  if (!isLicensedAt(user, ridingAt)) throw new Refusal('licence_expired');
  return user;
}
