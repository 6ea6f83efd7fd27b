import { tidyTyped } from '../typed-text';

const BUDDHIST_OFFSET = 543;
const [EARLIEST_YEAR, LATEST_YEAR] = [1950, 2150];

const MONTHS = [
  'january มกราคม มค',
  'february กุมภาพันธ์ กพ',
  'march มีนาคม มีค',
  'april เมษายน เมย',
  'may พฤษภาคม พค',
  'june มิถุนายน มิย',
  'july กรกฎาคม กค',
  'august สิงหาคม สค',
  'september กันยายน กย',
  'october ตุลาคม ตค',
  'november พฤศจิกายน พย',
  'december ธันวาคม ธค',
].map((names) => names.split(' '));

function monthNamed(word: string): number {
  return (
    1 + MONTHS.findIndex((names) => names.some((name) => (word.length < 3 ? name === word : name.startsWith(word))))
  );
}

/** Each way to read the text as day, month and year. */
function readings(text: string): string[][] {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const word = text.replace(/[พค]\.?ศ|\b(b\.?e|a\.?d)\b|\d(st|nd|rd|th)|[\d\s.,/-]/g, '');
  if (word !== '') {
    const [day = '', year = '', ...rest] = numbers.sort((a, b) => a.length - b.length);
    return [[day, String(monthNamed(word)), year, ...rest]];
  }
  if (/^\d{8}$/.test(text)) {
    return [
      [text.slice(0, 2), text.slice(2, 4), text.slice(4)],
      [text.slice(6), text.slice(4, 6), text.slice(0, 4)],
    ];
  }
  return [numbers[0]?.length === 4 ? numbers.reverse() : numbers];
}

function calendarDate(parts: string[]): string | undefined {
  const [day = 0, month = 0, typedYear = 0] = parts.map(Number);
  const year = typedYear > LATEST_YEAR ? typedYear - BUDDHIST_OFFSET : typedYear;
  if (parts.length !== 3 || year < EARLIEST_YEAR || year > LATEST_YEAR) return undefined;
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

/** Reads a date with the day first, or as ISO, in a Buddhist or Gregorian year. Gives YYYY-MM-DD. */
export function readTypedDate(typed: string): { date: string } | { fault: 'required' | 'shortYear' | 'date' } {
  const text = tidyTyped(typed).toLowerCase();
  if (text === '') return { fault: 'required' };
  const candidates = readings(text);
  const date = candidates.map(calendarDate).find(Boolean);
  if (date) return { date };
  // 70 could be 2570 or 2070.
  return { fault: candidates[0]?.[2]?.length === 2 ? 'shortYear' : 'date' };
}
