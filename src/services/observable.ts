export interface Observable<Value> {
  get(): Value;
  subscribe(onChange: () => void): () => void;
}

/** A value shaped for useSyncExternalStore. */
export function observable<Value>(value: Value): Observable<Value> & { set(next: Value): void } {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}

/** Starts the work each time the value turns truthy, and stops it when the value turns falsy. */
export function runWhile(condition: Observable<unknown>, start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  function halt(): void {
    stop?.();
    stop = undefined;
  }
  function follow(): void {
    if (condition.get()) stop ??= start();
    else halt();
  }
  const unsubscribe = condition.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    halt();
  };
}
