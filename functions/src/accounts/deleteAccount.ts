import { Refusal } from '../../../domain/reasons';
import { isRiding } from '../../../domain/rentals/timing';
import type { Details } from '../../../domain/riders/profile';
import type { Call, Context } from '../context';
import { cancelBooking, openRentalOf } from '../rentals/lifecycle';
import { transact } from '../store/UnitOfWork';
import { nullIfNoUser } from './authUsers';
import { accountOf, signedInUid } from './account';

const NO_DETAILS: Details = { fullName: '', phone: '', idNumber: '', licenceNo: '', licenceExpiry: null };

/** The last step, which the sweep takes when a deletion was cut short. */
export async function removeSignIn({ auth, db }: Context, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(nullIfNoUser);
  await db.doc(`accounts/${uid}`).update({ closing: false });
}

export async function deleteAccount(call: Call): Promise<null> {
  const uid = signedInUid(call);
  await transact(call, async (unit) => {
    const [account, user] = await Promise.all([accountOf(unit, uid), unit.get('users', uid)]);
    if (account.deleted) return;
    const rental = await openRentalOf(unit, account);
    if (isRiding(rental)) throw new Refusal('still_riding');
    unit.update('accounts', account, { deleted: true, closing: true });
    if (rental) await cancelBooking(unit, rental, 'account_deleted');
    const debt = await unit.get('rentals', account.owedRentalId);
    if (debt) unit.update('rentals', debt, { reviewFlags: [...debt.reviewFlags, 'debt_of_deleted_account'] });
    if (user) unit.update('users', user, { ...NO_DETAILS, deletedAt: unit.now });
  });
  await removeSignIn(call, uid);
  return null;
}
