/** Ends each field of the corpus and each word of a vocabulary. No folded word holds it. */
export const BREAK = '\n';

const BLOCK_BITS = 4;

/** Tells in constant time which section of a text an offset is in. `starts` ends with the text's length. */
export function sectionFinder(starts: readonly number[]): (offset: number) => number {
  const firstInBlock = new Int32Array(((starts.at(-1) ?? 0) >> BLOCK_BITS) + 1);
  for (let section = 0, block = 0; section < starts.length - 1; section++) {
    const end = starts[section + 1] ?? 0;
    while (block << BLOCK_BITS < end) firstInBlock[block++] = section;
  }
  return (offset) => {
    let section = firstInBlock[offset >> BLOCK_BITS] ?? 0;
    while ((starts[section + 1] ?? Infinity) <= offset) section++;
    return section;
  };
}
