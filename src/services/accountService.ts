import { onAuthStateChanged } from 'firebase/auth';
import type { Input } from '../../domain/callables';
import type { PayoutAccount } from '../../domain/riders/payout-account';
import { auth } from '../firebase/app';
import { i18n } from '../i18n';
import { call } from './callService';
import { observable, type Observable } from './observable';
import { endSession, riderId } from './sessionService';
import { showToast } from './toastService';

export interface SignIn {
  phone: string | null;
  email: string | null;
}

const signIn = observable<SignIn | null>(null);
onAuthStateChanged(auth, (user) => signIn.set(user && { phone: user.phoneNumber, email: user.email }));

/** How the rider signs in. Null until Firebase has started. */
export const signInMethod: Observable<SignIn | null> = signIn;

/** Moves the sign-in and the profile to the number that the code went to. */
export async function changePhone(attempt: Input<'changePhone'>): Promise<void> {
  const { phone } = await call('changePhone', attempt);
  signIn.set({ phone, email: null });
}

export async function setPayoutAccount(payoutAccount: PayoutAccount): Promise<void> {
  await call('setPayoutAccount', { payoutAccount });
}

export function leaveDeletedAccount(): void {
  if (riderId.get()) endSession();
  showToast('success', i18n.t('profile.deleted'));
}

export async function deleteAccount(payoutAccount?: PayoutAccount): Promise<void> {
  await call('deleteAccount', { payoutAccount });
  leaveDeletedAccount();
}
