const THAI_ZERO = 0x0e50;

/** Evens out what keyboards and pasting add: Thai digits, wide or invisible characters, long dashes and odd spaces. */
export function tidyTyped(text: string): string {
  return text
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
