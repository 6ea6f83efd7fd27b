import type { SearchHit, StationList } from '../../../domain/search/station-list';

export type Section = 'mine' | 'others' | 'outside' | 'farther';
export type ListItem = SearchHit | Section;

export interface FirstScreen {
  /** How many stations fill it. */
  count: number;
  /** The rider's own stations, when those come first. */
  myIds: ReadonlySet<string> | null;
}

/** The first `limit` stations under their section headings. Those of the rider's own come before the others. */
export function listItems(list: StationList, limit: number, myIds: ReadonlySet<string> | null): ListItem[] {
  const mine = myIds?.size ? list.first(Math.min(limit, myIds.size), ({ id }) => myIds.has(id)) : [];
  const others = list.first(limit - mine.length, mine.length > 0 ? ({ id }) => !myIds?.has(id) : undefined);
  const items: ListItem[] = mine.length > 0 ? ['mine', ...mine] : [];
  if (mine.length > 0 && others.length > 0) items.push('others');
  others.forEach((hit, at) => {
    if (hit.isOutside && !others[at - 1]?.isOutside) items.push('outside');
    if (hit.isFar && !others[at - 1]?.isFar) items.push('farther');
    items.push(hit);
  });
  return items;
}

export function keyOf(item: ListItem): string {
  return typeof item === 'string' ? item : `station/${item.station.id}`;
}
