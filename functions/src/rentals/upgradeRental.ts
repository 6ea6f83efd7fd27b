import type { Rental } from '../../../domain/records/rider';
import { waiveSmallDebt } from '../../../domain/rentals/charges';
import { backfillPerson } from '../accounts/people';
import type { UnitOfWork } from '../store/UnitOfWork';
import { clearDebt } from './lateFeePayment';

/** Format 1 knew no people, and left debts that are too small for a provider to take. */
export async function upgradeRental(unit: UnitOfWork, rental: Rental): Promise<void> {
  const { waivedThb } = waiveSmallDebt(rental.owedThb);
  if (waivedThb === 0) return backfillPerson(unit, rental);
  unit.update('rentals', rental, { waivedThb });
  await clearDebt(unit, rental);
}
