import type { Payment, Rental, Swap } from '../../domain/records/rider';
import { historyStore } from './historyService';
import { OPEN_STATES, openRentalSource, recordSource, type RecordKind } from './recordService';
import { requireRider, riderId } from './sessionService';

type Answer = Rental | Swap | Payment;

/** No record ever goes back to a lower stage. */
const STAGES: Record<Rental['state'] | Swap['state'] | Payment['status'], number> = {
  pending_payment: 1,
  paid: 2,
  active: 3,
  overdue: 4,
  returned: 5,
  completed: 5,
  cancelled: 5,
  pending: 1,
  failed: 2,
  succeeded: 3,
  refunded: 4,
};

function stageOf(record: Answer): number {
  if ('state' in record) return STAGES[record.state];
  // A payment is stored before the gateway gives it a reference and a QR.
  return record.status === 'pending' && !record.providerRef ? 0 : STAGES[record.status];
}

function updateOpenRental(uid: string, rental: Rental): void {
  const source = openRentalSource(uid);
  const open = source.get().value;
  if (open && open.createdAt > rental.createdAt) return;
  if (OPEN_STATES.includes(rental.state)) source.put(rental);
  else if (open?.id === rental.id) source.put(null);
}

/** Shows and saves the record that a callable answers with, since the listeners may be cut off while calls get through. */
export async function keepAnswer<Result extends Answer | null>(
  kind: RecordKind,
  ask: () => Promise<Result>,
): Promise<Result> {
  const uid = requireRider();
  const history = historyStore(uid, kind);
  const before = history.get();
  const answer = await ask();
  if (!answer || riderId.get() !== uid) return answer;

  const [earlier, known] = [before, history.get()].map(({ value }) => value?.items.find(({ id }) => id === answer.id));
  const lead = known ? stageOf(answer) - stageOf(known) : 1;
  // Within a stage, a listener that has spoken meanwhile is believed.
  if (lead < 0 || (lead === 0 && JSON.stringify(known) !== JSON.stringify(earlier))) return answer;

  recordSource(uid, kind, answer.id).put(answer);
  if (kind === 'rentals') updateOpenRental(uid, answer as Rental);
  await history.remember([answer]);
  return answer;
}
