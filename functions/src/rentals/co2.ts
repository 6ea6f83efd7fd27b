import type { Rental } from '../../../domain/records/rider';
import { riddenKm, savingsOver, sumSavings } from '../../../domain/rentals/savings';
import { bangkokMonth } from '../../../domain/time';
import { accountOf } from '../accounts/riderAction';
import type { Work } from '../store/Work';

/** Without factors it does nothing, and the sweep tries again. */
export async function recordCo2(work: Work, rental: Rental): Promise<void> {
  const { id, userId, returnedAt, co2Pending } = rental;
  const [factors, account] = await Promise.all([work.get('config', 'factors'), accountOf(work, userId)]);
  if (!factors || !co2Pending || returnedAt === null) return;
  const savings = savingsOver(riddenKm(rental) ?? 0, factors);
  const periodMonth = bangkokMonth(returnedAt);
  const monthTotal = sumSavings([account.savingsByMonth[periodMonth], savings]);
  work.put('co2Records', { ...savings, id, userId, rentalId: id, periodMonth, createdAt: returnedAt });
  work.change('accounts', account, { savingsByMonth: { ...account.savingsByMonth, [periodMonth]: monthTotal } });
  work.change('rentals', rental, { co2Pending: false });
}
