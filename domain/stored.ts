import { z } from 'zod';

type Fields = Record<string, unknown>;

/** What Firestore takes as the name of one document. */
export const idSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,200}$/);

const TIME_FIELD = /(At|Until|[dD]eadline)$/;

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' && value !== null && 'toMillis' in value;

/** Times are Firestore timestamps when stored, and epoch milliseconds everywhere else. */
export function fromStored(fields: Fields): Fields {
  const plain = { ...fields };
  for (const name in plain) {
    const value = plain[name];
    if (isTimestamp(value)) plain[name] = value.toMillis();
  }
  return plain;
}

/** A record's id is its document's name, so it is not stored again. */
export function toStored(record: object): Fields {
  return Object.fromEntries(
    Object.entries(record)
      .filter(([name]) => name !== 'id')
      .map(([name, value]) => [name, TIME_FIELD.test(name) && typeof value === 'number' ? new Date(value) : value]),
  );
}
