import { useEffect } from 'react';
import { refreshSignInMethod, signInMethod, type SignIn } from '../services/accountService';
import { useObservable } from './useObservable';
import { useProfile } from './useRecords';

/** How the rider signs in. Null until Firebase has started. */
export function useSignInMethod(): SignIn | null {
  const signIn = useObservable(signInMethod);
  const profilePhone = useProfile().value?.user?.phone;
  // The number may have been changed on another device.
  const mayHaveMoved = Boolean(signIn?.phone && profilePhone && signIn.phone !== profilePhone);
  useEffect(() => {
    if (mayHaveMoved) void refreshSignInMethod();
  }, [mayHaveMoved]);
  return signIn;
}
