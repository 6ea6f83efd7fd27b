/** Stations listened to at once. With the count query and the rider's own documents, an opening stays under 250 reads. */
export const LIVE_BUDGET = 200;
// Firestore's limit for an "in" filter.
const BATCH_SIZE = 30;
// Typing and panning pass over many stations that are not worth a read.
const SETTLE_MS = 300;

interface Batch {
  ids: string[];
  stop(): void;
}

/** Keeps listeners on the stations that the parts of the screen ask for, reusing those that are already paid for. */
export class WatchList {
  private readonly wishes = new Set<readonly string[]>();
  private batches: Batch[] = [];
  private enabled = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listen: (ids: string[]) => () => void) {}

  /** The ids come most important first. */
  add(ids: readonly string[]): () => void {
    const wish = [...ids];
    this.wishes.add(wish);
    this.settleSoon();
    return () => {
      this.wishes.delete(wish);
      this.settleSoon();
    };
  }

  setEnabled(enabled: boolean): void {
    this.enabled = enabled;
    if (enabled) this.settleSoon();
    else this.settle();
  }

  private settleSoon(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.settle(), SETTLE_MS);
  }

  private settle(): void {
    // Short wishes first, so that the open sheet is never crowded out by the map.
    const ranked = this.enabled ? [...this.wishes].sort((a, b) => a.length - b.length).flat() : [];
    const wanted = new Set([...new Set(ranked)].slice(0, LIVE_BUDGET));
    const idle = (batch: Batch): number => batch.ids.filter((id) => !wanted.has(id)).length;

    let spare = LIVE_BUDGET - wanted.size;
    const kept: Batch[] = [];
    for (const batch of this.batches.sort((a, b) => idle(a) - idle(b))) {
      if (idle(batch) === batch.ids.length || idle(batch) > spare) {
        batch.stop();
        continue;
      }
      spare -= idle(batch);
      kept.push(batch);
    }
    this.batches = kept;

    const covered = new Set(kept.flatMap((batch) => batch.ids));
    const missing = [...wanted].filter((id) => !covered.has(id));
    while (missing.length > 0) {
      const ids = missing.splice(0, BATCH_SIZE);
      this.batches.push({ ids, stop: this.listen(ids) });
    }
  }
}
