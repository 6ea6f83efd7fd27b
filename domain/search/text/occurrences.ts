export function forEachOccurrence(text: string, part: string, visit: (start: number) => void): void {
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) visit(at);
}

/** Tells where a pattern that is tried at an offset ends, or -1. It is compiled at its first use. */
export function stickyTest(pattern: () => string): (text: string, start: number) => number {
  let sticky: RegExp | undefined;
  return (text, start) => {
    sticky ??= new RegExp(pattern(), 'y');
    sticky.lastIndex = start;
    return sticky.test(text) ? sticky.lastIndex : -1;
  };
}
