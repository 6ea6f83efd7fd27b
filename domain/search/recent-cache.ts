/** Keeps what was used in this round or the one before, so it follows the typing and never grows. */
interface RecentCache<Value> {
  get(key: string, compute: () => Value): Value;
  nextRound(): void;
}

export function createRecentCache<Value>(): RecentCache<Value> {
  let earlier = new Map<string, Value>();
  let current = new Map<string, Value>();
  return {
    get(key, compute) {
      const value = current.get(key) ?? earlier.get(key) ?? compute();
      current.set(key, value);
      return value;
    },
    nextRound() {
      earlier = current;
      current = new Map();
    },
  };
}
