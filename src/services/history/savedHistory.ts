import { loadCopy, saveCopy } from '../../storage/savedCopy';
import { cutShort, type Entry, type History } from './pages';

const MAX_SAVED_RECORDS = 500;
// Room for that many rentals, which are by far the largest records.
const LIMIT_BYTES = 1_200_000;

type Notes = Pick<History<never>, 'gaps'>;

/** Format 1 saved one page as the only item, with no notes. */
interface Format1Page<Item> {
  items: Item[];
  complete: boolean;
}

export function saveHistory(name: string, history: History<Entry>): Promise<boolean> {
  const { items, gaps } =
    history.items.length > MAX_SAVED_RECORDS
      ? cutShort({ ...history, items: history.items.slice(0, MAX_SAVED_RECORDS) })
      : history;
  return saveCopy(name, items, { notes: { gaps } satisfies Notes, limitBytes: LIMIT_BYTES });
}

export async function loadHistory<Item extends Entry>(name: string): Promise<History<Item> | undefined> {
  const copy = await loadCopy<unknown, Notes | null>(name);
  if (!copy || (!copy.whole && copy.items.length === 0)) return undefined;
  if (!copy.notes) {
    const { items, complete } = copy.items[0] as Format1Page<Item>;
    return complete ? { items, gaps: [] } : cutShort({ items, gaps: [] });
  }
  const history = { items: copy.items as Item[], gaps: copy.notes.gaps };
  return copy.whole ? history : cutShort(history);
}
