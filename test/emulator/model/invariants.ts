import { expect } from 'vitest';
import { isOpenAt } from '../../../domain/hours';
import { world } from '../../support/world';

const COLLECTIONS = [
  'accounts',
  'rentals',
  'payments',
  'refunds',
  'swaps',
  'vehicles',
  'batteries',
  'stations',
  'events',
  'payouts',
  'people',
  'devLedger',
  'devTransfers',
];
const RIDING = ['active', 'overdue'];
const OPEN = ['pending_payment', 'paid', ...RIDING];

// One step can hold two moves: a sweep may find a success and refund it.
const LEGAL_MOVES = {
  rentals: {
    pending_payment: ['paid', 'active', 'cancelled'],
    paid: ['active', 'cancelled'],
    active: ['overdue', 'returned'],
    overdue: ['returned'],
  },
  payments: {
    pending: ['succeeded', 'failed', 'refunded'],
    failed: ['succeeded', 'refunded'],
    succeeded: ['refunded'],
  },
  refunds: {
    held: ['pending', 'needs_account', 'payout_due', 'succeeded'],
    pending: ['needs_account', 'payout_due', 'succeeded'],
    needs_account: ['payout_due'],
    payout_due: ['needs_account', 'succeeded'],
  },
  payouts: {
    needs_account: ['due'],
    due: ['paid', 'bounced'],
    bounced: ['needs_account', 'due'],
    paid: ['closed', 'bounced'],
    closed: ['bounced'],
  },
  swaps: { pending_payment: ['completed', 'cancelled'] },
};

// Only for a payout that the bank has returned.
const REVERSALS = { payments: { refunded: ['succeeded'] }, refunds: { succeeded: ['needs_account', 'payout_due'] } };

const ids = (records) => records.map(({ id }) => id);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const satang = (thb) => Math.round(thb * 100);

export async function snapshot(only = COLLECTIONS) {
  const names = COLLECTIONS.filter((name) => only.includes(name));
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await world.all(name)])));
}

export function expectConsistent({ accounts, rentals, payments, swaps, vehicles, batteries, stations, people }) {
  const open = rentals.filter(({ state }) => OPEN.includes(state));
  for (const { id, openRentalId } of accounts) {
    expect(ids(open.filter(({ userId }) => userId === id)), 'one open rental a rider').toEqual(
      openRentalId ? [openRentalId] : [],
    );
  }
  const binding = rentals.filter((rental) => open.includes(rental) || rental.owedThb > 0);
  expect(people.map(({ id, rentalIds }) => [id, ...rentalIds]).sort(), 'one open rental or debt a person').toEqual(
    binding.map(({ id, personId }) => [personId, id]).sort(),
  );
  for (const bike of vehicles) {
    const rides = open.filter(({ vehicleId, state }) => vehicleId === bike.id && RIDING.includes(state));
    const holder = rentals.find(({ id }) => id === bike.reservedFor);
    expect(rides.length + (holder ? 1 : 0), 'one rental a bike').toBeLessThan(2);
    if (bike.status === 'rented') expect(rides, 'a rented bike has its rider').toHaveLength(1);
    if (bike.status === 'reserved' || holder) {
      const isWaiting = open.includes(holder) || Boolean(holder?.returnHeldUntil);
      expect(isWaiting && holder.vehicleId, 'a bike is held only while a rental waits for it').toBe(bike.id);
    }
    expect(ids(batteries.filter(({ vehicleId }) => vehicleId === bike.id)), 'one battery a bike').toEqual([
      bike.batteryId,
    ]);
  }
  expect(
    open.filter(({ state, vehicleId }) => state !== 'pending_payment' && !vehicleId),
    'a paid rental has a bike',
  ).toEqual([]);
  expect(
    batteries.filter(({ stationId, vehicleId }) => !stationId === !vehicleId),
    'each battery is in one place',
  ).toEqual([]);
  expect(stations.filter(({ chargedAvailable }) => chargedAvailable < 0)).toEqual([]);
  const inFlight = payments
    .filter(({ status }) => status === 'pending')
    .map(({ purpose, swapId, rentalId }) => purpose + (swapId ?? rentalId));
  expect(inFlight, 'one attempt at a time').toEqual([...new Set(inFlight)]);
  for (const { id, swapsUsed, startAt, pickupPoint, odoStartKm, odoEndKm, reviewFlags } of rentals) {
    expect(isOpenAt(pickupPoint.hours, startAt), 'it starts while its point is open').toBe(true);
    expect(reviewFlags.includes('odometer')).toBe(odoEndKm - odoStartKm > 1e6);
    expect(swaps.filter(({ rentalId, state }) => rentalId === id && state === 'completed')).toHaveLength(swapsUsed);
  }
}

/** True after a sweep, whatever the workshop did before it. */
export function expectBikesReserved({ rentals, vehicles }) {
  for (const { id, vehicleId } of rentals.filter(({ state }) => state === 'paid'))
    expect(vehicles.find((bike) => bike.id === vehicleId)).toMatchObject({ status: 'reserved', reservedFor: id });
}

