import type { Phrase } from './phrases';
import type { TimeRange } from './time-range';

export interface Clause {
  kind: 'open' | 'closed' | 'break';
  /** Null when the clause names no day. */
  days: number[] | null;
  ranges: TimeRange[];
  afterStop: boolean;
}

const isSetApart = (phrase: Phrase | undefined): boolean => phrase?.after.includes('pause') ?? false;
const daysOf = (phrases: Phrase[]): number[] => [...new Set(phrases.flatMap((phrase) => phrase.days))];

/** The clause that these phrases make together, if they make one. */
function asClause(phrases: Phrase[], earlier: Clause[]): Clause | null {
  const [first, ...rest] = phrases;
  if (!first || rest.some((phrase) => phrase.after.includes('stop'))) return null;
  if (rest.some((phrase) => phrase.role === 'D' && phrase.after.includes('open'))) return null;
  const shape = phrases.map((phrase) => phrase.role).join('');
  const ranges = phrases.flatMap((phrase) => phrase.ranges);
  // Days that are only "holidays" make no clause: their dates are not known here.
  const clause = (kind: Clause['kind'], days: number[] | null): Clause | null =>
    days?.length === 0 ? null : { kind, days, ranges, afterStop: first.after.includes('stop') };
  const turn = shape.search(/[CX]/);
  const [before, after] = [daysOf(phrases.slice(0, turn)), daysOf(phrases.slice(turn))];

  if (/^(D+T|TD+)$/.test(shape)) return clause('open', daysOf(phrases));
  if (shape === 'BT') return clause('break', null);
  if (shape === 'T') {
    const isFirstOpening = !earlier.some(({ kind }) => kind === 'open');
    const startsAfresh = earlier.length === 0 || first.after.some((kind) => kind === 'open' || kind === 'stop');
    return isFirstOpening && startsAfresh ? clause('open', null) : null;
  }
  if (/^D+C$/.test(shape)) {
    const saidOpen = first.after.includes('open') || before.length === 7;
    return saidOpen || isSetApart(phrases[turn]) ? null : clause('closed', before);
  }
  if (isSetApart(phrases[turn + 1])) return null;
  if (/^[CX]D+$/.test(shape)) return clause('closed', after);
  if (/^D+[CX]D+T$/.test(shape) && before.length > after.length) {
    return clause(
      'open',
      before.filter((day) => !after.includes(day)),
    );
  }
  return null;
}

/** Every way to cut the phrases into clauses. */
export function readings(phrases: Phrase[], earlier: Clause[] = []): Clause[][] {
  if (phrases.length === 0) return [earlier];
  return phrases.flatMap((_, last) => {
    const clause = asClause(phrases.slice(0, last + 1), earlier);
    return clause ? readings(phrases.slice(last + 1), [...earlier, clause]) : [];
  });
}
