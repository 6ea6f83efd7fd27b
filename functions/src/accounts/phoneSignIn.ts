import type { Auth, UserRecord } from 'firebase-admin/auth';
import { randomInt, randomUUID } from 'node:crypto';
import type { Input, Outputs } from '../../../domain/callables';
import type { Language } from '../../../domain/language';
import { Refusal } from '../../../domain/reasons';
import { SIGN_IN_CODE_DIGITS } from '../../../domain/riders/phone';
import { MINUTE_MS } from '../../../domain/time';
import type { Call } from '../context';
import { logError } from '../logError';
import { hashOf } from '../store/hash';
import { transact } from '../store/UnitOfWork';
import { nullIfNoUser, nullOn } from './authUsers';
import { spendSend } from './sendLimits';

const VALID_MINUTES = 5;
const GUESSES = 5;

const MESSAGES: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your PaiTor code. It lasts ${VALID_MINUTES} minutes. Never share it.`,
  th: (code) => `รหัส PaiTor คือ ${code} ใช้ได้ภายใน ${VALID_MINUTES} นาที อย่าบอกรหัสนี้กับใคร`,
};

export async function sendSignInCode(
  call: Call,
  { phone, language }: Input<'sendSignInCode'>,
): Promise<Outputs['sendSignInCode']> {
  if (!call.sms) throw new Refusal('sms_unavailable');
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  await transact(call, async (unit) => {
    await spendSend(unit, phone, call.address);
    // The challenge id salts the hash and is itself never stored, so the database alone cannot reveal a code.
    unit.put('challenges', {
      id: hashOf(challengeId),
      codeHash: hashOf(challengeId, phone, code),
      guessesLeft: GUESSES,
      expiresAt: unit.now + VALID_MINUTES * MINUTE_MS,
    });
  });
  await call.sms.send({ to: phone, text: MESSAGES[language](code) }).catch((error: unknown) => {
    logError('The SMS sender failed', error);
    throw new Refusal('sms_unavailable');
  });
  return { challengeId };
}

async function userWithPhone(auth: Auth, phoneNumber: string): Promise<UserRecord> {
  return (
    (await auth.getUserByPhoneNumber(phoneNumber).catch(nullIfNoUser)) ??
    (await auth.createUser({ phoneNumber }).catch(nullOn('auth/phone-number-already-exists'))) ??
    auth.getUserByPhoneNumber(phoneNumber)
  );
}

export async function checkSignInCode(
  call: Call,
  { challengeId, phone, code }: Input<'checkSignInCode'>,
): Promise<Outputs['checkSignInCode']> {
  await transact(call, async (unit) => {
    const challenge = await unit.get('challenges', hashOf(challengeId));
    if (!challenge?.guessesLeft || unit.now >= challenge.expiresAt) throw new Refusal('code_expired');
    const isRight = challenge.codeHash === hashOf(challengeId, phone, code);
    unit.update('challenges', challenge, { guessesLeft: isRight ? 0 : challenge.guessesLeft - 1 });
    if (!isRight) unit.commitThenRefuse('wrong_code');
  });
  const { uid } = await userWithPhone(call.auth, phone);
  return { token: await call.auth.createCustomToken(uid) };
}
