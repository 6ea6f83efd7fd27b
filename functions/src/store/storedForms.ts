/** For an `in` query on an id or a code, which a back office may have stored as a number. */
export function storedForms(text: string): (string | number)[] {
  return /^[1-9]\d{0,14}$/.test(text) ? [text, Number(text)] : [text];
}
