import { z } from 'zod';
import { fromStored, type Fields } from '../stored';
import { timeSchema } from './lenient';

/** A document of either Firestore SDK. */
export interface Snapshot {
  id: string;
  ref: { path: string; parent: { id: string } };
  data(): Fields | undefined;
}

/** The fields of a record's schema, also when it is wrapped as `withPosition` wraps it. */
export function fieldsOf(schema: z.core.$ZodType): Record<string, z.ZodType> {
  if (schema instanceof z.ZodPipe) return { ...fieldsOf(schema.in), ...fieldsOf(schema.out) };
  return schema instanceof z.ZodObject ? schema.shape : {};
}

function causesOf({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

function logIgnoredDetails(schema: z.ZodType, path: string, fields: Fields, record: Fields): void {
  for (const name in record) {
    if (record[name] || !fields[name]) continue;
    const field = fieldsOf(schema)[name];
    const error = field instanceof z.ZodCatch && z.safeParse(field.unwrap(), fields[name]).error;
    if (error) console.warn(`Ignored ${name} of ${path}: ${causesOf(error)}`);
  }
}

/** Null when the document is missing or malformed. What is malformed is logged by field and cause, never by value. */
export function readDocument<Schema extends z.ZodType>(schema: Schema, snapshot: Snapshot): z.output<Schema> | null {
  const stored = snapshot.data();
  if (!stored) return null;
  const fields = Object.assign(fromStored(stored), { id: snapshot.id });
  const { data, error } = schema.safeParse(fields);
  if (error) {
    console.warn(`Skipped ${snapshot.ref.path}: malformed ${causesOf(error)}`);
    return null;
  }
  logIgnoredDetails(schema, snapshot.ref.path, fields, data as Fields);
  return data;
}

function isTime(field: unknown): boolean {
  const wrapped = (field as z.ZodNullable | undefined)?.def.innerType;
  return wrapped ? isTime(wrapped) : field === timeSchema;
}

/** Some or all of a record's fields, as Firestore takes them. The id is the document's name, so it is left out. */
export function toStored(schema: z.ZodType, record: object): Fields {
  const declared = fieldsOf(schema);
  const stored: Fields = {};
  for (const [name, value] of Object.entries(record)) {
    if (name !== 'id') stored[name] = typeof value === 'number' && isTime(declared[name]) ? new Date(value) : value;
  }
  return stored;
}
