import { defineText } from '../defineText';

export const scanner = defineText(
  {
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    again: 'Scan again',
    noCamera: 'The camera isn’t available, so type the code that is printed under the QR.',
    settings: 'Open settings',
    submit: 'Confirm',
    aim: 'Move closer, with the code inside the square.',
    type: 'Type the code',
    scan: 'Scan with the camera',
  },
  {
    torchOn: 'เปิดไฟฉาย',
    torchOff: 'ปิดไฟฉาย',
    again: 'สแกนอีกครั้ง',
    noCamera: 'ใช้กล้องไม่ได้ พิมพ์รหัสที่อยู่ใต้ QR แทนได้เลย',
    settings: 'เปิดการตั้งค่า',
    submit: 'ยืนยัน',
    aim: 'ขยับเข้าใกล้ ให้รหัสอยู่ในกรอบ',
    type: 'พิมพ์รหัสเอง',
    scan: 'สแกนด้วยกล้อง',
  },
);
