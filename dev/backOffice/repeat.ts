/** Waits for each run to end before it counts towards the next, and carries on past a failure. */
export function repeat(everyMs: number, work: () => Promise<unknown>): void {
  setTimeout(async () => {
    await work().catch((error: unknown) => console.warn(String(error)));
    repeat(everyMs, work);
  }, everyMs);
}
