import type { z } from 'zod';
import type { User } from '../riders/profile';
import { stationSchema, type StationDocument } from '../stations/document';
import { fromStored } from '../stored';
import * as backOffice from './back-office';
import type { Account, Co2Record, Payment, Refund, Rental, Swap } from './rider';

/** The record that each collection holds. */
export interface Records {
  brands: backOffice.Brand;
  models: backOffice.Model;
  plans: backOffice.Plan;
  pickupPoints: backOffice.PickupPoint;
  vehicles: backOffice.Vehicle;
  batteries: backOffice.Battery;
  stations: StationDocument;
  config: backOffice.Factors;
  users: User;
  accounts: Account;
  rentals: Rental;
  payments: Payment;
  refunds: Refund;
  swaps: Swap;
  co2Records: Co2Record;
}

const BACK_OFFICE_SCHEMAS: Record<string, z.ZodType> = {
  brands: backOffice.brandSchema,
  models: backOffice.modelSchema,
  plans: backOffice.planSchema,
  pickupPoints: backOffice.pickupPointSchema,
  vehicles: backOffice.vehicleSchema,
  batteries: backOffice.batterySchema,
  stations: stationSchema,
  config: backOffice.factorsSchema,
};

interface Snapshot {
  id: string;
  ref: { path: string; parent: { id: string } };
  data(): Record<string, unknown> | undefined;
}

/** Takes a snapshot of either Firestore SDK. Null when the document is missing or malformed. */
export function readRecord<Stored>(snapshot: Snapshot): Stored | null {
  const fields = snapshot.data();
  if (!fields) return null;
  const record = Object.assign(fromStored(fields), { id: snapshot.id });
  const checked = BACK_OFFICE_SCHEMAS[snapshot.ref.parent.id]?.safeParse(record);
  if (!checked?.error) return (checked?.data ?? record) as Stored;
  console.warn(`Skipped ${snapshot.ref.path}: malformed ${checked.error.issues.map(({ path }) => path).join(', ')}`);
  return null;
}

export function readRecords<Stored>(snapshots: Snapshot[]): Stored[] {
  return snapshots.flatMap((snapshot) => readRecord<Stored>(snapshot) ?? []);
}
