import { z } from 'zod';
import type { Station, Stock } from './station';

export interface StationReport {
  station: Station;
  stock: Stock;
}

const text = z.string().trim().max(1000);

// A station needs a name and a place. Any other field that is unusable is only unknown.
export const stationSchema = z.object({
  id: z.string(),
  name: text.min(1),
  nameEn: text.optional().catch(undefined),
  address: text.catch(''),
  addressEn: text.optional().catch(undefined),
  lat: z.number().min(-85).max(85),
  lng: z.number().min(-180).max(180),
  hours: text.catch(''),
  qrCode: text.optional().catch(undefined),
  chargedAvailable: z.int().min(0).nullable().catch(null),
  updatedAt: z.number().nullable().catch(null),
});

export type StationDocument = z.output<typeof stationSchema>;

export function splitStock({ chargedAvailable, updatedAt, ...station }: StationDocument): StationReport {
  return { station, stock: { charged: chargedAvailable, updatedAt } };
}
