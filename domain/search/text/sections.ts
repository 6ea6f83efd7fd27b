/** Ends each field of the corpus and each word of a vocabulary. No folded word holds it. */
export const BREAK = '\n';

/** For each offset of a text, the section that it is in. `starts` ends with the text's length. */
export function sectionsByOffset(starts: readonly number[]): Int32Array {
  const sections = new Int32Array(starts.at(-1) ?? 0);
  starts.forEach((start, section) => sections.fill(section, start, starts[section + 1]));
  return sections;
}
