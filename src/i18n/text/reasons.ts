import type { Reason } from '../../../domain/reasons';
import { defineText } from '../defineText';

export const reasons = defineText<Record<Reason, string>>(
  {
    no_connection: 'No connection, try again',
    unexpected: 'Something went wrong on our side. Try again in a moment.',
    email_in_use: 'This e-mail already has an account. Sign in instead.',
    wrong_password: 'Wrong e-mail or password. Check them and try again.',
    account_closed: 'This account is closed. Sign up again to keep riding.',
    too_many_tries: 'Too many tries. Wait a while and try again.',
  },
  {
    no_connection: 'ไม่มีการเชื่อมต่อ กรุณาลองอีกครั้ง',
    unexpected: 'ระบบขัดข้องชั่วคราว กรุณาลองใหม่ในอีกสักครู่',
    email_in_use: 'อีเมลนี้มีบัญชีอยู่แล้ว กรุณาเข้าสู่ระบบ',
    wrong_password: 'อีเมลหรือรหัสผ่านไม่ถูกต้อง ตรวจสอบแล้วลองอีกครั้ง',
    account_closed: 'บัญชีนี้ถูกปิดแล้ว สมัครใหม่เพื่อใช้งานต่อ',
    too_many_tries: 'ทำรายการบ่อยเกินไป กรุณารอสักพักแล้วลองใหม่',
  },
);