/** True after a sweep: a payout is closed exactly when the bank's own books show that the rider has the money. */
export function expectTransfersBooked({ payouts, devTransfers }) {
  for (const { id, status, amountThb } of payouts) {
    const transfers = devTransfers.filter(({ payoutId }) => payoutId === id);
    expect(sum(transfers.map((transfer) => satang(transfer.amountThb)))).toBe(
      status === 'closed' ? satang(amountThb) : 0,
    );
  }
}

/** At no moment has a payment gone back by more than its refund, by both ways together, or while that is held. */
export function expectNoOverpayment({ refunds, payouts, rentals, accounts, devLedger }) {
  for (const { id, paymentId, amountThb, status } of refunds) {
    const byGateway = devLedger.filter((entry) => entry.paymentId === paymentId && entry.movedSatang < 0);
    const byPayout = payouts.find((payout) => payout.id === id)?.amountThb ?? 0;
    const isHeld = rentals.some((rental) => rental.paymentId === paymentId && rental.returnHeldUntil);
    expect(status === 'held').toBe(isHeld);
    expect(satang(byPayout) - sum(byGateway.map(({ movedSatang }) => movedSatang))).toBeLessThanOrEqual(
      isHeld ? 0 : satang(amountThb),
    );
  }
  // One that bounces after it was closed stays booked until the next sweep.
  const isBooked = ({ id, status }) =>
    status === 'closed' || (status === 'bounced' && refunds.find((refund) => refund.id === id).status === 'succeeded');
  for (const { id, payoutDueThb } of accounts) {
    const unpaid = payouts.filter((payout) => payout.userId === id && !isBooked(payout));
    expect(satang(payoutDueThb)).toBe(sum(unpaid.map(({ amountThb }) => satang(amountThb))));
  }
}

const completedSwaps = ({ swaps }) => swaps.filter(({ state }) => state === 'completed');
const hubOf = ({ stations }) => stations.find(({ id }) => id === 'hub');

function expectLegalSwaps(before, after) {
  const made = completedSwaps(after).filter(({ id }) => !ids(completedSwaps(before)).includes(id));
  const handedIn = made.map(({ oldBatteryId }) => after.batteries.find(({ id }) => id === oldBatteryId));
  const spent = handedIn.filter(({ chargePct }) => parseFloat(chargePct) < 80);
  expect(hubOf(after).chargedAvailable).toBe(Math.max(0, hubOf(before).chargedAvailable - spent.length));
  if (hubOf(before).active === false) expect(made, 'no swap at a station out of service').toEqual([]);
}

export function expectLegalMoves(before, after) {
  expectLegalSwaps(before, after);
  const bounced = before.payouts
    .filter(({ status }) => status === 'bounced')
    .flatMap(({ id, paymentId }) => [id, paymentId]);
  for (const [collection, moves] of Object.entries(LEGAL_MOVES)) {
    for (const record of before[collection]) {
      const later = after[collection].find(({ id }) => id === record.id);
      const from = record.state ?? record.status;
      const allowed = { ...moves, ...(bounced.includes(record.id) && REVERSALS[collection]) };
      expect([from, ...(allowed[from] ?? [])], `${collection} from ${from}`).toContain(later.state ?? later.status);
    }
  }
}

/** Worked out from the rental's times and terms alone, without the product's own arithmetic. */
function costSatang(rental) {
  const [price, deposit] = [satang(rental.priceThb), satang(rental.depositThb)];
  if (rental.state === 'pending_payment') return 0;
  if (rental.state === 'cancelled') return rental.cancelReason === 'no_show' ? price : 0;
  if (rental.state !== 'returned') return price + deposit;
  const daysLate = Math.max(0, Math.ceil((rental.returnedAt - rental.dueAt) / 86_400_000));
  const lateFee = daysLate * satang(rental.lateFeePerDayThb);
  const isRestWaived = lateFee > deposit && lateFee < deposit + 2000;
  return price + (isRestWaived ? deposit : lateFee);
}

/** Each rider's net in the gateway's and the bank's own books is prices, fees and held deposits, less what is owed. */
export function expectBooksBalance({ accounts, rentals, payments, swaps, devLedger, devTransfers }) {
  expect(ids(payments)).toEqual(expect.arrayContaining(devLedger.map(({ paymentId }) => paymentId)));
  for (const account of accounts) {
    const own = (records) => records.filter(({ userId }) => userId === account.id);
    const net = sum(
      devLedger.filter(({ paymentId }) => ids(own(payments)).includes(paymentId)).map(({ movedSatang }) => movedSatang),
    );
    const swapFees = sum(own(swaps).map(({ state, feeThb }) => (state === 'completed' ? satang(feeThb) : 0)));
    const paidOut = sum(own(devTransfers).map(({ amountThb }) => satang(amountThb)));
    const kept = own(payments).filter(({ status }) => status === 'succeeded');
    expect(net - paidOut, 'our records agree').toBe(
      sum(kept.map(({ amountThb, refundedThb }) => satang(amountThb) - satang(refundedThb))),
    );
    expect(net - paidOut, `the net of ${account.id}`).toBe(
      sum(own(rentals).map(costSatang)) + swapFees - satang(account.owedThb),
    );
  }
}
