import { z } from 'zod';
import type { Station, Stock } from './station';

export interface StationReport {
  station: Station;
  stock: Stock;
}

const text = z.string().trim().max(1000);

// A station needs a name and a place. Any other field that is unusable is only unknown.
const stationSchema = z.object({
  name: text.min(1),
  nameEn: text.optional().catch(undefined),
  address: text.catch(''),
  addressEn: text.optional().catch(undefined),
  lat: z.number().min(-85).max(85),
  lng: z.number().min(-180).max(180),
  hours: text.catch(''),
  chargedAvailable: z.int().min(0).nullable().catch(null),
  updatedAt: z.number().nullable().catch(null),
});

/** Reads a back-office document whose times are in milliseconds. Null when it is malformed. */
export function readStation(id: string, fields: unknown): StationReport | null {
  const { data } = stationSchema.safeParse(fields);
  if (!data) return null;
  const { chargedAvailable, updatedAt, ...place } = data;
  return { station: { id, ...place }, stock: { charged: chargedAvailable, updatedAt } };
}
