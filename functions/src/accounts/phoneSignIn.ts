import type { Auth, UserRecord } from 'firebase-admin/auth';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { randomInt, randomUUID } from 'node:crypto';
import type { Input, Outputs } from '../../../domain/callables';
import type { Language } from '../../../domain/language';
import { Refusal } from '../../../domain/reasons';
import { SIGN_IN_CODE_DIGITS } from '../../../domain/riders/phone';
import { MINUTE_MS } from '../../../domain/time';
import type { Call } from '../context';
import { logError } from '../logError';
import { hashOf } from '../store/hash';
import { spendOrRefuse } from '../store/limits';
import { transact } from '../store/UnitOfWork';
import { nullIfNoUser, nullOn } from './authUsers';
import { sendLimits } from './sendLimits';

const VALID_MINUTES = 5;
const GUESSES = 5;

const MESSAGES: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your PaiTor code. It lasts ${VALID_MINUTES} minutes. Never share it.`,
  th: (code) => `รหัส PaiTor คือ ${code} ใช้ได้ภายใน ${VALID_MINUTES} นาที อย่าบอกรหัสนี้กับใคร`,
};

/** Undefined for a landline or a premium number, and for a satellite phone, which has no country. */
function mobileCountry(phone: string): string | undefined {
  const number = parsePhoneNumberFromString(phone);
  // In some countries, the USA among them, a number does not show which kind it is.
  const mayBeMobile = ['MOBILE', 'FIXED_LINE_OR_MOBILE'].includes(number?.getType() ?? '');
  return mayBeMobile ? number?.country : undefined;
}

export async function sendSignInCode(
  call: Call,
  { phone, language, challengeId = randomUUID() }: Input<'sendSignInCode'>,
): Promise<Outputs['sendSignInCode']> {
  if (!call.sms) throw new Refusal('sms_unavailable');
  const country = mobileCountry(phone);
  if (!country) throw new Refusal('not_mobile');
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  await transact(call, async (unit) => {
    await spendOrRefuse(unit, ...sendLimits(phone, call.address));
    if (country !== 'TH') await spendOrRefuse(unit, ['dailySendsAbroad', 'all']);
  });
  await call.sms.send({ to: phone, text: MESSAGES[language](code) }).catch((error: unknown) => {
    logError('The SMS sender failed', error);
    throw new Refusal('sms_unavailable');
  });
  // Only a code that was sent replaces the one before it.
  await transact(call, async (unit) => {
    // The challenge id salts the hash and is itself never stored, so the database alone cannot reveal a code.
    unit.put('challenges', {
      id: hashOf(challengeId),
      codeHash: hashOf(challengeId, phone, code),
      guessesLeft: GUESSES,
      expiresAt: unit.now + VALID_MINUTES * MINUTE_MS,
    });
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

/** Uses up the code, or else one of its guesses. */
export async function redeemCode(call: Call, { challengeId, phone, code }: Input<'checkSignInCode'>): Promise<void> {
  await transact(call, async (unit) => {
    const challenge = await unit.get('challenges', hashOf(challengeId));
    if (!challenge?.guessesLeft || unit.now >= challenge.expiresAt) throw new Refusal('code_expired');
    const isRight = challenge.codeHash === hashOf(challengeId, phone, code);
    unit.update('challenges', challenge, { guessesLeft: isRight ? 0 : challenge.guessesLeft - 1 });
    if (!isRight) unit.commitThenRefuse('wrong_code');
  });
}

export async function checkSignInCode(
  call: Call,
  input: Input<'checkSignInCode'>,
): Promise<Outputs['checkSignInCode']> {
  await redeemCode(call, input);
  const { uid } = await userWithPhone(call.auth, input.phone);
  return { token: await call.auth.createCustomToken(uid) };
}
