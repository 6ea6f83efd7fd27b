import type { Query } from 'firebase-admin/firestore';
import { removeSignIn } from '../accounts/deleteAccount';
import type { Context } from '../context';
import { logError } from '../logError';
import { recheck } from '../payments/pay';
import { sendRefund } from '../payments/refunds';
import { recordCo2 } from '../rentals/co2';
import { applyDeadlines, secureBikeOrCancel } from '../rentals/lifecycle';
import { recordsOf, type CollectionName, type Collections } from '../store/collections';
import { transact, type UnitOfWork } from '../store/UnitOfWork';
import { applySwapDeadline } from '../swaps/holds';

const PAGE_SIZE = 50;

/** Handles one page, and resolves to whether there may be more. */
type Job = () => Promise<boolean>;

async function replaceWithdrawnBike(unit: UnitOfWork, { reservedFor }: Collections['vehicles']): Promise<void> {
  const rental = await unit.get('rentals', reservedFor);
  if (rental?.state === 'paid') await secureBikeOrCancel(unit, rental);
}

export function sweepJobs(context: Context): Job[] {
  const now = new Date(context.clock());

  function job<Name extends CollectionName>(
    collection: Name,
    due: (all: Query) => Query,
    handle: (record: Collections[Name]) => Promise<unknown>,
  ): Job {
    let page = due(context.db.collection(collection)).limit(PAGE_SIZE);
    return async () => {
      const { docs } = await page.get();
      const records = recordsOf(collection, docs);
      await Promise.all(
        records.map((record) =>
          handle(record).catch((error: unknown) => logError(`The sweep skipped ${collection}/${record.id}`, error)),
        ),
      );
      if (docs.length < PAGE_SIZE) return false;
      page = page.startAfter(docs.at(-1));
      return true;
    };
  }

  /** Reads each record again in its own transaction, so that two sweeps can overlap. */
  function transacted<Name extends CollectionName>(
    collection: Name,
    due: (all: Query) => Query,
    apply: (unit: UnitOfWork, record: Collections[Name]) => Promise<unknown>,
  ): Job {
    return job(collection, due, ({ id }) =>
      transact(context, async (unit) => apply(unit, await unit.getOrThrow(collection, id))),
    );
  }

  return [
    transacted(
      'vehicles',
      (all) => all.where('status', 'in', ['maintenance', 'available']).where('reservedFor', '>', ''),
      replaceWithdrawnBike,
    ),
    transacted(
      'rentals',
      (all) => all.where('state', '==', 'pending_payment').where('paymentDeadline', '<=', now),
      applyDeadlines,
    ),
    transacted(
      'rentals',
      (all) => all.where('state', 'in', ['paid', 'active']).where('dueAt', '<=', now),
      applyDeadlines,
    ),
    transacted(
      'swaps',
      (all) => all.where('state', '==', 'pending_payment').where('deadline', '<=', now),
      applySwapDeadline,
    ),
    transacted('rentals', (all) => all.where('co2Pending', '==', true), recordCo2),
    job(
      'accounts',
      (all) => all.where('closing', '==', true),
      ({ id }) => removeSignIn(context, id),
    ),
    job(
      'payments',
      (all) => all.where('checkAt', '<=', now),
      (payment) => recheck(context, payment),
    ),
    // Last, so that it sends the refunds that the others have just caused.
    job(
      'refunds',
      (all) => all.where('status', '==', 'pending'),
      (refund) => sendRefund(context, refund),
    ),
  ];
}
