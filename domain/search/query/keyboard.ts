// The same keys, row by row, on the US layout and on Kedmanee: first plain, then with Shift.
const US_KEYS = "`1234567890-=qwertyuiop[]\\asdfghjkl;'zxcvbnm,./" + '~!@#$%^&*()_+QWERTYUIOP{}|ASDFGHJKL:"ZXCVBNM<>?';
const THAI_KEYS = '_ๅ/-ภถุึคตจขชๆไำพะัีรนยบลฃฟหกดเ้่าสวงผปแอิืทมใฝ' + '%+๑๒๓๔ู฿๕๖๗๘๙๐"ฎฑธํ๊ณฯญฐ,ฅฤฆฏโฌ็๋ษศซ.()ฉฮฺ์?ฒฬฦ';

const LATIN = /[a-z]/i;
const THAI = /[\u0e01-\u0e5b]/;
/** A vowel sign or tone mark with no consonant to sit on, or two tone marks on one. */
const UNWRITABLE_THAI = /(?:^|[ \u0e40-\u0e44])[\u0e30-\u0e3a\u0e45\u0e47-\u0e4e]|[\u0e47-\u0e4c]{2}/;
const THREE_LETTERS = /[a-z]{3}|[\u0e01-\u0e2e\u0e30-\u0e39\u0e40-\u0e44\u0e47-\u0e4c]{3}/i;

function press(text: string, from: string, to: string): string {
  return Array.from(text, (character) => to[from.indexOf(character)] ?? character).join('');
}

function switchLayout(chunk: string, query: string): string {
  // Punctuation alone is on both layouts, and goes the way of the rest.
  if (THAI.test(LATIN.test(chunk) ? chunk : query)) return press(chunk, THAI_KEYS, US_KEYS);
  // Phones curl quotes as they are typed.
  return /^\d+$/.test(chunk) ? chunk : press(chunk.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'), US_KEYS, THAI_KEYS);
}

/**
 * What the same keys give on the other layout, likeliest first: all of the query, then all but the chunks
 * that make sense as they are and a number at the end.
 */
export function otherLayoutReadings(query: string, makesSense: (chunk: string) => boolean): string[] {
  if (!LATIN.test(query) && !THAI.test(query)) return [];
  const whole = query.replace(/\S+/g, (chunk) => switchLayout(chunk, query));
  const partial = query.replace(/\S*[^\s\d]/g, (chunk) => (makesSense(chunk) ? chunk : switchLayout(chunk, query)));
  const isNewWord = (chunk: string): boolean => THREE_LETTERS.test(chunk) && !query.includes(chunk);
  return [...new Set([whole, partial])].filter(
    (reading) => reading.split(' ').some(isNewWord) && !UNWRITABLE_THAI.test(reading),
  );
}
