import { Refusal } from '../../../domain/reasons';
import { isRiding } from '../../../domain/rentals/timing';
import type { Details } from '../../../domain/riders/profile';
import type { Call, Context } from '../context';
import { cancel, openRentalOf } from '../rentals/lifecycle';
import { transact } from '../store/Work';
import { nullIfNoUser } from './authUsers';
import { accountOf, signedInUid } from './riderAction';

const NO_DETAILS: Details = { fullName: '', phone: '', idNumber: '', licenceNo: '', licenceExpiry: null };

/** The last step, which the sweep takes when a deletion was cut short. */
export async function removeSignIn({ auth, db }: Context, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(nullIfNoUser);
  await db.doc(`accounts/${uid}`).update({ closing: false });
}

export async function deleteAccount(call: Call): Promise<null> {
  const uid = signedInUid(call);
  await transact(call, async (work) => {
    const [account, user] = await Promise.all([accountOf(work, uid), work.get('users', uid)]);
    if (account.deleted) return;
    const rental = await openRentalOf(work, account);
    if (isRiding(rental)) throw new Refusal('still_riding');
    work.change('accounts', account, { deleted: true, closing: true });
    if (rental) await cancel(work, rental, 'account_deleted');
    const debt = await work.get('rentals', account.owedRentalId);
    if (debt) work.change('rentals', debt, { reviewFlags: [...debt.reviewFlags, 'debt_of_deleted_account'] });
    if (user) work.change('users', user, { ...NO_DETAILS, deletedAt: work.now });
  });
  await removeSignIn(call, uid);
  return null;
}
