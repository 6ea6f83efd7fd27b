import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { DAY_MS } from '../../../domain/time';
import { world } from '../../support/world';
import { expectBooksBalance, expectConsistent, expectLegalMoves, snapshot } from './invariants';
import { anyStep, HAPPENINGS, ODD_PLAN, requestOf, RIDERS } from './steps';

// The backend picks a bike at random, which would keep a seed from replaying.
vi.mock('node:crypto', async (original) => ({ ...(await original()), randomInt: () => 0 }));

const STEPS_A_RUN = 100;
const STEPS = Number(process.env.MODEL_STEPS ?? 400);

/** Makes the gateway follow the current step's outcome and fault. Returns every webhook that it sends. */
function rigGateway(currentStep) {
  const { gateway } = world;
  const [deliver, sentWebhooks] = [gateway.deliver, []];
  gateway.nextOutcome = async () => currentStep().outcome;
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

async function play(steps) {
  await world.reset(2);
  await Promise.all([
    world.edit('plans/lom-city-daily', ODD_PLAN),
    world.edit('stations/hub', { chargedAvailable: 12 }),
    ...RIDERS.map((uid) => world.rider(uid)),
  ]);
  let step;
  const sentWebhooks = rigGateway(() => step);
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
      const { record } = await world.backend.call(...request);
      if (record && name !== 'recheckPayment') answered.push({ request, id: record.id });
      mustStandStill = !record;
    } else if (earlier) {
      expect((await world.backend.call(...earlier.request)).record.id).toBe(earlier.id);
      // A replay may only finish a start that never reached the gateway.
      mustStandStill = !before.payments.some(({ status, providerRef }) => status === 'pending' && !providerRef);
    } else {
      await HAPPENINGS[step.kind]?.(step, before, sentWebhooks);
    }
    const after = await snapshot();
    if (mustStandStill) expect(after, 'refusals and replays move nothing').toEqual(before);
    expectConsistent(after);
    expectLegalMoves(before, after);
    before = after;
  }

  step = { fault: 'none', outcome: 'succeed' };
  await world.sweepAfter(DAY_MS);
  const end = await snapshot();
  expectConsistent(end);
  expectBooksBalance(end);
  return end;
}

it(`keeps every rule and every satang over ${STEPS} random steps`, { timeout: STEPS * 1000 }, async () => {
  const seen = {};
  const run = fc.asyncProperty(fc.array(anyStep, { minLength: STEPS_A_RUN, maxLength: STEPS_A_RUN }), async (steps) => {
    const { rentals, payments, refunds } = await play(steps);
    const endings = [
      ...rentals.map(({ state, cancelReason }) => `rental ${cancelReason ?? state}`),
      ...payments.map(({ purpose, status }) => `${purpose} payment ${status}`),
      ...refunds.map(({ reason }) => `refund ${reason}`),
    ];
    for (const ending of endings) seen[ending] = (seen[ending] ?? 0) + 1;
  });
  await fc.assert(run, { numRuns: STEPS / STEPS_A_RUN, endOnFailure: true });
  if (process.env.MODEL_STEPS) console.table(Object.fromEntries(Object.entries(seen).sort()));
  expect(Object.keys(seen)).toEqual(
    expect.arrayContaining(['rental returned', 'swap_fee payment succeeded', 'refund deposit', 'refund too_late']),
  );
});
