import type { Observable } from './observable';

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

/** Starts the work after a pause, unless the result is called first. */
export function runAfter(delayMs: number, start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  const timer = setTimeout(() => (stop = start()), delayMs);
  return () => {
    clearTimeout(timer);
    stop?.();
  };
}

/** Does the work once the next frame is on screen, unless the result is called first. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
