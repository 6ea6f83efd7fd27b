import { useEffect } from 'react';
import { reasonOf } from '../../domain/reasons';
import type { PayoutAccount } from '../../domain/riders/payout-account';
import { useText } from '../i18n/useText';
import { deleteAccount, leaveDeletedAccount, setPayoutAccount } from '../services/accountService';
import { showFailure, showToast } from '../services/toastService';
import { useAction, useIsMounted } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useAccount } from './useRecords';

interface Mutation<Input> {
  busy: boolean;
  send(input: Input): void;
}

export function useSetPayoutAccount(): Mutation<PayoutAccount> {
  const { t } = useText();
  const go = useAppNavigation();
  const isMounted = useIsMounted();
  const { busy, run } = useAction();
  async function save(account: PayoutAccount): Promise<void> {
    await setPayoutAccount(account);
    showToast('success', t('payouts.saved'));
    if (isMounted()) go.back();
  }
  return { busy, send: (account) => void run(() => save(account)) };
}

/** Where money may still be due, it goes on to ask where to send that. */
export function useDeleteAccount(): Mutation<PayoutAccount | undefined> {
  const go = useAppNavigation();
  const isMounted = useIsMounted();
  const { busy, run } = useAction((error) =>
    reasonOf(error) === 'payout_account_needed' && isMounted() ? go.to('FinalPayout') : showFailure(error),
  );
  return { busy, send: (account) => void run(() => deleteAccount(account)) };
}

/** The account may be deleted on another device, whose token would go on working here for up to an hour. */
export function useSignOutWhenDeleted(): void {
  const isDeleted = useAccount().value?.deleted;
  useEffect(() => {
    if (isDeleted) leaveDeletedAccount();
  }, [isDeleted]);
}
