import type { Point } from '../geo';
import type { Language } from '../language';

/** What rarely changes about a station. Stock is kept apart, so that a new count rebuilds no index. */
export interface Station extends Point {
  id: string;
  name: string;
  nameEn?: string;
  address: string;
  addressEn?: string;
  hours: string;
  qrCode?: string;
}

export interface StockReport {
  /** Null when the back office gave no usable count. It is never shown as zero. */
  charged: number | null;
  updatedAt: number | null;
  isInService: boolean;
}

export interface Stock extends StockReport {
  /** It has not reported for an hour while others have. */
  isSilent: boolean;
}

/** By station id. A station keeps the same object until its stock changes, so one new count redraws one row. */
export type StockTable = ReadonlyMap<string, Stock>;

const UNKNOWN_STOCK: Stock = { charged: null, updatedAt: null, isInService: true, isSilent: false };

export function stockOf(table: StockTable, { id }: Station): Stock {
  return table.get(id) ?? UNKNOWN_STOCK;
}

export function placeName(place: { name: string; nameEn?: string | null }, language: Language): string {
  return (language === 'en' && place.nameEn) || place.name;
}

export function stationAddress(station: Station, language: Language): string {
  return (language === 'en' && station.addressEn) || station.address;
}
