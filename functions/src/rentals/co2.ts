import type { Rental } from '../../../domain/records/rider';
import { riddenKm, savingsOver, sumSavings } from '../../../domain/rentals/savings';
import { bangkokMonth } from '../../../domain/time';
import { accountOf } from '../accounts/account';
import type { UnitOfWork } from '../store/UnitOfWork';

/** Without factors it does nothing, and the sweep tries again. */
export async function recordCo2(unit: UnitOfWork, rental: Rental): Promise<void> {
  const { id, userId, returnedAt, co2Pending } = rental;
  const [factors, account] = await Promise.all([unit.get('config', 'factors'), accountOf(unit, userId)]);
  if (!factors || !co2Pending || returnedAt === null) return;
  const savings = savingsOver(riddenKm(rental) ?? 0, factors);
  const periodMonth = bangkokMonth(returnedAt);
  const monthTotal = sumSavings([account.savingsByMonth[periodMonth], savings]);
  unit.put('co2Records', { ...savings, id, userId, rentalId: id, periodMonth, createdAt: returnedAt });
  unit.update('accounts', account, { savingsByMonth: { ...account.savingsByMonth, [periodMonth]: monthTotal } });
  unit.update('rentals', rental, { co2Pending: false });
}
