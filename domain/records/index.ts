import type { z } from 'zod';
import { stationSchema } from '../stations/document';
import * as backOffice from './back-office';
import { readDocument, type Snapshot } from './documents';
import * as rider from './rider';
import { userSchema } from './user';

/** By collection. Each also reads its own output again, so a copy saved on the device goes through it too. */
export const RECORD_SCHEMAS = {
  brands: backOffice.brandSchema,
  models: backOffice.modelSchema,
  plans: backOffice.planSchema,
  pickupPoints: backOffice.pickupPointSchema,
  vehicles: backOffice.vehicleSchema,
  batteries: backOffice.batterySchema,
  stations: stationSchema,
  config: backOffice.factorsSchema,
  users: userSchema,
  accounts: rider.accountSchema,
  rentals: rider.rentalSchema,
  payments: rider.paymentSchema,
  refunds: rider.refundSchema,
  swaps: rider.swapSchema,
  co2Records: rider.co2RecordSchema,
};

/** The record that each collection holds. */
export type Records = { [Name in keyof typeof RECORD_SCHEMAS]: z.output<(typeof RECORD_SCHEMAS)[Name]> };

/** Reads a document through its collection's schema. Null when it is missing or malformed. */
export function readRecord<Stored>(snapshot: Snapshot): Stored | null {
  return readDocument(RECORD_SCHEMAS[snapshot.ref.parent.id as keyof Records], snapshot) as Stored | null;
}

export function readRecords<Stored>(snapshots: Snapshot[]): Stored[] {
  return snapshots.flatMap((snapshot) => readRecord<Stored>(snapshot) ?? []);
}
