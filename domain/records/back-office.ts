import { z } from 'zod';
import { sumThb } from '../money';
import { idSchema as id } from '../stored';

// What the back office writes. A document that does not fit is skipped; a detail that can be done without is null.

const name = z.string().trim().min(1).max(300);
const thb = z
  .number()
  .min(0)
  .max(1_000_000)
  .transform((amount) => sumThb(amount));
const orNull = <Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodNullable<Schema>> =>
  schema.nullable().catch(null);

export const brandSchema = z.object({ id, name, logoUrl: orNull(z.string()), active: z.boolean() });

export const modelSchema = z.object({
  id,
  brandId: id,
  name,
  photoUrl: orNull(z.string().max(2000)),
  rangeKm: z.number().min(0),
  topSpeedKmh: z.number().min(0),
});

export const planSchema = z.object({
  id,
  modelId: id,
  kind: z.enum(['daily', 'weekly', 'monthly']),
  days: z.int().min(1).max(366),
  priceThb: thb.refine((price) => price > 0),
  depositThb: thb,
  includedSwaps: z.int().min(0),
  swapFeeThb: thb,
});

export const pickupPointSchema = z.object({
  id,
  brandId: id,
  name,
  nameEn: orNull(name),
  lat: z.number().min(-85).max(85),
  lng: z.number().min(-180).max(180),
  hours: z.string().max(1000).catch(''),
});

export const vehicleSchema = z.object({
  id,
  modelId: id,
  pickupPointId: id,
  plate: name,
  qrCode: name,
  status: z.enum(['available', 'reserved', 'rented', 'maintenance']),
  batteryId: orNull(id),
  odometerKm: orNull(z.number()),
  /** The rental that waits for it. The server writes this. */
  reservedFor: orNull(id),
});

export const batterySchema = z.object({
  id,
  serial: name,
  chargePct: z.number().min(0).max(100).transform(Math.floor),
  estRangeKm: orNull(z.number().min(0)),
  stationId: orNull(id),
  vehicleId: orNull(id),
  updatedAt: orNull(z.number()),
  /** The swap that waits for its fee. The server writes these two. */
  heldFor: orNull(id),
  heldUntil: orNull(z.number()),
});

const perKm = z.number().min(0);

export const factorsSchema = z.object({
  id,
  petrolKgPerKm: perKm,
  evKgPerKm: perKm,
  petrolThbPerKm: perKm,
  evThbPerKm: perKm,
});

export type Brand = z.output<typeof brandSchema>;
export type Model = z.output<typeof modelSchema>;
export type Plan = z.output<typeof planSchema>;
export type PickupPoint = z.output<typeof pickupPointSchema>;
export type Vehicle = z.output<typeof vehicleSchema>;
export type Battery = z.output<typeof batterySchema>;
export type Factors = z.output<typeof factorsSchema>;
