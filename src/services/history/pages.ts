export interface Entry {
  id: string;
  createdAt: number;
}

/** Every record of one kind that this device has loaded. */
export interface History<Item> {
  /** Newest first. */
  items: Item[];
  /** The ids of the items after which older ones may be missing. None means that the list is whole. */
  gaps: string[];
}

/** Records that follow each other on the server, newest first. */
export interface Page<Item> {
  items: Item[];
  /** The id of the item just before them, where that is known. */
  after?: string;
  /** Nothing is older. */
  isLast?: boolean;
}

export const EMPTY_HISTORY: History<never> = { items: [], gaps: [] };

/** The server's order. */
function newestFirst(a: Entry, b: Entry): number {
  return b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);
}

export function withPage<Item extends Entry>(history: History<Item>, page: Page<Item>): History<Item> {
  const ids = new Set(page.items.map(({ id }) => id));
  const gaps = history.gaps.filter((id) => id !== page.after && !ids.has(id));
  const lastId = page.items.at(-1)?.id;
  if (lastId !== undefined && !page.isLast) {
    const joinsOn = history.items.some(({ id }) => id === lastId) && !history.gaps.includes(lastId);
    if (!joinsOn) gaps.push(lastId);
  }
  return { items: [...page.items, ...history.items.filter(({ id }) => !ids.has(id))].sort(newestFirst), gaps };
}

/** The newest items, as far as none is missing between them. */
export function untilFirstGap<Item extends Entry>({ items, gaps }: History<Item>): Item[] {
  const index = items.findIndex(({ id }) => gaps.includes(id));
  return index < 0 ? items : items.slice(0, index + 1);
}

/** Marks that older items were dropped from its end. */
export function cutShort<Item extends Entry>({ items, gaps }: History<Item>): History<Item> {
  const ids = items.map(({ id }) => id);
  return { items, gaps: ids.filter((id) => gaps.includes(id) || id === ids.at(-1)) };
}
