import { defineText } from '../defineText';

export const savings = defineText(
  {
    title: 'CO2 report',
    thisMonth: 'CO2 saved this month',
    total: 'CO2 avoided in all',
    kg: '{{value}} kg',
    fuel: 'Saved against fuel',
    byMonth: 'By month, in kg',
    credits: 'Carbon credit records',
    countsOnReturn: 'A ride counts when you return the bike.',
    earlierMonths: 'Swipe for earlier months',
  },
  {
    title: 'รายงาน CO2',
    thisMonth: 'CO2 ที่ลดได้เดือนนี้',
    total: 'ลด CO2 ได้ทั้งหมด',
    kg: '{{value}} กก.',
    fuel: 'ประหยัดค่าน้ำมัน',
    byMonth: 'รายเดือน (กก.)',
    credits: 'บันทึกคาร์บอนเครดิต',
    countsOnReturn: 'ยอดจะนับรวมเมื่อคืนรถแล้ว',
    earlierMonths: 'เลื่อนเพื่อดูเดือนก่อนหน้า',
  },
);
