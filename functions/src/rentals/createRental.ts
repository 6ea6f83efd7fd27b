import { randomInt } from 'node:crypto';
import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Rental } from '../../../domain/records/rider';
import { termsOf } from '../../../domain/rentals/terms';
import { dueAfter, PAYMENT_WINDOW_MS, startOf } from '../../../domain/rentals/timing';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { requireGateway } from '../payments/askGateway';
import { attemptInFlight } from '../payments/attempts';
import { attemptFor, charge } from '../payments/pay';
import { checkRateLimit } from '../store/limits';
import { readNow } from '../store/readNow';
import type { UnitOfWork } from '../store/UnitOfWork';
import { cancelBooking, openRentalOf } from './lifecycle';

// Without the letters and digits that look alike.
const CODE_ALPHABET = 'ACDEFGHJKLMNPQRTUVWXY34679';
const CODE_LENGTH = 8;
const MAX_DAILY_PLANS = 3;

const NOT_YET_RIDDEN = {
  returnPointId: null,
  vehicleId: null,
  plate: null,
  batteryId: null,
  pickedUpAt: null,
  returnedAt: null,
  odoStartKm: null,
  odoEndKm: null,
  swapsUsed: 0,
  pendingSwapId: null,
  extraFeeThb: 0,
  owedThb: 0,
  paymentId: null,
  extraPaymentId: null,
  cancelReason: null,
  co2Pending: false,
};

async function draftRental(unit: UnitOfWork, userId: string, input: Input<'createRental'>): Promise<Rental> {
  const startAt = startOf(input.startAt, unit.now);
  if (startAt === null) throw new Refusal('bad_start');
  const [plan, pickupPoint] = await Promise.all([
    unit.get('plans', input.planId),
    unit.get('pickupPoints', input.pickupPointId),
  ]);
  if (!plan || !pickupPoint) throw new Refusal('not_offered');
  const [model, brand, dailyPlans] = await Promise.all([
    unit.get('models', plan.modelId),
    unit.get('brands', pickupPoint.brandId),
    unit.find('plans', (plans) =>
      plans.where('modelId', '==', plan.modelId).where('kind', '==', 'daily').limit(MAX_DAILY_PLANS),
    ),
  ]);
  if (!brand?.active || model?.brandId !== brand.id) throw new Refusal('not_offered');
  return {
    ...termsOf(plan, dailyPlans),
    ...NOT_YET_RIDDEN,
    id: unit.newId('rentals'),
    userId,
    state: 'pending_payment',
    planId: plan.id,
    modelId: model.id,
    modelName: model.name,
    photoUrl: model.photoUrl,
    pickupPointId: pickupPoint.id,
    pickupPoint,
    pickupCode: Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(''),
    startAt,
    dueAt: dueAfter(startAt, plan.days),
    paymentDeadline: unit.now + PAYMENT_WINDOW_MS,
    reviewFlags: [],
    createdAt: unit.now,
  };
}

export async function createRental(call: Call, input: Input<'createRental'>): Promise<Rental> {
  requireGateway(call);
  const booked = await runIdempotent(call, input, 'rentals', async (unit, account) => {
    // A bike that this transaction frees is in no query yet, so the new rental tries it first.
    const vehicleId = (await unit.get('rentals', account.openRentalId))?.vehicleId ?? null;
    const open = await openRentalOf(unit, account);
    if (open && open.state !== 'pending_payment') throw new Refusal('one_rental');
    if (open && (await attemptInFlight(unit, open.paymentId))) return open;
    if (open) await cancelBooking(unit, open, 'replaced');
    if (account.owedThb > 0) throw new Refusal('money_owed');

    const [draft, spendBooking] = await Promise.all([
      draftRental(unit, account.id, input),
      checkRateLimit(unit, 'bookings', account.id),
      // Needed further on: reading it now saves a round trip.
      unit.get('users', account.id),
    ]);
    const rental = unit.put('rentals', { ...draft, vehicleId });
    await attemptFor(unit, account, { ...input, purpose: 'rental', targetId: rental.id });
    unit.update('accounts', account, { openRentalId: rental.id });
    spendBooking();
    return rental;
  });
  const payment = await readNow(call, 'payments', booked.paymentId);
  if (!payment || (await charge(call, payment)).status === payment.status) return booked;
  return (await readNow(call, 'rentals', booked.id)) ?? booked;
}
