import { RETURN_CHECKS } from '../../../domain/records/rider';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { removeSignIn } from '../accounts/deleteAccount';
import { forgetPersonIfCleared } from '../accounts/people';
import { recheck } from '../payments/charge';
import { transactWithDeadlines } from '../payments/transactWithDeadlines';
import { eraseOrKeep } from '../refunds/payoutAccounts';
import { followPayoutMark } from '../refunds/payouts';
import { sendRefund } from '../refunds/sendRefund';
import { recordCo2 } from '../rentals/co2';
import { applyDeadlines, replaceLostBike } from '../rentals/lifecycle';
import { releaseReturn, tidyReturnCheck } from '../rentals/returnHold';
import { upgradeRental } from '../rentals/upgradeRental';
import type { CollectionName, Collections } from '../store/collections';
import { readNow } from '../store/readNow';
import type { UnitOfWork } from '../store/UnitOfWork';
import { applySwapDeadline } from '../swaps/holds';
import { dueJob, type Job, type JobSpec } from './job';
import { scanJob } from './scanJob';

type Handler<Name extends CollectionName> = JobSpec<Name>['handle'];

/** Reads the record again in a transaction of its own, so that two sweeps can overlap. */
function inTransaction<Name extends CollectionName>(
  collection: Name,
  apply: (unit: UnitOfWork, record: Collections[Name]) => Promise<unknown>,
): Handler<Name> {
  return (sweep, found) =>
    transactWithDeadlines(sweep.forRider('userId' in found ? found.userId : found.id), async (unit) => {
      const record = await unit.get(collection, found.id);
      if (record) await apply(unit, record);
    });
}

const checkBike = inTransaction('rentals', replaceLostBike);

const BIKE_JOBS = [
  dueJob({
    collection: 'vehicles',
    where: (all) => all.where('status', 'in', ['maintenance', 'available']).where('reservedFor', '>', ''),
    async handle(sweep, { reservedFor }) {
      const rental = await readNow(sweep, 'rentals', reservedFor);
      if (rental?.state === 'paid') await checkBike(sweep, rental);
    },
  }),
  // That query misses a bike that was deleted, moved or given a status of the back office's own.
  scanJob(
    { name: 'paidBookings', maxRecordsASweep: 100 },
    { collection: 'rentals', where: (all) => all.where('state', '==', 'paid'), handle: checkBike },
  ),
];

const DEADLINE_JOBS = [
  dueJob({
    collection: 'rentals',
    where: (all, now) => all.where('state', '==', 'pending_payment').where('paymentDeadline', '<=', now),
    handle: inTransaction('rentals', applyDeadlines),
    callsGateway: true,
  }),
  dueJob({
    collection: 'rentals',
    where: (all, now) => all.where('state', 'in', ['paid', 'active']).where('dueAt', '<=', now),
    handle: inTransaction('rentals', applyDeadlines),
  }),
  dueJob({
    collection: 'swaps',
    where: (all, now) => all.where('state', '==', 'pending_payment').where('deadline', '<=', now),
    handle: inTransaction('swaps', applySwapDeadline),
    callsGateway: true,
  }),
];

const writeMissingCo2 = dueJob({
  collection: 'rentals',
  where: (all) => all.where('co2Pending', '==', true),
  handle: inTransaction('rentals', recordCo2),
});

const RETURN_JOBS: Job[] = [
  dueJob({
    collection: 'rentals',
    where: (all, now) => all.where('returnCheck', '==', 'unconfirmed').where('returnHeldUntil', '<=', now),
    handle: inTransaction('rentals', releaseReturn),
  }),
  dueJob({
    collection: 'rentals',
    where: (all) => all.where('returnCheck', '==', 'confirmed').where('returnHeldUntil', '>', new Date(0)),
    handle: inTransaction('rentals', releaseReturn),
  }),
  dueJob({
    collection: 'rentals',
    where: (all) => all.where('returnCheck', 'not-in', RETURN_CHECKS),
    handle: inTransaction('rentals', tidyReturnCheck),
  }),
  // Those queries miss a hold whose returnCheck was deleted.
  scanJob(
    { name: 'lapsedHolds', restMs: HOUR_MS },
    {
      collection: 'rentals',
      where: (all, now) => all.where('returnHeldUntil', '<=', now),
      handle: inTransaction('rentals', releaseReturn),
    },
  ),
  async (sweep) => {
    if (await readNow(sweep, 'config', 'factors')) return writeMissingCo2(sweep);
    console.error('config/factors is missing or malformed, so no CO2 is being recorded');
    return false;
  },
];

