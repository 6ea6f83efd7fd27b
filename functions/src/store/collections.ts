import { z } from 'zod';
import { RECORD_SCHEMAS } from '../../../domain/records';
import { batterySchema, vehicleSchema } from '../../../domain/records/back-office';
import { readDocument, type Snapshot } from '../../../domain/records/documents';
import { lenientEnum, orNull, timeSchema as time } from '../../../domain/records/lenient';
import { payoutAccountSchema } from '../../../domain/riders/payout-account';

const id = z.string();
/** Firestore removes the document some time after `expiresAt`. */
const expiring = { id, expiresAt: time };

const eventSchema = z.object({
  id,
  kind: z.enum(['pickup', 'return', 'swap', 'bike_missing']),
  userId: id,
  rentalId: id,
  vehicleId: id.nullable(),
  batteryId: id.nullable(),
  pointId: id.optional(),
  stationId: id.optional(),
  swapId: id.optional(),
  oldBatteryId: id.nullish(),
  /** How far the rider's phone was from the point or the station. Null when it sent no position. */
  distanceM: z.number().nullable().default(null),
  createdAt: time,
});

const payoutSchema = z.object({
  id,
  userId: id,
  paymentId: id,
  rentalId: id,
  amountThb: z.number(),
  /** The back office turns `due` into `paid` or `bounced`, and the server writes the rest. */
  status: lenientEnum(['needs_account', 'due', 'paid', 'bounced', 'closed']),
  destination: orNull(payoutAccountSchema),
  /** The `version` of the rider's payout account when this fell due. */
  accountVersion: orNull(id),
  /** It needs an account, and its rider can no longer be asked. */
  reviewFlag: orNull(z.enum(['deleted_account'])),
  createdAt: time,
});

/** By rider. */
const savedPayoutAccountSchema = z.object({
  id,
  destination: payoutAccountSchema,
  /** New with each new destination. */
  version: orNull(id),
  /** When the sweep next sees whether a deleted rider's can be erased. */
  checkAt: time.nullable(),
});

// One bad field must not stop a bike being returned by its code, or a battery being handed in. So these are null when
// malformed, and the bike or the battery is only not given out.
const { modelId, plate, qrCode, status } = vehicleSchema.shape;
const bikeSchema = vehicleSchema.extend({
  modelId: orNull(modelId),
  plate: orNull(plate),
  qrCode: orNull(qrCode),
  status: orNull(status),
});
const slotBatterySchema = batterySchema.extend({ chargePct: orNull(batterySchema.shape.chargePct) });

/** With the collections that only the server reads. */
export const SCHEMAS = {
  ...RECORD_SCHEMAS,
  vehicles: bikeSchema,
  batteries: slotBatterySchema,
  events: eventSchema,
  payouts: payoutSchema,
  payoutAccounts: savedPayoutAccountSchema,
  people: z.object({ id, rentalIds: z.array(id), refusedUserId: orNull(id) }),
  scans: z.object({ id, lastId: id.nullable(), resumeAt: time }),
  requests: z.object({ ...expiring, inputHash: z.string(), recordId: id }),
  limits: z.object({ ...expiring, uses: z.array(z.number()) }),
  challenges: z.object({ ...expiring, codeHash: z.string(), guessesLeft: z.number() }),
};

export type CollectionName = keyof typeof SCHEMAS;
export type Collections = { [Name in CollectionName]: z.output<(typeof SCHEMAS)[Name]> };
export type Bike = Collections['vehicles'];
export type Payout = Collections['payouts'];
export type RideEvent = Collections['events'];

/** Null when the document is missing or malformed. */
export function recordOf<Name extends CollectionName>(collection: Name, snapshot: Snapshot): Collections[Name] | null {
  return readDocument(SCHEMAS[collection], snapshot) as Collections[Name] | null;
}

export function recordsOf<Name extends CollectionName>(collection: Name, snapshots: Snapshot[]): Collections[Name][] {
  return snapshots.map((snapshot) => recordOf(collection, snapshot)).filter((record) => record !== null);
}
