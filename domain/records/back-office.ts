import { z } from 'zod';
import { sumThb } from '../money';
import {
  chargePctSchema,
  lenientBoolean,
  lenientEnum,
  lenientId as id,
  lenientNumber,
  lenientText,
  orNull,
  timeSchema,
  withPosition,
} from './lenient';

// What the back office writes. A document that does not fit is skipped; a detail that can be done without is null.

const name = lenientText(z.string().min(1).max(300));
const longText = lenientText(z.string().min(1).max(1000));
const url = z.string().trim().max(2000);
const amount = lenientNumber(z.number().min(0));
const thb = lenientNumber(z.number().min(0).max(1_000_000)).transform((value) => sumThb(value));

export const brandSchema = z.object({ id, name, logoUrl: orNull(z.string().trim()), active: lenientBoolean });

export const modelSchema = z.object({
  id,
  brandId: id,
  name,
  photoUrl: orNull(url),
  rangeKm: amount,
  topSpeedKmh: amount,
  batteryKwh: orNull(amount),
});

export const planSchema = z.object({
  id,
  modelId: id,
  kind: lenientEnum(['daily', 'weekly', 'monthly'], { รายวัน: 'daily', รายสัปดาห์: 'weekly', รายเดือน: 'monthly' }),
  days: lenientNumber(z.int().min(1).max(366)),
  priceThb: thb.refine((price) => price > 0, 'must be more than 0'),
  depositThb: thb,
  includedSwaps: lenientNumber(z.int().min(0)),
  swapFeeThb: thb,
});

export const pickupPointSchema = withPosition({
  id,
  brandId: id,
  name,
  nameEn: orNull(name),
  address: orNull(longText),
  addressEn: orNull(longText),
  hours: longText.catch(''),
});

export const vehicleSchema = z.object({
  id,
  modelId: id,
  /** A bike that is out on a ride may have none. */
  pickupPointId: orNull(id),
  plate: name,
  qrCode: name,
  status: lenientEnum(['available', 'reserved', 'rented', 'maintenance']),
  batteryId: orNull(id),
  odometerKm: orNull(lenientNumber(z.number())),
  /** The rental that waits for it, or whose return is unconfirmed. The server writes this. */
  reservedFor: orNull(id),
  /** Set by the server. The bike is not offered, whatever its status, until the back office clears it. */
  reviewFlag: orNull(z.enum(['reported_missing'])),
});

export const batterySchema = z.object({
  id,
  serial: name,
  chargePct: chargePctSchema,
  estRangeKm: orNull(amount),
  stationId: orNull(id),
  vehicleId: orNull(id),
  updatedAt: orNull(timeSchema),
  /** The swap that waits for its fee. The server writes these two. */
  heldFor: orNull(id),
  heldUntil: orNull(timeSchema),
});

export const factorsSchema = z.object({
  id,
  petrolKgPerKm: amount,
  evKgPerKm: amount,
  petrolThbPerKm: amount,
  evThbPerKm: amount,
});

export type Brand = z.output<typeof brandSchema>;
export type Model = z.output<typeof modelSchema>;
export type Plan = z.output<typeof planSchema>;
export type PickupPoint = z.output<typeof pickupPointSchema>;
export type Battery = z.output<typeof batterySchema>;
export type Factors = z.output<typeof factorsSchema>;
