import { expect } from 'vitest';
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
  'devLedger',
];
const RIDING = ['active', 'overdue'];
const OPEN = ['pending_payment', 'paid', ...RIDING];

// One step can hold two moves: a sweep may find a success and refund it.
const LEGAL_MOVES = {
  rentals: {
    pending_payment: ['paid', 'cancelled'],
    paid: ['active', 'cancelled'],
    active: ['overdue', 'returned'],
    overdue: ['returned'],
  },
  payments: {
    pending: ['succeeded', 'failed', 'refunded'],
    failed: ['succeeded', 'refunded'],
    succeeded: ['refunded'],
  },
  refunds: { pending: ['succeeded'] },
  swaps: { pending_payment: ['completed', 'cancelled'] },
};

const ids = (records) => records.map(({ id }) => id);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const satang = (thb) => Math.round(thb * 100);

export async function snapshot() {
  return Object.fromEntries(await Promise.all(COLLECTIONS.map(async (name) => [name, await world.all(name)])));
}

export function expectConsistent({ accounts, rentals, payments, swaps, vehicles, batteries, stations }) {
  const open = rentals.filter(({ state }) => OPEN.includes(state));
  for (const { id, openRentalId } of accounts) {
    expect(ids(open.filter(({ userId }) => userId === id)), 'one open rental a rider').toEqual(
      openRentalId ? [openRentalId] : [],
    );
  }
  for (const bike of vehicles) {
    const holds = open
      .filter(({ vehicleId }) => vehicleId === bike.id)
      .map(({ state }) => (RIDING.includes(state) ? 'rented' : 'reserved'));
    if (bike.status === 'maintenance') expect(holds.length).toBeLessThan(2);
    else
      expect(holds, 'a bike is held exactly when one rental holds it').toEqual(
        bike.status === 'available' ? [] : [bike.status],
      );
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
  for (const { id, swapsUsed } of rentals) {
    expect(swaps.filter(({ rentalId, state }) => rentalId === id && state === 'completed')).toHaveLength(swapsUsed);
  }
}

export function expectLegalMoves(before, after) {
  for (const [collection, moves] of Object.entries(LEGAL_MOVES)) {
    for (const record of before[collection]) {
      const later = after[collection].find(({ id }) => id === record.id);
      const from = record.state ?? record.status;
      expect([from, ...(moves[from] ?? [])], `${collection} from ${from}`).toContain(later.state ?? later.status);
    }
  }
}

/** Worked out from the rental's times and terms alone, without the product's own arithmetic. */
function costSatang(rental) {
  const [price, deposit] = [satang(rental.priceThb), satang(rental.depositThb)];
  if (rental.state === 'pending_payment') return 0;
  if (rental.state === 'cancelled') return rental.cancelReason === 'no_show' ? price : 0;
  if (rental.state !== 'returned') return price + deposit;
  return (
    price + Math.max(0, Math.ceil((rental.returnedAt - rental.dueAt) / 86_400_000)) * satang(rental.lateFeePerDayThb)
  );
}

/** Each rider's net in the gateway's own ledger is prices, fees and held deposits, less what is owed. */
export function expectBooksBalance({ accounts, rentals, payments, swaps, devLedger }) {
  expect(ids(payments)).toEqual(expect.arrayContaining(devLedger.map(({ paymentId }) => paymentId)));
  for (const account of accounts) {
    const own = (records) => records.filter(({ userId }) => userId === account.id);
    const net = sum(
      devLedger.filter(({ paymentId }) => ids(own(payments)).includes(paymentId)).map(({ movedSatang }) => movedSatang),
    );
    const swapFees = sum(own(swaps).map(({ state, feeThb }) => (state === 'completed' ? satang(feeThb) : 0)));
    expect(net, `the net of ${account.id}`).toBe(
      sum(own(rentals).map(costSatang)) + swapFees - satang(account.owedThb),
    );
  }
}
