import { defineText } from '../defineText';

export const help = defineText(
  {
    title: 'Help',
    hint: 'Ask us about a bike, a station or a payment',
    quote: 'Give us this reference:',
    call: 'Call {{phone}}',
    chat: 'Chat on LINE',
    privacyUrl: 'Privacy policy',
    termsUrl: 'Terms of service',
  },
  {
    title: 'ช่วยเหลือ',
    hint: 'สอบถามเรื่องรถ สถานี หรือการชำระเงิน',
    quote: 'แจ้งข้อมูลอ้างอิงนี้กับเจ้าหน้าที่',
    call: 'โทร {{phone}}',
    chat: 'แชตทาง LINE',
    privacyUrl: 'นโยบายความเป็นส่วนตัว',
    termsUrl: 'ข้อกำหนดการใช้งาน',
  },
);
