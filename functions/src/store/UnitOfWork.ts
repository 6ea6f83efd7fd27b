import { GrpcStatus, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { Refusal, type Reason } from '../../../domain/reasons';
import { toStored } from '../../../domain/records/documents';
import type { Fields } from '../../../domain/stored';
import type { Context } from '../context';
import { recordOf, recordsOf, SCHEMAS, type CollectionName, type Collections } from './collections';

const MAX_ATTEMPTS = 8;

/** What `commitThenRefuse` throws, so that `transact` can tell it from a refusal that rolls back. */
class RefusalAfterCommit extends Refusal {}

/**
 * One transaction. Firestore wants every read before the first write, so this keeps one object for each
 * document, changes it in place, and writes at the end. Rules can then call each other in any order.
 */
export class UnitOfWork {
  private readonly reads = new Map<string, Promise<unknown>>();
  private readonly records = new Map<string, unknown>();
  /** Null deletes the document. */
  private readonly writes = new Map<string, Fields | null>();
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
    if (!this.records.has(path) && !this.reads.has(path)) this.reads.set(path, this.read(collection, path));
    await this.reads.get(path);
    return this.records.get(path) as Collections[Name] | null;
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
    const path = `${collection}/${record.id}`;
    this.records.set(path, record);
    this.writes.set(path, toStored(SCHEMAS[collection], record));
    return record;
  }

  update<Name extends CollectionName>(
    collection: Name,
    record: Collections[Name],
    fields: Partial<Collections[Name]>,
  ): void {
    const path = this.pathOf(collection, record);
    if (Object.entries(fields).every(([name, value]) => record[name as keyof typeof record] === value)) return;
    Object.assign(record, fields);
    this.writes.set(path, { ...this.writes.get(path), ...toStored(SCHEMAS[collection], fields) });
  }

  delete<Name extends CollectionName>(collection: Name, record: Collections[Name]): void {
    const path = this.pathOf(collection, record);
    this.records.set(path, null);
    this.writes.set(path, null);
  }

  /** Refuses the request but keeps the changes made so far, such as a wrong guess counted. A `throw` keeps nothing. */
  commitThenRefuse(reason: Reason): never {
    throw new RefusalAfterCommit(reason);
  }

  /** A read that outlived a rollback would start a new transaction, whose locks nothing releases. */
  async endReads(): Promise<void> {
    this.hasEnded = true;
    await Promise.allSettled(this.reads.values());
  }

  flush(): void {
    for (const [path, fields] of this.writes) {
      if (fields) this.transaction.set(this.db.doc(path), fields, { mergeFields: Object.keys(fields) });
      else this.transaction.delete(this.db.doc(path));
    }
  }

  private pathOf(collection: CollectionName, record: { id: string }): string {
    const path = `${collection}/${record.id}`;
    // A record from anywhere else is not locked, so changing it could undo another request's change.
    if (this.records.get(path) !== record) throw new Error(`${path} was not read in this transaction.`);
    return path;
  }

  private async read(collection: CollectionName, path: string): Promise<void> {
    const snapshot = await this.transaction.get(this.db.doc(path));
    if (!this.records.has(path)) this.records.set(path, recordOf(collection, snapshot));
  }
}

/** When contention aborts one read, another can fail first by finding the transaction closed. Both are retried. */
function asAbortIfClosed(error: unknown): unknown {
  const isClosed = error instanceof Error && error.message.includes('Transaction is invalid or closed');
  return isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** Runs `body` in one transaction, again if another gets in its way. When it throws, nothing is written. */
export async function transact<Result>(
  { db, clock, queue }: Context,
  body: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const run = (): Promise<Result | RefusalAfterCommit> =>
    db.runTransaction(
      async (transaction) => {
        const unit = new UnitOfWork(db, transaction, clock());
        const result = await body(unit)
          .catch((error: unknown) =>
            error instanceof RefusalAfterCommit ? error : Promise.reject(asAbortIfClosed(error)),
          )
          .finally(() => unit.endReads());
        unit.flush();
        return result;
      },
      { maxAttempts: MAX_ATTEMPTS },
    );
  const outcome = await (queue ? queue(run) : run());
  if (outcome instanceof RefusalAfterCommit) throw outcome;
  return outcome;
}
