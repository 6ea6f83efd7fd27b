import { Refusal } from '../../../domain/reasons';
import { newAccount, type Account } from '../../../domain/records/rider';
import { DAY_MS } from '../../../domain/time';
import type { Call } from '../context';
import type { Collections } from '../store/collections';
import { hashOf } from '../store/hash';
import { transact, type Work } from '../store/Work';

const REMEMBERED_MS = 30 * DAY_MS;

type Owned = 'rentals' | 'payments' | 'swaps';

export function signedInUid({ uid }: Call): string {
  if (!uid) throw new Refusal('not_signed_in');
  return uid;
}

export async function accountOf(work: Work, uid: string): Promise<Account> {
  return (await work.get('accounts', uid)) ?? work.put('accounts', newAccount(uid));
}

/** A deleted rider's token lives up to an hour. */
export async function callerAccount(work: Work, call: Call): Promise<Account> {
  const account = await accountOf(work, signedInUid(call));
  if (account.deleted) throw new Refusal('account_closed');
  return account;
}

/** Another rider's record is reported as missing, so that ids cannot be probed. */
export async function ownRecord<Name extends Owned>(
  work: Work,
  account: Account,
  collection: Name,
  id: string,
): Promise<Collections[Name]> {
  const record = await work.need(collection, id);
  if (record.userId !== account.id) throw new Refusal('not_found');
  return record;
}

/** Runs a rider's request once. A replay changes nothing and gets the same record, as it stands now. */
export function riderAction<Name extends Owned>(
  call: Call,
  input: { requestId: string },
  collection: Name,
  act: (work: Work, account: Account) => Promise<Collections[Name] | Refusal>,
): Promise<Collections[Name]> {
  const id = hashOf(signedInUid(call), call.name, input.requestId);
  const inputHash = hashOf(input);
  return transact(call, async (work) => {
    const [account, earlier] = await Promise.all([callerAccount(work, call), work.get('requests', id)]);
    if (earlier && earlier.inputHash !== inputHash) throw new Refusal('request_reused');
    if (earlier) return work.need(collection, earlier.recordId);
    const result = await act(work, account);
    if (!(result instanceof Refusal))
      work.put('requests', { id, inputHash, recordId: result.id, expiresAt: work.now + REMEMBERED_MS });
    return result;
  });
}
