import { FieldValue, GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import type { Fields } from '../../domain/stored';
import type { Comparison } from './compare';
import { batteries, vehicles, type Kind } from './kinds';
import type { Problem } from './problems';
import type { Row } from './rows';

const WRITES_A_SECOND = 10_000;
const PROGRESS_STEP = 2500;

/** Writes what is new or changed, and gives the rows that Firestore refused. */
export async function writeRows(
  db: Firestore,
  kind: Kind,
  { added, changed }: Comparison,
  onProgress: (done: number, total: number) => void,
): Promise<Problem[]> {
  const collection = db.collection(kind.collection);
  const writer = db.bulkWriter({ throttling: { initialOpsPerSecond: WRITES_A_SECOND } });
  const failures: Problem[] = [];
  let done = 0;

  function dated(fields: Fields): Fields {
    return kind.reading && kind.reading in fields ? { ...fields, updatedAt: FieldValue.serverTimestamp() } : fields;
  }

  async function follow({ number }: Row, write: Promise<unknown>): Promise<void> {
    await write.catch(({ code, message }: Error & { code: number }) => {
      const wasOvertaken = code === GrpcStatus.ALREADY_EXISTS || code === GrpcStatus.FAILED_PRECONDITION;
      failures.push({ row: number, cause: wasOvertaken ? 'it changed in the project during the import' : message });
    });
    done += 1;
    if (done % PROGRESS_STEP === 0) onProgress(done, added.length + changed.length);
  }

  // A bike or battery that has changed since it was compared may have been rented meanwhile.
  const canBeRented = kind === vehicles || kind === batteries;
  const writes = [
    ...added.map((row) =>
      follow(row, writer.create(collection.doc(row.id), dated({ ...kind.defaults, ...row.fields }))),
    ),
    ...changed.map((row) => {
      const precondition = canBeRented ? { lastUpdateTime: row.stored.updateTime } : { exists: true };
      return follow(row, writer.update(collection.doc(row.id), dated(row.fields), precondition));
    }),
  ];
  await Promise.all([...writes, writer.close()]);
  return failures;
}
