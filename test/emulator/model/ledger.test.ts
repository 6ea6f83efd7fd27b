import fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';
import { gatewaySettingsSchema } from '../../../dev/backend/FakeGateway';
import { idNumberOf } from '../../../dev/seed/ScriptedRider';
import { ACTION_COLLECTIONS } from '../../../domain/callables';
import { DAY_MS } from '../../../domain/time';
import { PROMPTPAY, world } from '../../support/world';
import { HAPPENINGS } from './happenings';
import {
  expectBikesReserved,
  expectBooksBalance,
  expectConsistent,
  expectLegalMoves,
  expectNoOverpayment,
  expectTransfersBooked,
  snapshot,
} from './invariants';
import { anyStep, ODD_PLAN, requestOf, RIDERS } from './steps';

// The backend picks a bike at random, which would keep a seed from replaying.
vi.mock('node:crypto', async (original) => ({ ...(await original()), randomInt: () => 0 }));

const STEPS_A_RUN = 100;
const STEPS = Number(process.env.MODEL_STEPS ?? 400);
const REFUSED_AFTER_COMMIT = ['bike_withdrawn', 'no_bike_refunded', 'id_in_use', 'gateway_no_answer'];

/** Makes the gateway follow the current step's outcome and fault. Returns every webhook that it sends. */
function rigGateway(currentStep) {
  const { gateway } = world;
  const [deliver, sentWebhooks] = [gateway.deliver, []];
  gateway.settings = async () =>
    gatewaySettingsSchema.parse({ next: currentStep().outcome, refunds: currentStep().refunds });
  gateway.deliver = async (webhook) => sentWebhooks.push(webhook) && currentStep().fault === 'none' && deliver(webhook);
  for (const method of ['start', 'refund']) {
    const real = gateway[method].bind(gateway);
    gateway[method] = async (...args) => {
      if (currentStep().fault === 'crashBefore') throw new Error('crash');
      const result = await real(...args);
      if (currentStep().fault === 'timeOutAfter') throw new Error('time-out');
      return result;
    };
  }
  return sentWebhooks;
}

/** Every write goes through a batch. The result names the collections written since it was last called. */
function watchWrites() {
  const spies = ['create', 'set', 'update', 'delete'].map((method) => vi.spyOn(WriteBatch.prototype, method));
  return () => spies.flatMap(({ mock }) => mock.calls.splice(0).map(([document]) => document.parent.id));
}

/** Any request that meets this payment's deadline asks the gateway first, and keeps the answer even if refused. */
function awaitsLastAsking({ payments }, uid) {
  return payments.some(
    ({ userId, checkAt, askedAt, expiresAt }) =>
      userId === uid && checkAt && askedAt < expiresAt && expiresAt <= world.now,
  );
}

const closedPayouts = ({ payouts }) => payouts.filter(({ status }) => status === 'closed').length;

/** Lets the gateway, the riders and the staff each do what is left to do. */
async function settleUp() {
  await HAPPENINGS.staff({ variant: 1 }, await snapshot());
  await world.sweepAfter(DAY_MS);
  for (const uid in RIDERS) await world.backend.call('setPayoutAccount', { payoutAccount: PROMPTPAY }, { uid });
  await HAPPENINGS.staff({ variant: 1 }, await snapshot());
  await world.sweepAfter(0);
}

async function play(steps, seen) {
  await world.reset(3);
  await Promise.all([
    world.edit('plans/lom-city-daily', ODD_PLAN),
    world.edit('pickupPoints/lom-bangkok', { hours: '04:00-23:00' }),
    world.edit('stations/hub', { chargedAvailable: 12 }),
    ...Object.entries(RIDERS).map(([uid, person]) => world.rider(uid, { idNumber: idNumberOf(person) })),
  ]);
  let step;
  const sentWebhooks = rigGateway(() => step);
  const takeWritten = watchWrites();
  const answered = [];
  let before = await snapshot();

  for (const [index, next] of steps.entries()) {
    step = next;
    world.now += 1000;
    let mustStandStill = false;
    const [name, input] = requestOf(step, before) ?? [];
    const earlier = step.kind === 'replay' && answered[step.choice % answered.length];
    if (name) {
      const request = [name, { ...input, requestId: `request-${index}` }, { uid: step.uid }];
      const { record, reason } = await world.backend.call(...request);
      if (record && name in ACTION_COLLECTIONS) answered.push({ request, id: record.id });
      mustStandStill = !record && !REFUSED_AFTER_COMMIT.includes(reason) && !awaitsLastAsking(before, step.uid);
      if (reason) seen(`refused ${reason}`);
    } else if (earlier) {
      expect((await world.backend.call(...earlier.request)).record.id).toBe(earlier.id);
      // A replay may only finish a start that never reached the gateway.
      mustStandStill = !before.payments.some(({ status, providerRef }) => status === 'pending' && !providerRef);
    } else {
      await HAPPENINGS[step.kind]?.(step, before, sentWebhooks);
    }
    const after = { ...before, ...(await snapshot(takeWritten())) };
    if (mustStandStill) expect(after, 'refusals and replays move nothing').toEqual(before);
    expectConsistent(after);
    expectNoOverpayment(after);
    expectLegalMoves(before, after);
    if (step.kind === 'sweep') {
      expectBikesReserved(after);
      expectTransfersBooked(after);
    }
    if (closedPayouts(after) < closedPayouts(before)) seen('payout bounced after it was booked');
    before = after;
  }

  expect(before, 'no write went unseen').toEqual(await snapshot());
  step = { fault: 'none', outcome: 'succeed' };
  await settleUp();
  const end = await snapshot();
  expectConsistent(end);
  expectBooksBalance(end);
  expect(end.refunds.filter(({ status }) => status !== 'succeeded')).toEqual([]);
  expect(console.error.mock.calls.flat().filter((message) => /sweep (skipped|job failed)/.test(message))).toEqual([]);
  return end;
}

it(`keeps every rule and every satang over ${STEPS} random steps`, { timeout: STEPS * 1000 }, async () => {
  const counts = {};
  const seen = (what) => (counts[what] = (counts[what] ?? 0) + 1);
  const run = fc.asyncProperty(fc.array(anyStep, { minLength: STEPS_A_RUN, maxLength: STEPS_A_RUN }), async (steps) => {
    const { rentals, payments, refunds } = await play(steps, seen);
    for (const { state, cancelReason, reviewFlags, waivedThb, previousPlate } of rentals) {
      const facts = [cancelReason ?? state, ...reviewFlags, waivedThb && 'waived', previousPlate && 'bike replaced'];
      for (const fact of facts.filter(Boolean)) seen(`rental ${fact}`);
    }
    for (const { purpose, status } of payments) seen(`${purpose} payment ${status}`);
    for (const { reason, amountThb, payoutThb } of refunds) {
      seen(`refund ${reason}`);
      if (payoutThb) seen(payoutThb < amountThb ? 'payout of the rest' : 'payout of all');
    }
  });
  await fc.assert(run, { numRuns: STEPS / STEPS_A_RUN, endOnFailure: true });
  if (process.env.MODEL_STEPS) console.table(Object.fromEntries(Object.entries(counts).sort()));
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining([
      'rental returned',
      'swap_fee payment succeeded',
      'refund deposit',
      'payout of all',
      'payout bounced after it was booked',
      'refused id_in_use',
    ]),
  );
});
