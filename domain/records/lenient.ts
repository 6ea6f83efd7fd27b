import { z } from 'zod';
import { idSchema, isTimestamp, type Fields } from '../stored';
import { tidyTyped } from '../typed-text';

// Schema parts that read a value in any ordinary form in which a back office or a spreadsheet writes it.
// Each reader passes on what it cannot read, so that the schema behind it names the cause.

const UNIT = /^(?:฿|thb) ?| ?(?:%|฿|thb|baht|บาท|\.-|km|กม\.?)$/gi;
const THOUSANDS = /^[+-]?[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d+)?$/;
const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

function readDecimal(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = tidyTyped(value).replace(',', '.');
  return DECIMAL.test(text) ? Number(text) : value;
}

function readNumber(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = tidyTyped(value).replace(UNIT, '');
  return readDecimal(THOUSANDS.test(text) ? text.replace(/[, ]/g, '') : text);
}

/** Also takes "95", "๙๕", "95%", "1,250.50 บาท" and "12,5". */
export function lenientNumber<Schema extends z.ZodType>(range: Schema): z.ZodPreprocess<Schema> {
  return z.preprocess(readNumber, range);
}

/** Trimmed. Also takes a number, as a code or a name of digits is often stored. */
export function lenientText<Schema extends z.ZodType>(text: Schema): z.ZodPreprocess<Schema> {
  return z.preprocess(
    (value) => (typeof value === 'string' || Number.isFinite(value) ? `${value}`.trim() : value),
    text,
  );
}

export const lenientId = lenientText(idSchema);

/** One of the lower-case words, in any letter case, or a translation of one. */
export function lenientEnum<const Word extends string>(
  words: readonly Word[],
  translations: Record<string, NoInfer<Word>> = {},
): z.ZodType<Word> {
  const meanings = new Map(Object.entries(translations));
  return z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    const word = tidyTyped(value).toLowerCase();
    return meanings.get(word) ?? word;
  }, z.enum(words));
}

const YES = ['true', 'yes', 'y', '1', 'on', 'active', 'ใช่', 'จริง', 'เปิด', 'ใช้งาน'];
const NO = ['false', 'no', 'n', '0', 'off', 'inactive', 'ไม่', 'ไม่ใช่', 'เท็จ', 'ปิด', 'ไม่ใช้งาน'];

export const lenientBoolean = z.preprocess((value) => {
  if (typeof value !== 'string' && typeof value !== 'number') return value;
  const word = tidyTyped(String(value)).toLowerCase();
  if (YES.includes(word)) return true;
  return NO.includes(word) ? false : value;
}, z.boolean());

const ISO_TIME = /^(\d{4})(-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:(Z|UTC)|([+-]\d\d):?(\d\d)?)?)?$/i;
const FIRST_BUDDHIST_YEAR = 2400;
const BUDDHIST_OFFSET = 543;

function readTime(value: unknown): unknown {
  if (isTimestamp(value)) return value.toMillis();
  if (value instanceof Date) return value.getTime();
  const iso = typeof value === 'string' && ISO_TIME.exec(tidyTyped(value));
  if (iso) {
    const [, written, day, clock = '00:00', seconds = ':00', utc, zoneHours = '+07', zoneMinutes = '00'] = iso;
    const year = Number(written) - (Number(written) >= FIRST_BUDDHIST_YEAR ? BUDDHIST_OFFSET : 0);
    return Date.parse(`${year}${day}T${clock}${seconds}${utc ? 'Z' : `${zoneHours}:${zoneMinutes}`}`);
  }
  const count = readDecimal(value);
  // As milliseconds, a count of ten digits would fall in 1970.
  const isSeconds = typeof count === 'number' && count >= 1e9 && count < 1e10;
  return isSeconds ? count * 1000 : count;
}

/**
 * Declares a field as a time: epoch milliseconds in a record, and a timestamp once stored. Also takes a Date, epoch
 * seconds and ISO text, which is Bangkok's time unless it names a zone.
 */
export const timeSchema = z.preprocess(readTime, z.number('not a time'));

// A full battery's gauge can read a little over.
const MAX_CHARGE_READING = 105;

/** Whole percent, rounded down. */
export const chargePctSchema = lenientNumber(z.number().min(0).max(MAX_CHARGE_READING)).transform((pct) =>
  Math.min(100, Math.floor(pct)),
);

/** For a detail that a record can do without: missing or unreadable, it is null. */
export function orNull<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodDefault<z.ZodNullable<Schema>>> {
  return schema.nullable().default(null).catch(null);
}

const POSITION = {
  lat: z.preprocess(readDecimal, z.number().min(-85).max(85)),
  lng: z.preprocess(readDecimal, z.number().min(-180).max(180)),
};

function isGeoPoint(value: unknown): value is { latitude: unknown; longitude: unknown } {
  return typeof value === 'object' && value !== null && 'latitude' in value && 'longitude' in value;
}

function liftGeoPoint(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const { lat, lng } = value as Fields;
  if (lat && lng && !isGeoPoint(lat)) return value;
  const point = [value, ...Object.values(value)].find(isGeoPoint);
  return point ? { ...value, lat: point.latitude, lng: point.longitude } : value;
}

/** Systems write 0, 0 for a position that they do not know. */
export function isPosition({ lat, lng }: Fields): boolean {
  return lat !== 0 || lng !== 0;
}

/** An object of these fields with `lat` and `lng`, which may be text, or a GeoPoint in a field of any name. */
export function withPosition<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodPreprocess<z.ZodObject<Shape & typeof POSITION>> {
  const place = z.object({ ...shape, ...POSITION }) as z.ZodObject<Shape & typeof POSITION>;
  return z.preprocess(liftGeoPoint, place.refine(isPosition, { path: ['lat'], message: '0, 0 is no position' }));
}
