import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { chargeReport, FULL_RANGE_KM } from '../seed/fleet';
import { writeAll } from '../seed/writeAll';
import { repeat } from './repeat';

const REPORT_EVERY_MS = 15_000;
const LOWEST_PCT = 12;

export async function rideBike(db: Firestore, rentalId: string, km: number): Promise<void> {
  const rental = await db.collection('rentals').doc(rentalId).get();
  const battery = await db.doc(`batteries/${rental.get('batteryId')}`).get();
  await db.doc(`vehicles/${rental.get('vehicleId')}`).update({ odometerKm: FieldValue.increment(km) });
  await battery.ref.update({
    ...chargeReport(Math.max(LOWEST_PCT, battery.get('chargePct') - Math.round((km * 100) / FULL_RANGE_KM))),
  });
}

/** Moves the rental back in time, to an hour into its last day of lateness. */
export async function makeLate(db: Firestore, rentalId: string, days: number): Promise<void> {
  const rental = await db.collection('rentals').doc(rentalId).get();
  const shift = Date.now() - (days - 1) * DAY_MS - HOUR_MS - rental.get('dueAt').toMillis();
  const moved = ['startAt', 'pickedUpAt', 'dueAt'].map((field) => [
    field,
    new Date(rental.get(field).toMillis() + shift),
  ]);
  await rental.ref.update(Object.fromEntries(moved));
}

/** So that cancelling it counts as a long hold. */
export async function ageBooking(db: Firestore, rentalId: string, hours: number): Promise<void> {
  await db.doc(`rentals/${rentalId}`).update({ createdAt: new Date(Date.now() - hours * HOUR_MS) });
}

export async function recharge(db: Firestore, stationId: string, reading: number | string = 100): Promise<void> {
  const { docs } = await db.collection('batteries').where('stationId', '==', stationId).get();
  await writeAll(
    db,
    'batteries',
    docs.map(({ id }) => ({ id, ...chargeReport(100), chargePct: reading })),
  );
}

export function keepBikesReporting(db: Firestore): void {
  repeat(REPORT_EVERY_MS, async () => {
    const { docs } = await db.collection('vehicles').where('status', 'in', ['reserved', 'rented']).get();
    await writeAll(
      db,
      'batteries',
      docs.map((bike) => ({ id: bike.get('batteryId'), updatedAt: new Date() })),
    );
  });
}
