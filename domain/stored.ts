import { z } from 'zod';

export type Fields = Record<string, unknown>;

/** Half of a surrogate pair has no UTF-8 form, so Firestore fails on it. */
export function isWellFormed(text: string): boolean {
  return !/[\ud800-\udfff]/.test(text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''));
}

/** What Firestore takes as the name of one document. */
export const idSchema = z
  .string()
  .regex(/^(?!\.\.?$|__[^]*__$)[^/]{1,200}$/, 'not usable as an id')
  .refine(isWellFormed, 'not usable as an id');

export function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof (value as { toMillis?: unknown } | null)?.toMillis === 'function';
}

/** Times are Firestore timestamps when stored, and epoch milliseconds everywhere else. */
export function fromStored(fields: Fields): Fields {
  const plain = { ...fields };
  for (const name in plain) {
    const value = plain[name];
    if (isTimestamp(value)) plain[name] = value.toMillis();
  }
  return plain;
}
