import type { UserRecord } from 'firebase-admin/auth';
import { Refusal } from '../../../domain/reasons';
import type { Call } from '../context';
import { signedInUid } from './account';

/** Catches Firebase's errors of this code, as null. */
export function nullOn(code: string | number): (error: { code?: unknown }) => null {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

export const nullIfNoUser = nullOn('auth/user-not-found');

/** A token works for up to an hour after a password reset revokes it. The result is null once the user is removed. */
export async function requireLiveSession(call: Call): Promise<UserRecord | null> {
  const user = await call.auth.getUser(signedInUid(call)).catch(nullIfNoUser);
  const revokedAt = user?.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  if (user?.disabled || (call.signedInAt ?? 0) < revokedAt) throw new Refusal('session_revoked');
  return user;
}
