import { randomUUID } from 'expo-crypto';
import { FirebaseError } from 'firebase/app';
import { createUserWithEmailAndPassword, signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import type { Input } from '../../domain/callables';
import { Refusal, type Reason } from '../../domain/reasons';
import { auth } from '../firebase/app';
import { call } from './callService';
import { requireConnection } from './connectionService';
import { riderId } from './sessionService';
import { withTimeout } from './timeout';

const AUTH_REASONS: Record<string, Reason> = {
  'auth/network-request-failed': 'no_connection',
  'auth/timeout': 'no_connection',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/user-disabled': 'account_closed',
  'auth/too-many-requests': 'too_many_tries',
};

async function withReasons(attempt: () => Promise<unknown>): Promise<void> {
  requireConnection();
  try {
    await withTimeout(attempt);
  } catch (error) {
    const reason = error instanceof FirebaseError && AUTH_REASONS[error.code];
    throw reason ? new Refusal(reason) : error;
  }
}

export function signUpWithEmail(email: string, password: string): Promise<void> {
  return withReasons(() => createUserWithEmailAndPassword(auth, email, password));
}

export function signInWithEmail(email: string, password: string): Promise<void> {
  return withReasons(() => signInWithEmailAndPassword(auth, email, password));
}

export async function sendPasswordReset(request: Input<'sendPasswordReset'>): Promise<void> {
  await call('sendPasswordReset', request);
}

/** The app makes it, so that a code can be used even when the server's answer is lost. */
export const newChallengeId: () => string = randomUUID;

/** Resolves to the challenge id, which goes with each guess. */
export async function sendCode(request: Input<'sendSignInCode'>): Promise<string> {
  return (await call('sendSignInCode', request)).challengeId;
}

/** A code works once, so its token waits here until the sign-in has gone through. */
let proved: { attempt: string; token: string } | undefined;
riderId.subscribe(() => (proved = undefined));

export async function signInWithCode(input: Input<'checkSignInCode'>): Promise<void> {
  const attempt = `${input.challengeId}/${input.code}`;
  const { token } = proved?.attempt === attempt ? proved : await call('checkSignInCode', input);
  proved = { attempt, token };
  await withReasons(() => signInWithCustomToken(auth, token));
}
