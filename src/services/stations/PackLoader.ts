import { distanceToBoundsKm, type Point } from '../../../domain/geo';
import { unpack } from '../../../domain/packs/codec';
import type { Head } from '../../../domain/packs/head';
import { isPlain, type SavedPack } from '../../storage/SavedPack';
import { observable } from '../observable';

// The parts around the rider come by themselves. The rest come in batches, since each batch redraws the screen.
const SURROUNDINGS_KM = 2;
const BATCH_SIZE = 8;
// A pack this small is saved unpacked, which spares a cheap phone about a second at every start.
const MAX_PLAIN_PARTS = 10;

export interface PackState<Row> {
  head: Head | null;
  /** By id. One that the head no longer lists stays until all that it does list are here. */
  parts: ReadonlyMap<string, readonly Row[]>;
}

export function missingParts({ head, parts }: PackState<unknown>): string[] {
  return head?.parts.map(({ id }) => id).filter((id) => !parts.has(id)) ?? [];
}

export function isPartial(pack: PackState<unknown>): boolean {
  return !pack.head || missingParts(pack).length > 0;
}

/** Null when it is missing or damaged, which both end in fetching it again. */
async function open<Value>(text: string | null): Promise<Value | null> {
  if (text === null) return null;
  try {
    if (isPlain(text)) return JSON.parse(text) as Value;
    // Unpacking is the slow step, so taps get a turn between parts.
    await new Promise((resolve) => setTimeout(resolve));
    return unpack<Value>(text);
  } catch {
    return null;
  }
}

/** Holds one pack: first what the device saved, then whatever a head from the server lists beyond that. */
export class PackLoader<Row> {
  readonly state = observable<PackState<Row>>({ head: null, parts: new Map() });
  private queue: Promise<unknown> = Promise.resolve();
  private newestReadAt = 0;
  private unsavedHead: string | null = null;

  constructor(
    private readonly saved: SavedPack,
    private readonly fetchPart: (id: string) => Promise<string | null>,
    private readonly riderPosition: () => Point | null,
  ) {}

  restore(): Promise<void> {
    return this.inTurn(async () => {
      const head = await open<Head>(await this.saved.loadHead());
      if (!this.state.get().head) this.state.set({ ...this.state.get(), head });
      const untried = new Set(await this.saved.partIds());
      await this.loadNearestFirst(untried, (id) => this.saved.loadPart(id));
    });
  }

  /** Resolves when the parts that the head lists are here, or have failed to come. */
  async accept(packedHead: string): Promise<void> {
    const head = unpack<Head>(packedHead);
    // The answer to a refresh can arrive after a newer head from the listener.
    if (head.readAt >= this.newestReadAt) {
      this.newestReadAt = head.readAt;
      this.unsavedHead = packedHead;
      this.state.set({ ...this.state.get(), head });
    }
    await this.fetchMissing();
  }

  fetchMissing(): Promise<void> {
    return this.inTurn(async () => {
      // A saved head holds the stock of the saved parts, so it stays until all of the new one's are here.
      if (this.state.get().parts.size === 0) await this.saveHead();
      const missing = new Set(missingParts(this.state.get()));
      await this.loadNearestFirst(missing, this.fetchPart, (...part) => this.savePart(...part));
      if (missingParts(this.state.get()).length > 0) return;
      await this.saveHead();
      await this.dropUnlisted();
    });
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.queue.then(work).catch((error: unknown) => console.warn('Could not open a pack', error));
    this.queue = done;
    return done;
  }

  private nearestFirst(withinKm = Infinity): string[] {
    const rider = this.riderPosition();
    return (this.state.get().head?.parts ?? [])
      .map(({ id, bounds }) => ({ id, km: rider ? distanceToBoundsKm(rider, bounds) : Number.MAX_VALUE }))
      .filter(({ km }) => km <= withinKm)
      .sort((a, b) => a.km - b.km)
      .map(({ id }) => id);
  }

  /** Chosen afresh each time, since the first fix may have come meanwhile. */
  private nextBatch(untried: Set<string>): string[] {
    const around = this.nearestFirst(SURROUNDINGS_KM).filter((id) => untried.has(id));
    if (around.length > 0) return around;
    const listed = this.nearestFirst().filter((id) => untried.has(id));
    return (listed.length > 0 ? listed : [...untried]).slice(0, BATCH_SIZE);
  }

  private async loadNearestFirst(
    untried: Set<string>,
    read: (id: string) => Promise<string | null>,
    onLoaded?: (id: string, packed: string, rows: Row[]) => Promise<void>,
  ): Promise<void> {
    while (untried.size > 0) {
      const batch = this.nextBatch(untried);
      const requests = new Map(batch.map((id) => [id, read(id).catch(() => null)]));
      const parts = new Map(this.state.get().parts);
      for (const [id, request] of requests) {
        untried.delete(id);
        const packed = await request;
        const rows = await open<Row[]>(packed);
        if (packed === null || !rows) continue;
        parts.set(id, rows);
        await onLoaded?.(id, packed, rows);
      }
      if (parts.size > this.state.get().parts.size) this.state.set({ ...this.state.get(), parts });
    }
  }

  private async saveHead(): Promise<void> {
    const packed = this.unsavedHead;
    this.unsavedHead = null;
    if (packed !== null) await this.saved.saveHead(packed);
  }

  private async savePart(id: string, packed: string, rows: Row[]): Promise<void> {
    const order = this.nearestFirst();
    const isSaved = order.length <= MAX_PLAIN_PARTS && (await this.saved.savePlainPart(id, rows));
    if (!isSaved) await this.saved.savePart(id, packed, order);
  }

  private async dropUnlisted(): Promise<void> {
    const { head, parts } = this.state.get();
    if (!head || parts.size === head.parts.length) return;
    const listed = new Set(head.parts.map(({ id }) => id));
    this.state.set({ head, parts: new Map([...parts].filter(([id]) => listed.has(id))) });
    await this.saved.removeParts((await this.saved.partIds()).filter((id) => !listed.has(id)));
  }
}
