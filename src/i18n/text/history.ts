import { defineText } from '../defineText';

export const history = defineText(
  {
    kinds: { rentals: 'Rentals', swaps: 'Swaps', payments: 'Payments' },
    empty: {
      rentals: 'No rentals yet',
      swaps: 'No swaps yet',
      payments: 'No payments yet',
      co2Records: 'No carbon credits yet',
    },
    emptyHint: 'They will show here once you start riding.',
    more: 'Show older',
    cutShort: 'This list is cut short. The rest isn’t saved on this device.',
  },
  {
    kinds: { rentals: 'การเช่า', swaps: 'สลับแบต', payments: 'ชำระเงิน' },
    empty: {
      rentals: 'ยังไม่มีประวัติการเช่า',
      swaps: 'ยังไม่มีประวัติการสลับแบต',
      payments: 'ยังไม่มีประวัติการชำระเงิน',
      co2Records: 'ยังไม่มีคาร์บอนเครดิต',
    },
    emptyHint: 'รายการจะแสดงที่นี่เมื่อคุณเริ่มใช้บริการ',
    more: 'ดูรายการก่อนหน้า',
    cutShort: 'รายการยังไม่ครบ ส่วนที่เหลือไม่ได้บันทึกไว้ในเครื่องนี้',
  },
);