const sendDueRefund: Handler<'refunds'> = (sweep, refund) => sendRefund(sweep.forRider(refund.userId), refund);

const MONEY_JOBS = [
  dueJob({
    collection: 'payments',
    where: (all, now) => all.where('checkAt', '<=', now),
    handle: (sweep, payment) => recheck(sweep.forRider(payment.userId), payment),
    callsGateway: true,
  }),
  dueJob({
    collection: 'refunds',
    where: (all, now) => all.where('checkAt', '<=', now),
    handle: async (sweep, refund) => refund.checks > 0 && sendDueRefund(sweep, refund),
    callsGateway: true,
  }),
  dueJob({
    collection: 'payouts',
    // Finds a mark however it is written. One that cannot be read is logged.
    where: (all) => all.where('status', 'not-in', ['needs_account', 'due', 'closed']),
    handle: inTransaction('payouts', followPayoutMark),
  }),
];

const DELETION_JOBS = [
  dueJob({
    collection: 'accounts',
    where: (all) => all.where('closing', '==', true),
    handle: (sweep, { id }) => removeSignIn(sweep, id),
  }),
  scanJob(
    { name: 'clearedDebts', restMs: DAY_MS },
    {
      collection: 'rentals',
      where: (all) => all.where('reviewFlags', 'array-contains', 'debt_of_deleted_account'),
      handle: inTransaction('rentals', forgetPersonIfCleared),
    },
  ),
];

const upgradeIfOld: Handler<'rentals'> = async (sweep, rental) => {
  if (rental.personId === null) await inTransaction('rentals', upgradeRental)(sweep, rental);
};

/** Format 1 lacks fields that the other jobs go by. These repeat, since old code can still write during a deploy. */
const UPGRADE_JOBS = [
  scanJob(
    { name: 'pendingRefunds', restMs: HOUR_MS },
    {
      collection: 'refunds',
      where: (all) => all.where('status', '==', 'pending'),
      handle: async (sweep, refund) => refund.checkAt === null && sendDueRefund(sweep, refund),
      callsGateway: true,
    },
  ),
  scanJob(
    { name: 'openRentals', restMs: DAY_MS },
    {
      collection: 'rentals',
      where: (all) => all.where('state', 'in', ['pending_payment', 'paid', 'active', 'overdue']),
      handle: upgradeIfOld,
    },
  ),
  scanJob(
    { name: 'debts', restMs: DAY_MS },
    { collection: 'rentals', where: (all) => all.where('owedThb', '>', 0), handle: upgradeIfOld },
  ),
];

/** The other jobs make work for these, so a sweep ends by running them once more. */
export const FOLLOW_UP_JOBS = [
  // A new refund does not queue behind those that the gateway has been sitting on.
  dueJob({
    collection: 'refunds',
    where: (all, now) => all.where('checks', '==', 0).where('checkAt', '<=', now).orderBy('checkAt', 'desc'),
    handle: sendDueRefund,
    callsGateway: true,
  }),
  dueJob({
    collection: 'payoutAccounts',
    where: (all, now) => all.where('checkAt', '<=', now),
    handle: inTransaction('payoutAccounts', eraseOrKeep),
  }),
];

export const JOBS = [
  ...BIKE_JOBS,
  ...DEADLINE_JOBS,
  ...RETURN_JOBS,
  ...MONEY_JOBS,
  ...DELETION_JOBS,
  ...UPGRADE_JOBS,
  ...FOLLOW_UP_JOBS,
];
