import { tidyTyped } from '../typed-text';
import { DAY_MINUTES, NOON, readTimeRange, TIME_PATTERN, type TimeRange } from './time-range';

/** Monday is 0. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

type Mark = 'through' | 'open' | 'closed' | 'except' | 'break' | 'holiday' | 'pause' | 'stop' | 'filler' | 'unknown';
export type Word = { kind: Mark } | { kind: 'days'; days: number[] } | { kind: 'times'; range: TimeRange };
type Reader = [pattern: RegExp, read: (match: RegExpExecArray) => Word | null];

const DAY_NAMES = [
  ['mondays?|mon?', 'จันทร์', 'จ'],
  ['tuesdays?|tues?|tu', 'อังคาร', 'อ'],
  ['wednesdays?|weds?|we', 'พุธ', 'พ'],
  ['thursdays?|thurs?|thu?', 'พฤหัส(?:บดี|ฯ)?', 'พฤ'],
  ['fridays?|fri?', 'ศุกร์', 'ศ'],
  ['saturdays?|sat?', 'เสาร์', 'ส'],
  ['sundays?|sun?', 'อาทิตย์', 'อา'],
] as const;

const THROUGH = String.raw`-|~|(?:จน)?ถึง|(?:to|till|until|through|thru)(?![a-z])`;
const UNTIL_TIME = String.raw` ?(?:[-,/] ?)?(?:${THROUGH}|ปิด|closes?(?: at)?) ?(?:เวลา ?)?`;

const DAWN = 6 * 60;
const LATE_MORNING = 11 * 60;

const here = (source: string): RegExp => new RegExp(source, 'y');
const always = (source: string, word: Word): Reader => [here(source), () => word];
const mark = (kind: Mark, pattern: RegExp): Reader => always(pattern.source, { kind });
const days = (listed: number[], pattern: RegExp): Reader => always(pattern.source, { kind: 'days', days: listed });

function readTimes(match: RegExpExecArray): Word | null {
  // 1000-2000 is as likely a price; 0800-2000 is not.
  const range = /^[1-9]\d{2,3}[ -]+\d+ ?$/.test(match[0]) ? null : readTimeRange(match.slice(1));
  return range && { kind: 'times', range };
}

const partOfDay = (names: string): RegExp =>
  here(`(?:ช่วง|รอบ|กะ|ภาค|ตอน)?(?:${names})[ :]*(?:เวลา ?)?${TIME_PATTERN}${UNTIL_TIME}${TIME_PATTERN}`);

/** เย็น 5.00-9.00 is 17:00 to 21:00. */
function readAfternoonTimes(match: RegExpExecArray): Word | null {
  const range = readTimeRange(match.slice(1));
  if (!range || range.from >= LATE_MORNING) return range && { kind: 'times', range };
  const from = range.from + NOON;
  const to = range.to <= NOON ? range.to + NOON : range.to;
  return from < to ? { kind: 'times', range: { from, to } } : null;
}

/** A night may start at 1.00, but "night 8.00-11.00" is not in the morning. */
function readNightTimes(match: RegExpExecArray): Word | null {
  const range = readTimeRange(match.slice(1));
  return range && range.from < DAWN ? { kind: 'times', range } : readAfternoonTimes(match);
}

const READERS: Reader[] = [
  [partOfDay('เช้า|สาย|กลางวัน|mornings?|daytime'), readTimes],
  [partOfDay('บ่าย|เย็น|ค่ำ|afternoons?|evenings?'), readAfternoonTimes],
  [partOfDay('กลางคืน|ดึก|nights?'), readNightTimes],
  [here(TIME_PATTERN + UNTIL_TIME + TIME_PATTERN), readTimes],
  always(
    /24 ?[/x] ?7|(?:ตลอด ?)?24[ -]?(?:ชั่วโมง|ช\.? ?ม|hour\(s\)|(?:hours?|hrs?|h)\b)|ตลอดเวลา|ทั้งวันทั้งคืน|always open|a?round the clock/
      .source,
    { kind: 'times', range: { from: 0, to: DAY_MINUTES } },
  ),
  ...DAY_NAMES.map(([english, thai, short], day) =>
    days([day], here(String.raw`(?:${english})(?![a-z])\.?|(?:ทุก)?(?:วัน ?)?(?:${thai}|${short}(?![ก-๙])\.?)`)),
  ),
  days([0, 1, 2, 3, 4], /weekdays?|(?:ทุก)?วันธรรมดา/),
  days([5, 6], /weekends?|(?:วันหยุด)?สุดสัปดาห์/),
  days(EVERY_DAY, /daily|every ?day|all days|7 days(?: a week)?|ทุกวัน/),
  mark('filler', /ไม่(?:มี|เว้น)วันหยุด(?:ราชการ|นักขัตฤกษ์)?/),
  mark('holiday', /(?:public )?holidays?|ph\b|(?:วันหยุด|วัน)?นักขัตฤกษ์|วันหยุด(?:ราชการ)?/),
  mark('open', /เปิด(?: ?[-/]? ?ปิด)?|open(?:ing|s)?/),
  mark('break', /(?:ปิด|หยุด)?พัก(?:เที่ยง|กลางวัน)?|(?:closed for )?lunch(?: break)?|break/),
  mark('closed', /(?:ปิด|หยุด|งด)(?:ปรับปรุง|กิจการ|ถาวร)?|closed?(?: for (?:renovation|maintenance))?|off\b/),
  mark('except', /(?:ยก)?เว้น|except/),
  mark('through', here(THROUGH)),
  mark('stop', /[;|]/),
  mark('pause', /[,(/]/),
  mark('filler', /[ :.)&]|และ|เวลา|ทำการ|(?:ให้)?บริการ|ตั้งแต่|ชั่วคราว/),
  mark('filler', /(?:and|from|on|every|hours|business|temporar(?:il)?y|permanently)\b/),
];

const ANY_DAY = `(?:วัน)?(?:${DAY_NAMES.flatMap(([english, thai]) => [english, thai]).join('|')})`;
/** "Tuesday: -" would otherwise share the hours of the day after it. */
const BLANK_DAY = new RegExp(`(${ANY_DAY}) ?(?:: ?-*|-+) ?(?=[,;] ?${ANY_DAY})`, 'g');

function evenOut(text: string): string {
  return tidyTyped(text.replace(/\n/g, ','))
    .toLowerCase()
    .replace(/เเ/g, 'แ')
    .replace(/\u0e4dา/g, 'ำ')
    .replace(/\((closed|ปิด|หยุด)\)/g, ' $1,')
    .replace(/(?:12 ?)?midnight|เที่ยงคืน/g, ' 00:00')
    .replace(/(?:12 ?)?\bnoon/g, '12pm')
    .replace(/ +/g, ' ')
    .replace(BLANK_DAY, '$1 ?');
}

function wordAt(text: string, position: number): { word: Word; length: number } {
  for (const [pattern, read] of READERS) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    if (match) return { word: read(match) ?? { kind: 'unknown' }, length: match[0].length };
  }
  return { word: { kind: 'unknown' }, length: text.slice(position).search(/[ ,;|]|$/) };
}

export function readWords(written: string): Word[] {
  const text = evenOut(written);
  const words: Word[] = [];
  for (let position = 0; position < text.length;) {
    const { word, length } = wordAt(text, position);
    if (word.kind !== 'filler') words.push(word);
    position += length;
  }
  return words;
}
