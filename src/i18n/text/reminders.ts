import { defineText } from '../defineText';

// Android may ring a reminder late, so each names its time and never says that it is still to come.
export const reminders = defineText(
  {
    pickup: { title: 'Pick up your bike', body: 'The start time for your {{model}} is {{time}}.' },
    dueSoon: {
      title: 'Remember to return your bike',
      body: 'The due time for your {{model}} is {{time}}. A later return costs a late fee.',
    },
    overdue: {
      title: 'Your bike is overdue',
      body: 'Your {{model}} was due {{time}}. Each day started costs a late fee.',
    },
    lowBattery: { title: 'Battery low', body: '{{percent}}% left. Swap soon.' },
  },
  {
    pickup: { title: 'อย่าลืมไปรับรถ', body: 'เวลาเริ่มเช่า {{model}} ของคุณคือ {{time}} น.' },
    dueSoon: { title: 'อย่าลืมคืนรถ', body: 'กำหนดคืน {{model}} คือ {{time}} น. หากคืนหลังจากนั้นจะมีค่าปรับ' },
    overdue: { title: 'เกินกำหนดคืนรถแล้ว', body: '{{model}} ครบกำหนดเมื่อ {{time}} น. มีค่าปรับเป็นรายวัน' },
    lowBattery: { title: 'แบตใกล้หมด', body: 'เหลือ {{percent}}% แวะสลับแบตได้เลย' },
  },
);
