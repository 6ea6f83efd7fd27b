import { defineText } from '../defineText';

export const reminders = defineText(
  {
    pickup: { title: 'Your bike is ready', body: 'Your {{model}} rental starts {{time}}.' },
    dueSoon: { title: 'Your bike is due soon', body: 'Return your {{model}} by {{time}} to avoid a late fee.' },
    overdue: {
      title: 'Your bike is overdue',
      body: 'Your {{model}} was due {{time}}. Each day started costs a late fee.',
    },
    lowBattery: { title: 'Battery low', body: '{{percent}}% left. Swap soon.' },
  },
  {
    pickup: { title: 'รถพร้อมให้รับแล้ว', body: '{{model}} ของคุณเริ่มเช่า {{time}} น.' },
    dueSoon: { title: 'ใกล้ถึงเวลาคืนรถ', body: 'คืน {{model}} ภายใน {{time}} น. จะได้ไม่เสียค่าปรับ' },
    overdue: { title: 'เกินกำหนดคืนรถแล้ว', body: '{{model}} ครบกำหนดเมื่อ {{time}} น. มีค่าปรับเป็นรายวัน' },
    lowBattery: { title: 'แบตใกล้หมด', body: 'เหลือ {{percent}}% แวะสลับแบตได้เลย' },
  },
);
