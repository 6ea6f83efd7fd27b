import type { Firestore } from 'firebase-admin/firestore';
import { BRANDS, FACTORS, MODELS, PICKUP_POINTS, PLANS } from './catalogue';
import { writeAll } from './writeAll';

const BIKES_AT_A_POINT = 3;
const SLOT_CHARGES = [95, 100, 55];
export const FULL_RANGE_KM = 80;

export function bikeCode(vehicleId: string | null): string {
  return `BIKE-${vehicleId}`;
}

export function slotSerial(stationId: string, slot: number): string {
  return `BAT-${stationId.toUpperCase()}-${slot}`;
}

export function chargeReport(chargePct: number): object {
  return { chargePct, estRangeKm: Math.round((chargePct * FULL_RANGE_KM) / 100), updatedAt: new Date() };
}

export function writeStationBatteries(db: Firestore, stations: readonly { id: string }[]): Promise<void> {
  const batteries = stations.flatMap(({ id: stationId }) =>
    SLOT_CHARGES.map((charge, index) => {
      const serial = slotSerial(stationId, index + 1);
      return { id: serial, serial, stationId, vehicleId: null, ...chargeReport(charge) };
    }),
  );
  return writeAll(db, 'batteries', batteries);
}

/** One available bike, with its battery, for each place given. */
export async function writeBikes(
  db: Firestore,
  places: readonly { modelId: string; pickupPointId: string }[],
): Promise<void> {
  const bikes = places.map((place, index) => {
    const id = String(1001 + index);
    return {
      ...place,
      id,
      plate: `1กข ${id}`,
      qrCode: bikeCode(id),
      status: 'available',
      batteryId: `BAT-${id}`,
      odometerKm: 1200,
    };
  });
  await writeAll(db, 'vehicles', bikes);
  await writeAll(
    db,
    'batteries',
    bikes.map(({ id, batteryId }) => ({
      id: batteryId,
      serial: batteryId,
      stationId: null,
      vehicleId: id,
      ...chargeReport(100),
    })),
  );
}

export async function writeCatalogue(
  db: Firestore,
  appOrigin: string,
  bikesAtAPoint = BIKES_AT_A_POINT,
): Promise<void> {
  const picture = (id: string): string => `${appOrigin}/artwork/${id}.png`;
  const places = MODELS.flatMap((model) =>
    PICKUP_POINTS.filter(({ brandId }) => brandId === model.brandId).flatMap((point) =>
      Array.from({ length: bikesAtAPoint }, () => ({ modelId: model.id, pickupPointId: point.id })),
    ),
  );
  await Promise.all([
    writeAll(
      db,
      'brands',
      BRANDS.map(({ id, name }) => ({ id, name, logoUrl: picture(id), active: true })),
    ),
    writeAll(
      db,
      'models',
      MODELS.map(({ id, brandId, name, rangeKm, topSpeedKmh }) => ({
        id,
        brandId,
        name,
        rangeKm,
        topSpeedKmh,
        batteryKwh: 2.4,
        photoUrl: picture(id),
      })),
    ),
    writeAll(db, 'plans', PLANS),
    writeAll(db, 'pickupPoints', PICKUP_POINTS),
    writeAll(db, 'config', [FACTORS]),
    writeBikes(db, places),
  ]);
}
