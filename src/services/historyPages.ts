export const PAGE_SIZE = 25;

interface Entry {
  id: string;
}

export interface History<Item> {
  /** Newest first, with no gaps. */
  items: Item[];
  complete: boolean;
}

export const EMPTY_HISTORY: History<never> = { items: [], complete: false };

/** Older items stay only if they join on to the newest. */
export function withNewest<Item extends Entry>(
  { items, complete }: History<Item>,
  newest: Item[],
  asked: number,
): History<Item> {
  if (newest.length < asked) return { items: newest, complete: true };
  const join = items.findIndex(({ id }) => id === newest.at(-1)?.id);
  return join < 0 ? { items: newest, complete: false } : { items: [...newest, ...items.slice(join + 1)], complete };
}

export function withOlder<Item extends Entry>(
  history: History<Item>,
  after: Item,
  older: Item[],
  asked: number,
): History<Item> {
  if (history.items.at(-1)?.id !== after.id) return history;
  return { items: [...history.items, ...older], complete: older.length < asked };
}

export function firstPage<Item>({ items, complete }: History<Item>): History<Item> {
  return { items: items.slice(0, PAGE_SIZE), complete: complete && items.length <= PAGE_SIZE };
}
