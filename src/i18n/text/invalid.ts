import { defineText } from '../defineText';

/** The messages of the schemas in domain/ are keys of this text. */
export const invalid = defineText(
  {
    required: 'Please fill this in.',
    email: 'Enter an e-mail address like name@example.com.',
    shortPassword: 'Use at least 8 characters.',
  },
  {
    required: 'กรุณากรอกช่องนี้',
    email: 'กรอกอีเมลให้ถูกต้อง เช่น name@example.com',
    shortPassword: 'รหัสผ่านต้องมีอย่างน้อย 8 ตัวอักษร',
  },
);
