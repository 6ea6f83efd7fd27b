import fc from 'fast-check';
import { bikeCode } from '../../../dev/seed/fleet';
import { HOUR_MS } from '../../../domain/time';
import { PROMPTPAY, world } from '../../support/world';

/** Each account, with the person who holds it. */
export const RIDERS = { first: 'first', second: 'second', third: 'third', alias: 'third' };
// Two days late leaves a debt small enough to waive.
export const ODD_PLAN = { priceThb: 199.99, depositThb: 390.1, includedSwaps: 1, swapFeeThb: 19.95 };
const TOTAL_THB = 590.09;

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, weight]) => Array(weight).fill(value)));

export const anyStep = fc.noBias(
  fc.record({
    kind: weighted({
      onward: 18,
      book: 1,
      pay: 1,
      cancel: 1,
      pickUp: 1,
      swap: 1,
      giveBack: 1,
      recheck: 1,
      abandon: 1,
      cancelSwap: 1,
      reportMissing: 1,
      payoutAccount: 1,
      replay: 2,
      bank: 4,
      webhook: 2,
      wait: 4,
      sweep: 4,
      workshop: 2,
      station: 1,
      staff: 2,
    }),
    uid: weighted({ first: 3, second: 3, third: 2, alias: 1 }),
    outcome: weighted({ succeed: 4, decline: 1, hang: 1 }),
    fault: weighted({ none: 6, crashBefore: 1, timeOutAfter: 1, lostWebhook: 1 }),
    refunds: weighted({ succeed: 3, 'cards only': 2, short: 1, fail: 1 }),
    choice: fc.nat(999),
    variant: fc.nat(999),
  }),
);

export const pick = (options, choice) => options[choice % options.length];
export const newestFirst = (records) => [...records].sort((a, b) => b.createdAt - a.createdAt);

/** What a rider would most likely do next, so that runs get deep into rides. */
function onward(rental, choice) {
  if (rental?.state === 'pending_payment' || rental?.owedThb || rental?.pendingSwapId) return 'pay';
  if (rental?.state === 'paid') return 'pickUp';
  return ['active', 'overdue'].includes(rental?.state) ? pick(['swap', 'swap', 'giveBack'], choice) : 'book';
}

/** The callable and its input, when the step is a rider's request. */
export function requestOf({ kind, uid, choice, variant }, state) {
  const [rental] = newestFirst(state.rentals.filter(({ userId }) => userId === uid));
  const rentalId = rental?.id ?? 'none';
  const code = choice % 11 === 0 ? 'wrong' : bikeCode(rental?.vehicleId);
  let bill = { purpose: 'rental', targetId: rentalId, totalThb: TOTAL_THB };
  if (rental?.owedThb) bill = { purpose: 'extra', targetId: rentalId, totalThb: rental.owedThb };
  if (rental?.pendingSwapId)
    bill = { purpose: 'swap_fee', targetId: rental.pendingSwapId, totalThb: ODD_PLAN.swapFeeThb };
  const batteryCode = pick(
    state.batteries.filter(({ stationId }) => stationId === 'hub'),
    variant,
  ).serial;
  const startAt = pick([null, null, world.now + HOUR_MS / 2, world.now + 3 * HOUR_MS], choice);
  const method = pick(['promptpay', 'card'], variant);
  const position = variant % 4 ? rental?.pickupPoint : null;
  const paymentId = newestFirst(state.payments.filter(({ userId }) => userId === uid))[0]?.id ?? 'none';
  return {
    book: [
      'createRental',
      { planId: 'lom-city-daily', pickupPointId: 'lom-bangkok', startAt, method, totalThb: TOTAL_THB },
    ],
    pay: ['startPayment', { ...bill, method }],
    cancel: ['cancelRental', { rentalId }],
    pickUp: ['confirmPickup', { rentalId, code }],
    swap: ['swapBattery', { stationId: 'hub', stationCode: 'ST-HUB', batteryCode }],
    giveBack: ['returnRental', { rentalId, code, returnPointId: 'lom-bangkok', position }],
    recheck: ['recheckPayment', { paymentId }],
    abandon: ['abandonPayment', { paymentId }],
    cancelSwap: ['cancelSwap', { swapId: rental?.pendingSwapId ?? 'none' }],
    reportMissing: ['reportBikeMissing', { rentalId }],
    payoutAccount: [
      'setPayoutAccount',
      { payoutAccount: { ...PROMPTPAY, number: pick([PROMPTPAY.number, '0899999999'], variant) } },
    ],
  }[kind === 'onward' ? onward(rental, choice) : kind];
}
