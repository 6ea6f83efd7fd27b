import { z } from 'zod';
import { RECORD_SCHEMAS } from '../../../domain/records';
import { readDocument, type Snapshot } from '../../../domain/records/documents';
import { timeSchema as time } from '../../../domain/records/lenient';

const id = z.string();
/** Firestore removes the document some time after `expiresAt`. */
const expiring = { id, expiresAt: time };

const eventSchema = z.object({
  id,
  kind: z.enum(['pickup', 'return', 'swap']),
  userId: id,
  rentalId: id,
  vehicleId: id.nullable(),
  batteryId: id.nullable(),
  pointId: id.optional(),
  stationId: id.optional(),
  swapId: id.optional(),
  oldBatteryId: id.nullish(),
  createdAt: time,
});

/** With the collections that only the server reads. */
export const SCHEMAS = {
  ...RECORD_SCHEMAS,
  events: eventSchema,
  requests: z.object({ ...expiring, inputHash: z.string(), recordId: id }),
  limits: z.object({ ...expiring, uses: z.array(z.number()) }),
  challenges: z.object({ ...expiring, codeHash: z.string(), guessesLeft: z.number() }),
};

export type CollectionName = keyof typeof SCHEMAS;
export type Collections = { [Name in CollectionName]: z.output<(typeof SCHEMAS)[Name]> };
export type RideEvent = Collections['events'];

/** Null when the document is missing or malformed. */
export function recordOf<Name extends CollectionName>(collection: Name, snapshot: Snapshot): Collections[Name] | null {
  return readDocument(SCHEMAS[collection], snapshot) as Collections[Name] | null;
}

export function recordsOf<Name extends CollectionName>(collection: Name, snapshots: Snapshot[]): Collections[Name][] {
  return snapshots.map((snapshot) => recordOf(collection, snapshot)).filter((record) => record !== null);
}
