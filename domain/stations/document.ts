import { z } from 'zod';
import { lenientBoolean, lenientNumber, lenientText, orNull, timeSchema, withPosition } from '../records/lenient';
import type { Station, StockReport } from './station';

const text = lenientText(z.string().max(1000));

// A station needs a name and a place. Any other field that is unusable is only unknown.
export const stationSchema = withPosition({
  id: z.string(),
  name: lenientText(z.string().min(1).max(1000)),
  nameEn: text.optional().catch(undefined),
  address: text.catch(''),
  addressEn: text.optional().catch(undefined),
  hours: text.catch(''),
  qrCode: text.optional().catch(undefined),
  /** False is out of service. */
  active: orNull(lenientBoolean),
  chargedAvailable: orNull(lenientNumber(z.int().min(0))),
  updatedAt: orNull(timeSchema),
});

export type StationDocument = z.output<typeof stationSchema>;

export function placeOf({ id, name, nameEn, address, addressEn, lat, lng, hours, qrCode }: StationDocument): Station {
  return { id, name, nameEn, address, addressEn, lat, lng, hours, qrCode };
}

export function reportOf({ chargedAvailable, updatedAt, active }: StationDocument): StockReport {
  return { charged: chargedAvailable, updatedAt, isInService: active !== false };
}
