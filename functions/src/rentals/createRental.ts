import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Account, Rental } from '../../../domain/records/rider';
import { addToPerson, personIdOf, requireNothingOpen } from '../accounts/people';
import { requireLicence } from '../accounts/requireLicence';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { requireGateway } from '../payments/askGateway';
import { attemptInFlight } from '../payments/attempts';
import { charge } from '../payments/charge';
import { attemptFor } from '../payments/pay';
import { spendOrRefuse } from '../store/limits';
import { readNow } from '../store/readNow';
import type { UnitOfWork } from '../store/UnitOfWork';
import { draftRental } from './draftRental';
import { cancelBooking, openRentalOf } from './lifecycle';
import { requireStartAllowed } from './longHolds';

/** Stores the unpaid rental with a bike reserved and its first attempt pending, or resumes one that is being paid. */
async function book(unit: UnitOfWork, account: Account, input: Input<'createRental'>): Promise<Rental> {
  const [previous] = await Promise.all([
    unit.get('rentals', account.openRentalId),
    spendOrRefuse(unit, ['payments', account.id]),
  ]);
  // A bike that this transaction frees is in no query yet, so the new rental tries it first.
  const vehicleId = previous?.vehicleId ?? null;
  const open = await openRentalOf(unit, account);
  if (open && open.state !== 'pending_payment') throw new Refusal('one_rental');
  if (open && (await attemptInFlight(unit, open.paymentId))) return open;
  if (account.owedThb > 0) throw new Refusal('money_owed');

  const [draft] = await Promise.all([
    draftRental(unit, account.id, input),
    spendOrRefuse(unit, ['bookings', account.id]),
    // Needed next: reading it now saves a round trip.
    unit.get('users', account.id),
  ]);
  const user = await requireLicence(unit, account.id, draft.startAt);
  const personId = await personIdOf(unit, user.idNumber);
  await requireNothingOpen(unit, personId, account.id, open?.id);
  await requireStartAllowed(unit, draft, personId);

  if (open) await cancelBooking(unit, open, 'replaced');
  const rental = unit.put('rentals', { ...draft, vehicleId });
  await addToPerson(unit, rental, personId);
  await attemptFor(unit, account, { ...input, purpose: 'rental', targetId: rental.id });
  unit.update('accounts', account, { openRentalId: rental.id });
  return rental;
}

export async function createRental(call: Call, input: Input<'createRental'>): Promise<Rental> {
  requireGateway(call);
  const { record: rental, isReplay } = await runIdempotent(call, input, 'rentals', (unit, account) =>
    book(unit, account, input),
  );
  const payment = await readNow(call, 'payments', rental.paymentId);
  if (payment) await charge(call, payment, isReplay);
  return (await readNow(call, 'rentals', rental.id)) ?? rental;
}
