import { Refusal } from '../../../domain/reasons';
import type { Account } from '../../../domain/records/rider';
import { DAY_MS } from '../../../domain/time';
import type { Call } from '../context';
import type { Collections } from '../store/collections';
import { hashOf } from '../store/hash';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { callerAccount, signedInUid, type Owned } from './account';

const REMEMBERED_MS = 30 * DAY_MS;

/** Runs a rider's request once. A replay changes nothing and gets the same record, as it stands now. */
export function runIdempotent<Name extends Owned>(
  call: Call,
  input: { requestId: string },
  collection: Name,
  act: (unit: UnitOfWork, account: Account) => Promise<Collections[Name]>,
): Promise<Collections[Name]> {
  const id = hashOf(signedInUid(call), call.name, input.requestId);
  const inputHash = hashOf(input);
  return transact(call, async (unit) => {
    const [account, earlier] = await Promise.all([callerAccount(unit, call), unit.get('requests', id)]);
    if (earlier && earlier.inputHash !== inputHash) throw new Refusal('request_reused');
    if (earlier) return unit.getOrThrow(collection, earlier.recordId);
    const result = await act(unit, account);
    unit.put('requests', { id, inputHash, recordId: result.id, expiresAt: unit.now + REMEMBERED_MS });
    return result;
  });
}
