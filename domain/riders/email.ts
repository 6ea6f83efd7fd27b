import { z } from 'zod';
import { tidyTyped } from '../typed-text';

export const emailSchema = z
  .string()
  .transform((text) => tidyTyped(text).toLowerCase())
  .pipe(z.email('email').max(254, 'email'));

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'required') });
export const signUpSchema = z.object({ email: emailSchema, password: z.string().min(8, 'shortPassword') });
