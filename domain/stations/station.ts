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

export interface Stock {
  /** Null when the back office gave no usable count. It is never shown as zero. */
  charged: number | null;
  updatedAt: number | null;
}

export interface StockReport extends Stock {
  isInService: boolean;
}

export function placeName(place: { name: string; nameEn?: string | null }, language: Language): string {
  return (language === 'en' && place.nameEn) || place.name;
}

export function stationAddress(station: Station, language: Language): string {
  return (language === 'en' && station.addressEn) || station.address;
}
