import { defineText } from '../defineText';

/** The messages of the schemas in domain/ are keys of this text. */
export const invalid = defineText(
  {
    required: 'Please fill this in.',
    tooLong: 'This is too long.',
    email: 'Enter an e-mail address like name@example.com.',
    shortPassword: 'Use at least 8 characters.',
    phone: 'Enter a Thai number, or start with + and your country code.',
    signInCode: 'Enter the 6 digits from the text message.',
    thaiIdChecksum: 'A digit in this Thai ID is wrong. Check it against your card.',
    thaiIdLength: 'A Thai ID has 13 digits.',
    idNumber: 'Enter a 13-digit Thai ID, or a passport number of 6 to 9 letters and digits.',
    licenceNo: 'Enter the number as it is printed on your licence.',
    date: 'Enter a real date as day/month/year, like 31/12/2030.',
    shortYear: 'Write the year in full, like 2030 or 2573.',
    promptPay: 'Enter a Thai mobile number, a 13-digit ID or a 15-digit e-wallet number.',
    bankAccount: 'Enter the account number as your bank shows it.',
    name: 'Enter your name as it is on your ID, with at least one letter.',
  },
  {
    required: 'กรุณากรอกช่องนี้',
    tooLong: 'ข้อความยาวเกินไป',
    email: 'กรอกอีเมลให้ถูกต้อง เช่น name@example.com',
    shortPassword: 'รหัสผ่านต้องมีอย่างน้อย 8 ตัวอักษร',
    phone: 'กรอกเบอร์ไทย หรือขึ้นต้นด้วย + ตามด้วยรหัสประเทศ',
    signInCode: 'กรอกรหัส 6 หลักจาก SMS',
    thaiIdChecksum: 'เลขบัตรประชาชนไม่ถูกต้อง ตรวจสอบกับบัตรอีกครั้ง',
    thaiIdLength: 'เลขบัตรประชาชนต้องมี 13 หลัก',
    idNumber: 'กรอกเลขบัตรประชาชน 13 หลัก หรือเลขพาสปอร์ต 6–9 ตัว',
    licenceNo: 'กรอกเลขตามที่พิมพ์บนใบขับขี่',
    date: 'กรอกเป็น วัน/เดือน/ปี ให้ถูกต้อง เช่น 31/12/2573',
    shortYear: 'กรอกปีให้ครบ 4 หลัก เช่น 2573',
    promptPay: 'กรอกเบอร์มือถือ เลขบัตรประชาชน 13 หลัก หรือเลข e-Wallet 15 หลัก',
    bankAccount: 'กรอกเลขที่บัญชีตามที่ธนาคารแสดง',
    name: 'กรอกชื่อตามบัตร โดยมีตัวอักษรอย่างน้อย 1 ตัว',
  },
);
