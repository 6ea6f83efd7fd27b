import { Refusal } from '../../../domain/reasons';
import { newAccount, type Account } from '../../../domain/records/rider';
import type { Call } from '../context';
import type { Collections } from '../store/collections';
import type { UnitOfWork } from '../store/UnitOfWork';

export type Owned = 'rentals' | 'payments' | 'swaps';

export function signedInUid({ uid }: Call): string {
  if (!uid) throw new Refusal('not_signed_in');
  return uid;
}

export async function accountOf(unit: UnitOfWork, uid: string): Promise<Account> {
  return (await unit.get('accounts', uid)) ?? unit.put('accounts', newAccount(uid));
}

/** A deleted rider's token lives up to an hour. */
export async function callerAccount(unit: UnitOfWork, call: Call): Promise<Account> {
  const account = await accountOf(unit, signedInUid(call));
  if (account.deleted) throw new Refusal('account_closed');
  return account;
}

/** Another rider's record is reported as missing, so that ids cannot be probed. */
export async function ownRecord<Name extends Owned>(
  unit: UnitOfWork,
  account: Account,
  collection: Name,
  id: string,
): Promise<Collections[Name]> {
  const record = await unit.getOrThrow(collection, id);
  if (record.userId !== account.id) throw new Refusal('not_found');
  return record;
}
