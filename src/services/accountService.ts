import { onAuthStateChanged } from 'firebase/auth';
import type { Input } from '../../domain/callables';
import { reasonOf } from '../../domain/reasons';
import type { PayoutAccount } from '../../domain/riders/payout-account';
import { auth } from '../firebase/app';
import { i18n } from '../i18n';
import { call } from './callService';
import { observable, type Observable } from './observable';
import { accountSource } from './recordService';
import { endSession, requireRider, riderId } from './sessionService';
import { withTimeout } from './timeout';
import { showToast } from './toastService';

const REFRESH_TIMEOUT_MS = 8000;

export interface SignIn {
  phone: string | null;
  email: string | null;
}

const signIn = observable<SignIn | null>(null);
export const signInMethod: Observable<SignIn | null> = signIn;

function readSignIn(): void {
  const user = auth.currentUser;
  signIn.set(user && { phone: user.phoneNumber, email: user.email });
}
readSignIn();
onAuthStateChanged(auth, readSignIn);

/** Without an answer, what is known stays. */
export async function refreshSignInMethod(): Promise<void> {
  await withTimeout(async () => auth.currentUser?.reload(), REFRESH_TIMEOUT_MS).then(readSignIn, () => undefined);
}

/** Moves the sign-in and the profile to the number that the code went to. */
export async function changePhone(attempt: Input<'changePhone'>): Promise<void> {
  try {
    const { phone } = await call('changePhone', attempt);
    signIn.set({ phone, email: null });
  } catch (error) {
    // Only the answer may have been lost, and the code cannot be used again.
    await refreshSignInMethod();
    if (signIn.get()?.phone !== attempt.phone) throw error;
  }
}

export async function setPayoutAccount(payoutAccount: PayoutAccount): Promise<void> {
  const account = accountSource(requireRider());
  const readSaved = (): string => JSON.stringify(account.get().value?.payoutAccount ?? null);
  const before = readSaved();
  try {
    await call('setPayoutAccount', { payoutAccount });
  } catch (error) {
    // Only the answer may have been lost, while the listener brought the result.
    if (reasonOf(error) !== 'no_answer' || readSaved() === before) throw error;
  }
}

export function leaveDeletedAccount(): void {
  if (riderId.get()) endSession();
  showToast('success', i18n.t('profile.deleted'));
}

export async function deleteAccount(payoutAccount?: PayoutAccount): Promise<void> {
  try {
    await call('deleteAccount', { payoutAccount });
    leaveDeletedAccount();
  } catch (error) {
    // Whatever has ended the session meanwhile has also said why.
    if (riderId.get()) throw error;
  }
}
