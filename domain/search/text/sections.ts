/** A text that is cut into consecutive sections: the fields of a corpus, or the words of a vocabulary. */
export interface Sections {
  /** Where each section starts, and then where the last one ends. */
  starts: number[];
  /** The section at every sixteenth offset, which takes far less memory than one for each. */
  signposts: number[];
}

const SIGNPOST_SHIFT = 4;

export function createSections(): Sections {
  return { starts: [0], signposts: [] };
}

export function addSection({ starts, signposts }: Sections, end: number): void {
  while (signposts.length << SIGNPOST_SHIFT < end) signposts.push(starts.length - 1);
  starts.push(end);
}

export function sectionAt({ starts, signposts }: Sections, offset: number): number {
  let section = signposts[offset >> SIGNPOST_SHIFT] ?? 0;
  while ((starts[section + 1] ?? Infinity) <= offset) section++;
  return section;
}
