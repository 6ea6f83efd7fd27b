import fc from 'fast-check';
import { signedWebhook } from '../../../dev/backend/FakeGateway';
import { recharge } from '../../../dev/backOffice/bikes';
import { bikeCode } from '../../../dev/seed/fleet';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { world } from '../../support/world';

export const RIDERS = ['first', 'second', 'third'];
export const ODD_PLAN = { priceThb: 199.99, depositThb: 300.1, includedSwaps: 1, swapFeeThb: 19.95 };
const TOTAL_THB = 500.09;

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, weight]) => Array(weight).fill(value)));

export const anyStep = fc.noBias(
  fc.record({
    kind: weighted({
      onward: 14,
      book: 1,
      pay: 1,
      cancel: 1,
      pickUp: 1,
      swap: 1,
      giveBack: 1,
      recheck: 1,
      replay: 2,
      bank: 4,
      webhook: 2,
      wait: 3,
      sweep: 3,
      workshop: 1,
    }),
    uid: fc.constantFrom(...RIDERS),
    outcome: weighted({ succeed: 4, decline: 1, hang: 1 }),
    fault: weighted({ none: 6, crashBefore: 1, timeOutAfter: 1, lostWebhook: 1 }),
    choice: fc.nat(999),
  }),
);

const pick = (options, choice) => options[choice % options.length];
const newestFirst = (records) => [...records].sort((a, b) => b.createdAt - a.createdAt);

/** What a rider would most likely do next, so that runs get deep into rides. */
function onward(rental, choice) {
  if (rental?.state === 'pending_payment' || rental?.owedThb || rental?.pendingSwapId) return 'pay';
  if (rental?.state === 'paid') return 'pickUp';
  return ['active', 'overdue'].includes(rental?.state) ? pick(['swap', 'swap', 'giveBack'], choice) : 'book';
}

/** The callable and its input, when the step is a rider's request. */
export function requestOf({ kind, uid, choice }, state) {
  const [rental] = newestFirst(state.rentals.filter(({ userId }) => userId === uid));
  const rentalId = rental?.id ?? 'none';
  const code = choice % 11 === 0 ? 'wrong' : bikeCode(rental?.vehicleId);
  let bill = { purpose: 'rental', targetId: rentalId, totalThb: TOTAL_THB };
  if (rental?.owedThb) bill = { purpose: 'extra', targetId: rentalId, totalThb: rental.owedThb };
  if (rental?.pendingSwapId)
    bill = { purpose: 'swap_fee', targetId: rental.pendingSwapId, totalThb: ODD_PLAN.swapFeeThb };
  const batteryCode = pick(
    state.batteries.filter(({ stationId }) => stationId === 'hub'),
    Math.floor(choice / 3),
  ).serial;
  const startAt = pick([null, null, world.now + HOUR_MS / 2, world.now + 2 * HOUR_MS], choice);
  return {
    book: [
      'createRental',
      { planId: 'lom-city-daily', pickupPointId: 'lom-bangkok', startAt, method: 'card', totalThb: TOTAL_THB },
    ],
    pay: ['startPayment', { ...bill, method: 'promptpay' }],
    cancel: ['cancelRental', { rentalId }],
    pickUp: ['confirmPickup', { rentalId, code }],
    swap: ['swapBattery', { stationId: 'hub', stationCode: 'ST-HUB', batteryCode }],
    giveBack: ['returnRental', { rentalId, code, returnPointId: 'lom-bangkok' }],
    recheck: ['recheckPayment', { paymentId: rental?.paymentId ?? 'none' }],
  }[kind === 'onward' ? onward(rental, choice) : kind];
}

/** What happens around the riders. */
export const HAPPENINGS = {
  wait: ({ choice }) =>
    (world.now += pick([MINUTE_MS, 6 * MINUTE_MS, 16 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 3 * DAY_MS], choice)),
  sweep: () => world.backend.sweep(),
  async bank({ choice, outcome }, { payments }) {
    const payment = pick(newestFirst(payments.filter(({ checkAt }) => checkAt !== null)).slice(0, 3), choice);
    if (payment) await world.gateway.finish(payment.id, outcome === 'decline' ? 'decline' : 'succeed');
  },
  async webhook({ choice }, _, sentWebhooks) {
    const [body, headers] = pick(sentWebhooks, choice) ?? signedWebhook('none', {});
    const wrongAmount = signedWebhook(JSON.parse(body).paymentId, {
      status: 'succeeded',
      providerRef: 'odd',
      amountSatang: 1,
    });
    await world.backend.webhook(
      ...pick([[body, headers], [body, headers], [body, {}], wrongAmount], Math.floor(choice / 7)),
    );
  },
  async workshop({ choice }, { vehicles }) {
    const bike = pick(vehicles, choice);
    if (bike.status === 'reserved') await world.edit(`vehicles/${bike.id}`, { status: 'maintenance' });
    if (bike.status === 'maintenance' && !bike.reservedFor)
      await world.edit(`vehicles/${bike.id}`, { status: 'available' });
    await recharge(world.db, 'hub');
  },
};
