import { Refusal } from '../../domain/reasons';

const TIMEOUT_MS = 20_000;

/** Stops waiting for work that a stalled connection holds up. The signal tells the work that nobody waits any more. */
export function withTimeout<Result>(work: (signal: AbortSignal) => Promise<Result>, ms = TIMEOUT_MS): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      controller.abort();
      reject(new Refusal('no_answer'));
    }, ms);
    void work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
