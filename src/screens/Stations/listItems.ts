import type { SearchHit, StationList } from '../../../domain/search/station-list';

export type Section = 'mine' | 'others' | 'outside' | 'farther';
export type ListItem = SearchHit | Section;

/** The first `limit` stations under their section headings, after those of the rider's own that are in the list. */
export function listItems(list: StationList, limit: number, myIds: ReadonlySet<string> | null): ListItem[] {
  const mine = myIds?.size ? list.first(myIds.size, ({ id }) => myIds.has(id)) : [];
  const others = list.first(limit, mine.length > 0 ? ({ id }) => !myIds?.has(id) : undefined);
  const items: ListItem[] = mine.length > 0 ? ['mine', ...mine] : [];
  if (mine.length > 0 && others.length > 0) items.push('others');
  others.forEach((hit, at) => {
    if (hit.isOutside && !others[at - 1]?.isOutside) items.push('outside');
    if (hit.isFar && !others[at - 1]?.isFar) items.push('farther');
    items.push(hit);
  });
  return items;
}

export function areSameItems(items: ListItem[], others: ListItem[]): boolean {
  const isSame = (item: ListItem, other: ListItem | undefined): boolean =>
    typeof item === 'object' && typeof other === 'object'
      ? item.station === other.station && item.isClose === other.isClose
      : item === other;
  return items.length === others.length && items.every((item, at) => isSame(item, others[at]));
}
