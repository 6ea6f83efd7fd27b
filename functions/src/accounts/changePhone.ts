import type { Input, Outputs } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Call } from '../context';
import { transact } from '../store/UnitOfWork';
import { callerAccount } from './account';
import { nullOn, requireLiveSession } from './authUsers';
import { redeemCode } from './phoneSignIn';

/** Takes a code that `sendSignInCode` sent to the new number. A rider who signs in by e-mail keeps doing so. */
export async function changePhone(call: Call, input: Input<'changePhone'>): Promise<Outputs['changePhone']> {
  const { phone } = input;
  await transact(call, (unit) => callerAccount(unit, call));
  const signIn = await requireLiveSession(call);
  if (!signIn) throw new Refusal('session_revoked');
  await redeemCode(call, input);
  if (signIn.phoneNumber) {
    const moved = await call.auth
      .updateUser(signIn.uid, { phoneNumber: phone })
      .catch(nullOn('auth/phone-number-already-exists'));
    if (!moved) throw new Refusal('phone_in_use');
  }
  await transact(call, async (unit) => {
    const account = await callerAccount(unit, call);
    const user = await unit.get('users', account.id);
    if (user) unit.update('users', user, { phone });
  });
  return { phone };
}
