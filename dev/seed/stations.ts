import type { Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { Station } from '../../domain/stations/station';
import { HOUR_MS } from '../../domain/time';
import { DISTRICTS, type District } from './districts';
import { writeAll } from './writeAll';

export interface SeedStation extends Station {
  chargedAvailable: number | null;
  /** Its cabinet has stopped reporting, so its count goes stale. */
  silent?: boolean;
}

const HOSTS = [
  ['ปั๊มใบไม้', 'Bai Mai Fuel'],
  ['ตลาดร่มเย็น', 'Rom Yen Market'],
  ['มินิมาร์ทดาวเหนือ', 'Dao Nuea Minimart'],
  ['อู่ช่างเอก', 'Chang Ek Garage'],
  ['กาแฟริมทาง', 'Rim Thang Coffee'],
] as const;

const HOURS = [
  ...['24/7', '24 ชม.', 'เปิดตลอด 24 ชั่วโมง', 'Open 24 hours'].flatMap((always) => [always, always]),
  '06:00-22:00',
  'ทุกวัน 05.30-23.00 น.',
  'จ.-ศ. 07.00-20.00 น. ส.-อา. 09.00-18.00 น.',
  'Mo-Sa 08:00-12:00,13:00-19:00; Su off',
  '17.00-03.00 น.',
  'ปิดชั่วคราว',
  'ตามเวลาเปิดของตลาด',
];
const STOCKS = [0, 0, 0, 1, 2, 2, 3, 4, 4, 5, 6, 6, 7, 8, 9, 10, 12, 12, 16, null];

/** A whole number below `limit` that is the same on every run. */
function draw(key: string, limit: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % limit;
}

export function inventService(id: string): Pick<SeedStation, 'hours' | 'chargedAvailable' | 'silent'> {
  return {
    hours: HOURS[draw(`hours ${id}`, HOURS.length)] ?? '',
    chargedAvailable: STOCKS[draw(`stock ${id}`, STOCKS.length)] ?? null,
    silent: draw(`silent ${id}`, 16) === 0,
  };
}

function inventStation(
  { name, road, province, postcode, lat, lng }: District,
  host: (typeof HOSTS)[number],
  id: string,
): SeedStation {
  const [house, soi] = [1 + draw(`house ${id}`, 400), 1 + draw(`soi ${id}`, 24)];
  const area = province.en === 'Bangkok' ? `เขต${name.th} ${province.th}` : `อ.${name.th} จ.${province.th}`;
  const english = {
    nameEn: `${host[1]} ${road.en} Soi ${soi}`,
    addressEn: `${house} ${road.en} Rd, ${name.en}, ${province.en} ${postcode}`,
  };
  return {
    id,
    name: `${host[0]} ${road.th} ซอย ${soi}`,
    address: `${house} ถ.${road.th} ${area} ${postcode}`,
    ...(draw(`thai only ${id}`, 6) > 0 && english),
    lat: lat + (draw(`lat ${id}`, 2000) - 1000) / 1e5,
    lng: lng + (draw(`lng ${id}`, 2000) - 1000) / 1e5,
    ...inventService(id),
  };
}

export function inventStations(): SeedStation[] {
  const spread = DISTRICTS.flatMap((district, row) =>
    HOSTS.map((host, column) => inventStation(district, host, `s${row * HOSTS.length + column + 1}`)),
  );
  const atOneSpot = ['A', 'B'].map((cabinet) => ({
    id: `siam-${cabinet.toLowerCase()}`,
    name: `ลานจอดสยาม ตู้ ${cabinet}`,
    nameEn: `Siam Car Park, Cabinet ${cabinet}`,
    address: '254 ถ.พญาไท เขตปทุมวัน กรุงเทพมหานคร 10330',
    addressEn: '254 Phaya Thai Rd, Pathum Wan, Bangkok 10330',
    lat: 13.7445,
    lng: 100.5312,
    hours: '24/7',
    chargedAvailable: 8,
  }));
  return [...spread, ...atOneSpot];
}

export function stationCode(id: string): string {
  return `ST-${id.toUpperCase()}`;
}

export function writeStations(db: Firestore, stations: readonly SeedStation[]): Promise<void> {
  return writeAll(
    db,
    'stations',
    stations.map(({ silent, ...station }) => ({
      qrCode: stationCode(station.id),
      updatedAt: new Date(Date.now() - (silent ? 3 * HOUR_MS : 0)),
      ...station,
    })),
  );
}
