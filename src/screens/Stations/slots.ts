/** By the key of each row, the slot that draws it. */
export type Slots = ReadonlyMap<string, number>;

/** A row that stays keeps its slot, and a new one takes a free one, since updating costs less than mounting. */
export function assignSlots(before: Slots, keys: readonly string[]): Slots {
  if (keys.length === before.size && keys.every((key) => before.has(key))) return before;
  const kept = new Set(keys.map((key) => before.get(key)));
  let next = 0;
  function freeSlot(): number {
    while (kept.has(next)) next++;
    return next++;
  }
  return new Map(keys.map((key) => [key, before.get(key) ?? freeSlot()]));
}
