import { z } from 'zod';
import { tidyTyped } from './typed-text';

export function bareCode(code: string): string {
  return tidyTyped(code)
    .replace(/[\s.\-_]/g, '')
    .toUpperCase();
}

/** A scanned or typed code or plate. */
export const codeSchema = z
  .string()
  .max(300, 'tooLong')
  .refine((code) => bareCode(code) !== '', 'required');

/** Whether it is one of the printed codes, whatever the spaces, dashes, letter case or Thai digits. */
export function sameCode(typed: string, ...printed: (string | null | undefined)[]): boolean {
  return printed.some((code) => code && bareCode(code) === bareCode(typed));
}
