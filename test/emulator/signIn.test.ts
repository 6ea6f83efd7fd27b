import { describe, expect, it, vi } from 'vitest';
import { latestMessages } from '../../dev/backend/outbox';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { hashOf } from '../../functions/src/store/hash';
import { inFreshWorld, world } from '../support/world';

inFreshWorld();

const call = (name, input, address = 'here') => world.backend.call(name, { language: 'en', ...input }, { address });
const check = async (attempt) => (await call('checkSignInCode', attempt)).reason ?? 'ok';
const wrong = (attempt, by = 1) => ({ ...attempt, code: String((Number(attempt.code) + by) % 1e6).padStart(6, '0') });

async function askForCode(phone = '0812345678', challengeId = undefined) {
  const { record } = await call('sendSignInCode', { phone, challengeId });
  return { ...record, phone, code: /\d{6}/.exec((await latestMessages(world.db))[0].text)[0] };
}

it('tells the server’s time to a caller who is not signed in', async () => {
  expect(await call('getServerTime', {})).toEqual({ record: { now: world.now } });
});

describe('a sign-in code', () => {
  it('signs in one user however the number is typed, never the rider who merely lists it in a profile', async () => {
    const uids = new Set();
    for (const phone of ['081-234-5678', '+66 81 234 5678', '๐๘๑๒๓๔๕๖๗๘']) {
      const { token } = (await call('checkSignInCode', await askForCode(phone))).record;
      uids.add(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid);
    }
    expect([...uids]).toEqual([(await world.auth.getUserByPhoneNumber('+66812345678')).uid]);
    expect(uids).not.toContain('first');
  });

  it('works once, for its own number, and is stored only as a hash', async () => {
    const attempt = await askForCode();
    expect(Object.values((await world.all('challenges'))[0])).not.toEqual(
      expect.arrayContaining([expect.stringMatching(`^(${attempt.code}|${attempt.challengeId})$`)]),
    );
    expect(await check({ ...attempt, phone: '0899999999' })).toBe('wrong_code');
    expect((await Promise.all([check(attempt), check(attempt)])).sort()).toEqual(['code_expired', 'ok']);
  });

  it('goes with the caller’s own challenge id, under which a new code replaces the old', async () => {
    const challengeId = crypto.randomUUID();
    const first = await askForCode('0812345678', challengeId);
    const second = await askForCode('0899999999', challengeId);
    expect([first.challengeId, await check(first), await check(second)]).toEqual([challengeId, 'wrong_code', 'ok']);
  });

  it('expires after five minutes', async () => {
    const [first, second] = [await askForCode(), await askForCode()];
    world.now += 5 * MINUTE_MS - 1;
    expect(await check(first)).toBe('ok');
    world.now += 1;
    expect(await check(second)).toBe('code_expired');
  });

  it('allows five guesses even when they arrive at once, and a stranger’s guesses spend only their own', async () => {
    const [own, strangers] = [await askForCode(), await askForCode()];
    const results = await Promise.all(Array.from({ length: 7 }, (_, index) => check(wrong(strangers, index + 1))));
    expect(results.sort()).toEqual([...Array(2).fill('code_expired'), ...Array(5).fill('wrong_code')]);
    expect(await check(strangers)).toBe('code_expired');
    expect(await check(own)).toBe('ok');
  });
});

describe.each([
  ['sendSignInCode', { phone: '0812345678' }, 'sms'],
  ['sendPasswordReset', { email: 'nobody@example.com' }, 'mail'],
])('%s', (name, input, sender) => {
  it('sends three times in 30 minutes and ten a day for one caller, who cannot use up the owner’s day', async () => {
    const sent = [];
    for (const wait of [0, 30 * MINUTE_MS, 30 * MINUTE_MS, 30 * MINUTE_MS, 30 * MINUTE_MS]) {
      world.now += wait;
      let count = 0;
      while ((await call(name, input)).reason !== 'too_many_tries' && count < 9) count++;
      sent.push(count);
    }
    expect(sent).toEqual([3, 3, 3, 1, 0]);
    expect(await call(name, input, 'the owner')).toHaveProperty('record');
    const { retryAfterMs } = await call(name, input);
    expect(retryAfterMs).toBe(DAY_MS - 2 * HOUR_MS);
    world.now += retryAfterMs;
    expect(await call(name, input)).toHaveProperty('record');
  });

  it('is refused with no sender', async () => {
    world.context[sender] = undefined;
    expect(await call(name, input)).toEqual({ reason: `${sender}_unavailable` });
  });
});

it('sends codes only to mobile numbers', async () => {
  for (const phone of ['021234567', '+881631234567', '+870773111632', '+449098790000', '+442079460000'])
    expect(await call('sendSignInCode', { phone }), phone).toEqual({ reason: 'not_mobile' });
  for (const phone of ['+447400123456', '+12133734253'])
    expect(await call('sendSignInCode', { phone })).toHaveProperty('record');
  expect(await latestMessages(world.db)).toHaveLength(2);
});

it.each([
  ['all foreign numbers together', ['dailySendsAbroad', 'all'], 500, 'sms_unavailable'],
  ['one address', ['dailySendsFromAddress', 'here'], 200, 'too_many_tries'],
])('caps a day’s codes for %s', async (_, key, max, reason) => {
  const uses = Array(max - 1).fill(world.now - 2 * HOUR_MS);
  await world.db.doc(`limits/${hashOf(...key)}`).set({ uses, expiresAt: new Date() });
  expect(await call('sendSignInCode', { phone: '+447400123456' })).toHaveProperty('record');
  expect(await call('sendSignInCode', { phone: '+4915123456789' })).toMatchObject({ reason });
  expect(await call('sendSignInCode', { phone: '0812345678' }, 'elsewhere')).toHaveProperty('record');
});

it('caps the sends from one address', async () => {
  for (let count = 10; count < 70; count++)
    expect(await call('sendSignInCode', { phone: `08123456${count}` })).toHaveProperty('record');
  expect(await call('sendSignInCode', { phone: '0899999999' })).toEqual({
    reason: 'too_many_tries',
    retryAfterMs: HOUR_MS,
  });
  expect(await call('sendSignInCode', { phone: '0899999999' }, 'elsewhere')).toHaveProperty('record');
});

it('mails a reset link to a known address, and answers the same for an unknown one or a failed send', async () => {
  await world.auth.createUser({ email: 'known@example.com', password: 'forgotten' });
  const reset = (email) => call('sendPasswordReset', { email });
  const answers = [await reset(' Known@Example.com '), await reset('unknown@example.com')];
  vi.spyOn(world.context.mail, 'send').mockRejectedValue(new Error('down'));
  expect([...answers, await reset('known@example.com')]).toEqual(Array(3).fill({ record: null }));
  expect(await latestMessages(world.db)).toMatchObject([
    { to: 'known@example.com', text: expect.stringContaining('oobCode=') },
  ]);
});
