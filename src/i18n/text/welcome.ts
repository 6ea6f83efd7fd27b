import { defineText } from '../defineText';

export const welcome = defineText(
  {
    headline: 'Swap and keep going',
    pitch: 'Rent an electric motorbike and find a charged battery near you.',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    signUp: 'Create account',
    toSignUp: 'New here? Sign up',
    toSignIn: 'I already have an account',
  },
  {
    headline: 'สลับแบต แล้วไปต่อ',
    pitch: 'เช่ามอเตอร์ไซค์ไฟฟ้า พร้อมหาแบตเต็มใกล้ตัวคุณ',
    email: 'อีเมล',
    password: 'รหัสผ่าน',
    showPassword: 'แสดงรหัสผ่าน',
    hidePassword: 'ซ่อนรหัสผ่าน',
    signIn: 'เข้าสู่ระบบ',
    signUp: 'สร้างบัญชี',
    toSignUp: 'ยังไม่มีบัญชี? สมัครเลย',
    toSignIn: 'มีบัญชีอยู่แล้ว',
  },
);
