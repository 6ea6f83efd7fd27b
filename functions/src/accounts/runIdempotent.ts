import { ACTION_COLLECTIONS, type Input, type Outputs } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Account } from '../../../domain/records/rider';
import { DAY_MS } from '../../../domain/time';
import type { Call } from '../context';
import { transactWithDeadlines } from '../payments/transactWithDeadlines';
import type { Collections } from '../store/collections';
import { hashOf } from '../store/hash';
import { readNow } from '../store/readNow';
import type { UnitOfWork } from '../store/UnitOfWork';
import { callerAccount, signedInUid, type Owned } from './account';

const REMEMBERED_MS = 30 * DAY_MS;

interface ActionInput {
  requestId: string;
  notAfter?: number;
}

function requireInTime({ notAfter = Infinity }: ActionInput, now: number): void {
  if (now > notAfter) throw new Refusal('request_expired');
}

/** Runs a rider's request once. A replay changes nothing and gets the same record, as it stands now. */
export function runIdempotent<Name extends Owned>(
  call: Call,
  input: ActionInput,
  collection: Name,
  act: (unit: UnitOfWork, account: Account) => Promise<Collections[Name]>,
): Promise<{ record: Collections[Name]; isReplay: boolean }> {
  const id = hashOf(signedInUid(call), call.name, input.requestId);
  // A second try may carry a newer position and a later time limit.
  const inputHash = hashOf({ ...input, position: undefined, notAfter: undefined });
  return transactWithDeadlines(call, async (unit) => {
    const [account, earlier] = await Promise.all([callerAccount(unit, call), unit.get('requests', id)]);
    if (earlier && earlier.inputHash !== inputHash) throw new Refusal('request_reused');
    if (earlier) return { record: await unit.getOrThrow(collection, earlier.recordId), isReplay: true };
    requireInTime(input, unit.now);
    const record = await act(unit, account);
    // Again, so that only the commit can come after the time limit.
    requireInTime(input, call.clock());
    unit.put('requests', { id, inputHash, recordId: record.id, expiresAt: unit.now + REMEMBERED_MS });
    return { record, isReplay: false };
  });
}

/** Makes a callable of an action that is one transaction and nothing more. */
export function idempotent<Name extends Owned, Request extends ActionInput>(
  collection: Name,
  action: (unit: UnitOfWork, account: Account, input: Request, call: Call) => Promise<Collections[Name]>,
): (call: Call, input: Request) => Promise<Collections[Name]> {
  return async (call, input) => {
    const { record } = await runIdempotent(call, input, collection, (unit, account) =>
      action(unit, account, input, call),
    );
    return record;
  };
}

/** For an app whose answer was lost. Null when the request has not run, or was refused. */
export async function getRequestOutcome(
  call: Call,
  { callable, requestId }: Input<'getRequestOutcome'>,
): Promise<Outputs['getRequestOutcome']> {
  const uid = signedInUid(call);
  const [account, request] = await Promise.all([
    readNow(call, 'accounts', uid),
    readNow(call, 'requests', hashOf(uid, callable, requestId)),
  ]);
  if (account?.deleted) throw new Refusal('account_closed');
  return request && readNow(call, ACTION_COLLECTIONS[callable], request.recordId);
}
