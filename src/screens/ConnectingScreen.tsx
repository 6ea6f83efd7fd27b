import type { ReactNode } from 'react';
import { useProfile } from '../hooks/useRecords';
import { SignOut } from './Account/SignOut';
import { PendingPage } from './shared/Page';

/** Shown until it is known whether the rider has a profile. */
export function ConnectingScreen(): ReactNode {
  const { failed } = useProfile();
  return <PendingPage root failed={failed} trailing={failed && <SignOut look="link" />} />;
}
