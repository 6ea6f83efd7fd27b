import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import { isRiding } from '../../../domain/rentals/timing';
import type { Details } from '../../../domain/riders/profile';
import type { Call, Context } from '../context';
import { transactWithDeadlines } from '../payments/transactWithDeadlines';
import { keepPayoutAccountUntilPaid, savePayoutAccount } from '../refunds/payoutAccounts';
import { cancelBooking, flagForReview, openRentalOf } from '../rentals/lifecycle';
import { accountOf, signedInUid } from './account';
import { nullIfNoUser, requireLiveSession } from './authUsers';
import { backfillPerson } from './people';

const NO_DETAILS: Details = { fullName: '', phone: '', idNumber: '', licenceNo: '', licenceExpiry: null };

/** The last step, which the sweep takes when a deletion was cut short. */
export async function removeSignIn({ auth, db }: Context, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(nullIfNoUser);
  await db.doc(`accounts/${uid}`).update({ closing: false });
}

export async function deleteAccount(call: Call, { payoutAccount }: Input<'deleteAccount'>): Promise<null> {
  const uid = signedInUid(call);
  await requireLiveSession(call);
  await transactWithDeadlines(call, async (unit) => {
    const [account, user] = await Promise.all([accountOf(unit, uid), unit.get('users', uid)]);
    if (account.deleted) return;
    // Read first: a deadline can end it on the next line, and leave a refund.
    const lastRental = await unit.get('rentals', account.openRentalId);
    const booking = await openRentalOf(unit, account);
    if (isRiding(booking)) throw new Refusal('still_riding');
    if (booking) await cancelBooking(unit, booking, 'account_deleted');
    if (payoutAccount) await savePayoutAccount(unit, account, payoutAccount);
    await keepPayoutAccountUntilPaid(unit, uid, lastRental);

    const debt = await unit.get('rentals', account.owedRentalId);
    if (debt) {
      await backfillPerson(unit, debt);
      flagForReview(unit, debt, 'debt_of_deleted_account');
    }
    unit.update('accounts', account, { deleted: true, closing: true, payoutAccount: null });
    if (user) unit.update('users', user, { ...NO_DETAILS, starredStationIds: [], deletedAt: unit.now });
  });
  await removeSignIn(call, uid);
  return null;
}
