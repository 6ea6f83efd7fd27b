import { defineText } from '../defineText';

export const payouts = defineText(
  {
    title: 'Refund account',
    hint: 'For refunds that can’t go back the way you paid',
    why: 'Some payments, such as PromptPay, can’t be refunded the way they came. We transfer those to an account of yours.',
    beforeDeleting: 'Money may still be due to you. Tell us where to send it. We keep this only until it is paid.',
    waiting: 'We have {{amount}} to send you.',
    add: 'Add a refund account',
    byTransfer: '{{amount}} goes by transfer, since it can’t go back the way you paid.',
    goesTo: {
      promptpay: 'Transfers go to your PromptPay ending in {{lastDigits}}.',
      bank: 'Transfers go to your bank account ending in {{lastDigits}}.',
    },
    kinds: { promptpay: 'PromptPay', bank: 'Bank account' },
    numbers: { promptpay: 'PromptPay number', bank: 'Account number or IBAN' },
    bank: 'Bank',
    holder: 'Name on the account',
    saved: 'Refund account saved.',
    saveAndDelete: 'Save and delete my account',
  },
  {
    title: 'บัญชีรับเงินคืน',
    hint: 'ใช้เมื่อคืนเงินผ่านช่องทางเดิมไม่ได้',
    why: 'บางช่องทาง เช่น พร้อมเพย์ คืนเงินทางเดิมไม่ได้ เราจะโอนเข้าบัญชีของคุณแทน',
    beforeDeleting: 'อาจยังมีเงินที่ต้องคืนให้คุณ กรุณาแจ้งบัญชีรับเงิน เราเก็บข้อมูลนี้ไว้จนกว่าจะโอนเสร็จเท่านั้น',
    waiting: 'มีเงิน {{amount}} รอโอนคืนให้คุณ',
    add: 'เพิ่มบัญชีรับเงินคืน',
    byTransfer: 'ยอด {{amount}} คืนผ่านช่องทางเดิมไม่ได้ จึงใช้การโอนเข้าบัญชี',
    goesTo: {
      promptpay: 'โอนเข้าพร้อมเพย์ที่ลงท้ายด้วย {{lastDigits}}',
      bank: 'โอนเข้าบัญชีธนาคารที่ลงท้ายด้วย {{lastDigits}}',
    },
    kinds: { promptpay: 'พร้อมเพย์', bank: 'บัญชีธนาคาร' },
    numbers: { promptpay: 'หมายเลขพร้อมเพย์', bank: 'เลขที่บัญชี' },
    bank: 'ธนาคาร',
    holder: 'ชื่อบัญชี',
    saved: 'บันทึกบัญชีรับเงินคืนแล้ว',
    saveAndDelete: 'บันทึกและลบบัญชีผู้ใช้',
  },
);
