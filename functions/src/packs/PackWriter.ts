import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { pack, unpack } from '../../../domain/packs/codec';
import { HEADS, PARTS, type Head, type PackName } from '../../../domain/packs/head';
import { logError } from '../logError';
import type { Pack } from './build';

/** Writes one pack. It trusts nothing that is stored, so each new writer mends what an earlier one left half done. */
export class PackWriter {
  private readonly headDocument: DocumentReference;
  private written: Head | undefined;

  constructor(
    private readonly db: Firestore,
    private readonly name: PackName,
  ) {
    this.headDocument = db.collection(HEADS).doc(name);
  }

  async lastHead(): Promise<Head | undefined> {
    if (this.written) return this.written;
    const data: string | undefined = (await this.headDocument.get()).get('data');
    try {
      return data === undefined ? undefined : unpack<Head>(data);
    } catch (error) {
      logError(`${this.headDocument.path} is damaged and will be replaced`, error);
      return undefined;
    }
  }

  async lastCuts(): Promise<string[]> {
    return (await this.lastHead())?.parts.map(({ from }) => from) ?? [];
  }

  /** Parts come before the head that lists them, and go after it, so that a phone never reads half a pack. */
  async write({ head, parts }: Pack, notes: object = {}): Promise<void> {
    const known = this.written?.parts.map(({ id }) => id);
    const hasSameParts = known?.length === parts.size && known.every((id) => parts.has(id));
    const stored = hasSameParts ? known : await this.storedPartIds();
    this.written = undefined;

    const missing = [...parts].filter(([id]) => !stored.includes(id));
    await Promise.all(missing.map(([id, rows]) => this.part(id).set({ pack: this.name, data: pack(rows) })));
    if (!(await this.writeHeadIfNewer(head, notes))) return;
    await Promise.all(stored.filter((id) => !parts.has(id)).map((id) => this.part(id).delete()));
    this.written = head;
  }

  private part(id: string): DocumentReference {
    return this.db.collection(PARTS).doc(id);
  }

  private async storedPartIds(): Promise<string[]> {
    const { docs } = await this.db.collection(PARTS).where('pack', '==', this.name).select().get();
    return docs.map(({ id }) => id);
  }

  private writeHeadIfNewer(head: Head, notes: object): Promise<boolean> {
    return this.db.runTransaction(async (transaction) => {
      const storedReadAt: number = (await transaction.get(this.headDocument)).get('readAt')?.toMillis() ?? 0;
      if (storedReadAt > head.readAt) return false;
      transaction.set(this.headDocument, { ...notes, readAt: new Date(head.readAt), data: pack(head) });
      return true;
    });
  }
}
