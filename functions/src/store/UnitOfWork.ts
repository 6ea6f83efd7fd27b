import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/reasons';
import { toStored } from '../../../domain/records/documents';
import type { Context } from '../context';
import { recordOf, recordsOf, SCHEMAS, type CollectionName, type Collections } from './collections';

const MAX_ATTEMPTS = 8;

/**
 * One transaction. Firestore wants every read before the first write, so this keeps one object for each
 * document, changes it in place, and writes at the end. Rules can then call each other in any order.
 */
export class UnitOfWork {
  private readonly records = new Map<string, Promise<unknown>>();
  private readonly changes = new Map<string, object>();
  private hasEnded = false;

  constructor(
    readonly db: Firestore,
    private readonly transaction: Transaction,
    readonly now: number,
  ) {}

  async get<Name extends CollectionName>(collection: Name, id: string | null): Promise<Collections[Name] | null> {
    if (this.hasEnded) throw new Error('The transaction has ended.');
    if (id === null) return null;
    const path = `${collection}/${id}`;
    if (!this.records.has(path))
      this.records.set(
        path,
        this.transaction.get(this.db.doc(path)).then((snapshot) => recordOf(collection, snapshot)),
      );
    return (await this.records.get(path)) as Collections[Name] | null;
  }

  async getOrThrow<Name extends CollectionName>(collection: Name, id: string | null): Promise<Collections[Name]> {
    const record = await this.get(collection, id);
    if (!record) throw new Refusal('not_found');
    return record;
  }

  /** Reads outside the transaction, so that it locks nothing. `get` a result before changing it. */
  async find<Name extends CollectionName>(
    collection: Name,
    narrow: (all: Query) => Query,
  ): Promise<Collections[Name][]> {
    return recordsOf(collection, (await narrow(this.db.collection(collection)).get()).docs);
  }

  newId(collection: CollectionName): string {
    return this.db.collection(collection).doc().id;
  }

  put<Name extends CollectionName>(collection: Name, record: Collections[Name]): Collections[Name] {
    this.records.set(`${collection}/${record.id}`, Promise.resolve(record));
    this.changes.set(`${collection}/${record.id}`, record);
    return record;
  }

  update<Name extends CollectionName>(
    collection: Name,
    record: Collections[Name],
    fields: Partial<Collections[Name]>,
  ): void {
    if (Object.entries(fields).every(([name, value]) => record[name as keyof typeof record] === value)) return;
    const path = `${collection}/${record.id}`;
    Object.assign(record, fields);
    this.changes.set(path, { ...this.changes.get(path), ...fields });
  }

  /** A read that outlived a rollback would start a new transaction, whose locks nothing releases. */
  async endReads(): Promise<void> {
    this.hasEnded = true;
    await Promise.allSettled(this.records.values());
  }

  write(): void {
    for (const [path, fields] of this.changes) {
      const document = this.db.doc(path);
      this.transaction.set(document, toStored(SCHEMAS[document.parent.id as CollectionName], fields), { merge: true });
    }
  }
}

/** A refusal that is thrown writes nothing. One that is returned is thrown after the changes are committed. */
export async function transact<Result>(
  { db, clock }: Context,
  body: (unit: UnitOfWork) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await db.runTransaction(
    async (transaction) => {
      const work = new UnitOfWork(db, transaction, clock());
      const result = await body(unit).finally(() => unit.endReads());
      unit.write();
      return result;
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
