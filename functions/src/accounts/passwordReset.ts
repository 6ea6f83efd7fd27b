import type { Input } from '../../../domain/callables';
import type { Language } from '../../../domain/language';
import { Refusal } from '../../../domain/reasons';
import type { Call } from '../context';
import { logError } from '../logError';
import { spendOrRefuse } from '../store/limits';
import { transact } from '../store/UnitOfWork';
import { nullIfNoUser } from './authUsers';
import { sendLimits } from './sendLimits';

const MESSAGES: Record<Language, (link: string) => { subject: string; text: string }> = {
  en: (link) => ({
    subject: 'Reset your PaiTor password',
    text: `Open this link to choose a new password:\n${link}\n\nIf you did not ask for this, you can ignore it.`,
  }),
  th: (link) => ({
    subject: 'ตั้งรหัสผ่านใหม่สำหรับไปต่อ (PaiTor)',
    text: `เปิดลิงก์นี้เพื่อตั้งรหัสผ่านใหม่\n${link}\n\nหากคุณไม่ได้เป็นผู้ขอ ไม่ต้องดำเนินการใด ๆ`,
  }),
};

/** Answers the same whether or not the address is known, even when the sending fails. */
export async function sendPasswordReset(call: Call, { email, language }: Input<'sendPasswordReset'>): Promise<null> {
  if (!call.mail) throw new Refusal('mail_unavailable');
  await transact(call, (unit) => spendOrRefuse(unit, ...sendLimits(email, call.address)));
  if (!(await call.auth.getUserByEmail(email).catch(nullIfNoUser))) return null;
  try {
    await call.mail.send({ to: email, ...MESSAGES[language](await call.auth.generatePasswordResetLink(email)) });
  } catch (error) {
    logError('The password reset was not sent', error);
  }
  return null;
}
