export function forEachOccurrence(text: string, part: string, visit: (start: number) => void): void {
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) visit(at);
}
