import { createHash } from 'node:crypto';
import type { z } from 'zod';
import { bareCode } from '../../domain/codes';
import { landmarkSchema, MAX_LANDMARKS } from '../../domain/packs/landmarks';
import { RECORD_SCHEMAS } from '../../domain/records';
import { fieldsOf } from '../../domain/records/documents';
import type { Fields } from '../../domain/stored';
import { amount, asWritten, BadCell, code, link, list, money, percent, text, word, type ReadCell } from './cells';
import { headerKey } from './headers';

export interface Kind {
  /** As it is typed after `npm run import --`. */
  name: string;
  collection: string;
  schema: z.ZodType;
  /** All that a file may set. The server's own fields are not here. */
  fields: Record<string, ReadCell>;
  /** What headers call one of them, as in "Station name". */
  nouns: RegExp;
  /** For a row with no id. It gives the same id on every run. */
  makeId?: (fields: Fields, rowNumber: number) => string;
  /** For a new document, where the file is silent. */
  defaults?: Fields;
  /** No two documents may share a value of these. */
  unique?: string[];
  /** A document has at most one of these, so giving one clears the others. */
  exclusive?: string[];
  /** The kind that each of these fields holds an id of. */
  references?: Record<string, Kind>;
  /** Locations and readings. They change with use, so what is stored is taken to be newer than a file. */
  live?: string[];
  /** The field whose age `updatedAt` tells. */
  reading?: string;
  maxDocuments?: number;
}

function idFromPlace({ name, lat, lng }: Fields): string {
  // Rounded to a metre, since a spreadsheet drops digits when it saves.
  const place = [name, Number(lat).toFixed(5), Number(lng).toFixed(5)];
  return createHash('sha256').update(place.join()).digest('hex').slice(0, 12);
}

function idFromCode(printed: unknown): string {
  return bareCode(String(printed)).replaceAll('/', '-');
}

const statusWord = word({ ว่าง: 'available', พร้อมใช้งาน: 'available', ซ่อม: 'maintenance', ซ่อมบำรุง: 'maintenance' });
const vehicleStatus: ReadCell = (cell, table) => {
  const status = statusWord(cell, table);
  if (status === 'available' || status === 'maintenance') return status;
  throw new BadCell('is neither available nor maintenance; only the server sets reserved and rented');
};

const PLACE = { id: code, name: text, nameEn: text, lat: asWritten, lng: asWritten };
const PREMISES = { ...PLACE, address: text, addressEn: text, hours: asWritten };

export const stations: Kind = {
  name: 'stations',
  collection: 'stations',
  schema: RECORD_SCHEMAS.stations,
  fields: { ...PREMISES, qrCode: code, chargedAvailable: amount, active: asWritten },
  nouns: /station|cabinet|branch|site|store|place|stop|location(?=.)|สถานี|สถานที่|สาขา|ตู้/,
  makeId: idFromPlace,
  unique: ['qrCode'],
  live: ['chargedAvailable'],
  reading: 'chargedAvailable',
};

export const landmarks: Kind = {
  name: 'landmarks',
  collection: 'landmarks',
  schema: landmarkSchema,
  fields: { ...PLACE, kind: word(), otherNames: list, area: text, areaEn: text },
  nouns: /landmark|attraction|place|poi|station|stop|location(?=.)|สถานที่|สถานี/,
  makeId: idFromPlace,
  maxDocuments: MAX_LANDMARKS,
};

const brands: Kind = {
  name: 'brands',
  collection: 'brands',
  schema: RECORD_SCHEMAS.brands,
  fields: { id: code, name: text, logoUrl: link, active: asWritten },
  nouns: /brand|แบรนด์|ยี่ห้อ/,
  defaults: { active: true },
};

const models: Kind = {
  name: 'models',
  collection: 'models',
  schema: RECORD_SCHEMAS.models,
  fields: {
    id: code,
    brandId: code,
    name: text,
    photoUrl: link,
    rangeKm: amount,
    topSpeedKmh: amount,
    batteryKwh: amount,
  },
  nouns: /model|รุ่น/,
  references: { brandId: brands },
};

const plans: Kind = {
  name: 'plans',
  collection: 'plans',
  schema: RECORD_SCHEMAS.plans,
  fields: {
    id: code,
    modelId: code,
    kind: word(),
    days: amount,
    priceThb: money,
    depositThb: money,
    includedSwaps: amount,
    swapFeeThb: money,
  },
  nouns: /plan|แพ็กเกจ|แผน/,
  references: { modelId: models },
};

const pickupPoints: Kind = {
  name: 'pickup-points',
  collection: 'pickupPoints',
  schema: RECORD_SCHEMAS.pickupPoints,
  fields: { ...PREMISES, brandId: code },
  nouns: /pickuppoint|point|branch|shop|จุดรับรถ|สาขา|ร้าน/,
  references: { brandId: brands },
};

export const batteries: Kind = {
  name: 'batteries',
  collection: 'batteries',
  schema: RECORD_SCHEMAS.batteries,
  fields: { id: code, serial: code, chargePct: percent, estRangeKm: amount, stationId: code, vehicleId: code },
  nouns: /battery|แบตเตอรี่/,
  makeId: ({ serial }) => idFromCode(serial),
  unique: ['serial', 'vehicleId'],
  exclusive: ['stationId', 'vehicleId'],
  get references() {
    return { stationId: stations, vehicleId: vehicles };
  },
  live: ['chargePct', 'estRangeKm', 'stationId', 'vehicleId'],
  reading: 'chargePct',
};

export const vehicles: Kind = {
  name: 'vehicles',
  collection: 'vehicles',
  schema: RECORD_SCHEMAS.vehicles,
  fields: {
    id: code,
    modelId: code,
    pickupPointId: code,
    plate: code,
    qrCode: code,
    status: vehicleStatus,
    batteryId: code,
    odometerKm: amount,
  },
  nouns: /vehicle|bike|รถ/,
  makeId: ({ plate }) => idFromCode(plate),
  defaults: { status: 'available' },
  unique: ['plate', 'qrCode', 'batteryId'],
  references: { modelId: models, pickupPointId: pickupPoints, batteryId: batteries },
  live: ['pickupPointId', 'status', 'batteryId', 'odometerKm'],
};

const factors: Kind = {
  name: 'factors',
  collection: 'config',
  schema: RECORD_SCHEMAS.config,
  fields: { petrolKgPerKm: amount, evKgPerKm: amount, petrolThbPerKm: amount, evThbPerKm: amount },
  nouns: /factor/,
  makeId: () => 'factors',
};

/** In the order to import them in. */
export const KINDS = [stations, landmarks, brands, models, plans, pickupPoints, batteries, vehicles, factors];

export function kindNamed(typed: string): Kind | undefined {
  return KINDS.find(({ name }) => headerKey(name) === headerKey(typed));
}

export function requiredFields({ schema, fields, defaults = {}, makeId }: Kind): string[] {
  const declared = fieldsOf(schema);
  const isSupplied = (field: string): boolean => field in defaults || (field === 'id' && makeId !== undefined);
  return Object.keys(fields).filter((field) => !isSupplied(field) && !declared[field]?.safeParse(undefined).success);
}
