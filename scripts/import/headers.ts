import { tidyTyped } from '../../domain/typed-text';

const THAI = ['th', 'thai', 't', 'ไทย', 'ภาษาไทย'];
const ENGLISH = ['en', 'eng', 'english', 'e', 'อังกฤษ', 'ภาษาอังกฤษ'];
// The empty one is for a header that is only the kind's noun, such as "Station".
const NAME = ['name', 'ชื่อ', '', 'title'];
const ADDRESS = ['address', 'ที่อยู่', 'ที่ตั้ง', 'สถานที่ตั้ง', 'addr', 'full address'];
const AREA = ['area', 'พื้นที่', 'ย่าน'];

function inLanguage(words: string[], marks: string[]): string[] {
  return words.flatMap((word) => marks.flatMap((mark) => [word + mark, mark + word]));
}

/** What a column may be called besides its field's name, the likeliest first. */
const OTHER_HEADERS: Record<string, string[]> = {
  id: ['รหัส', 'code'],
  name: [...NAME, ...inLanguage(NAME, THAI)],
  nameEn: inLanguage(NAME, ENGLISH),
  otherNames: ['aliases', 'alt name', 'alternate names', 'ชื่ออื่น', 'ชื่ออื่นๆ'],
  address: [...ADDRESS, ...inLanguage(ADDRESS, THAI)],
  addressEn: inLanguage(ADDRESS, ENGLISH),
  area: [...AREA, ...inLanguage(AREA, THAI)],
  areaEn: inLanguage(AREA, ENGLISH),
  lat: ['latitude', 'ละติจูด', 'ละติจุด', 'ลติจูด', 'lattitude', 'latitude deg', 'y'],
  lng: ['longitude', 'lon', 'long', 'ลองจิจูด', 'ลองติจูด', 'ลองจิจุด', 'longtitude', 'longitude deg', 'x'],
  position: [
    ...['lat lng', 'lat lon', 'lat long', 'latitude longitude', 'ละติจูด ลองจิจูด', 'coordinates', 'coordinate'],
    ...['พิกัด', 'พิกัด gps', 'coords', 'gps', 'geo', 'ตำแหน่ง', 'location'],
  ],
  hours: ['opening hours', 'open hours', 'เวลาเปิดปิด', 'เวลาทำการ', 'เวลาเปิดทำการ', 'เวลาให้บริการ'],
  qrCode: ['qr', 'รหัส qr', 'คิวอาร์โค้ด', 'คิวอาร์', 'code', 'รหัส'],
  chargedAvailable: ['charged', 'charged batteries', 'stock', 'แบตพร้อมใช้', 'แบตเตอรี่พร้อมใช้', 'แบตเต็ม'],
  active: ['is active', 'in service', 'ใช้งาน', 'เปิดใช้งาน', 'ให้บริการ'],
  kind: ['ประเภท', 'type', 'category'],
  brandId: ['รหัสแบรนด์', 'รหัสยี่ห้อ', 'brand', 'แบรนด์', 'ยี่ห้อ'],
  modelId: ['รหัสรุ่น', 'model', 'รุ่น'],
  pickupPointId: ['รหัสจุดรับรถ', 'pickup point', 'จุดรับรถ'],
  stationId: ['รหัสสถานี', 'station', 'สถานี'],
  vehicleId: ['bike id', 'รหัสรถ', 'vehicle', 'bike', 'รถ'],
  batteryId: ['รหัสแบตเตอรี่', 'battery', 'แบตเตอรี่'],
  logoUrl: ['logo', 'โลโก้'],
  photoUrl: ['photo', 'image url', 'image', 'รูปภาพ', 'รูป'],
  rangeKm: ['range', 'ระยะทาง'],
  topSpeedKmh: ['top speed', 'ความเร็วสูงสุด'],
  batteryKwh: ['kwh', 'ความจุแบตเตอรี่'],
  days: ['จำนวนวัน', 'วัน'],
  priceThb: ['price', 'ราคา', 'ค่าเช่า'],
  depositThb: ['deposit', 'มัดจำ', 'ค่ามัดจำ', 'เงินมัดจำ', 'เงินประกัน'],
  includedSwaps: ['free swaps', 'swaps', 'สลับฟรี', 'สลับแบตฟรี'],
  swapFeeThb: ['swap fee', 'ค่าสลับ', 'ค่าสลับแบต'],
  plate: ['licence plate', 'license plate', 'plate number', 'ทะเบียน', 'เลขทะเบียน', 'ป้ายทะเบียน'],
  status: ['สถานะ'],
  odometerKm: ['odometer', 'เลขไมล์'],
  serial: ['serial number', 'serial no', 'sn', 'ซีเรียล', 'หมายเลขซีเรียล', 'หมายเลข'],
  chargePct: ['charge', 'soc', 'ระดับแบต', 'เปอร์เซ็นต์'],
  estRangeKm: ['estimated range', 'range', 'ระยะทาง'],
  petrolKgPerKm: ['คาร์บอนรถน้ำมัน'],
  evKgPerKm: ['คาร์บอนรถไฟฟ้า'],
  petrolThbPerKm: ['ค่าน้ำมัน'],
  evThbPerKm: ['ค่าไฟ', 'ค่าไฟฟ้า'],
};

/** A header without its letter case, spaces and punctuation. */
export function headerKey(header: string): string {
  return tidyTyped(header)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

const KEYS = new Map(
  Object.entries(OTHER_HEADERS).map(([field, others]) => [field, [field, ...others].map(headerKey)]),
);

/**
 * Gives how loosely the header names a field: 0 for the field's own name, Infinity for not at all. A header may add
 * one of the kind's `nouns` and a unit in brackets, as in "Station name" and "ราคา (บาท)".
 */
export function loosenessOf(header: string, nouns: RegExp): (field: string) => number {
  const spellings = (text: string): string[] => {
    const key = headerKey(text);
    return key ? [key, key.replace(nouns, '')] : [];
  };
  const whole = spellings(header);
  const withoutUnit = spellings(header.replace(/[([].*[)\]]/, ''));
  return (field) => {
    if (header === field) return 0;
    const keys = KEYS.get(field) ?? [];
    const place = keys.findIndex((key) => whole.includes(key));
    if (place >= 0) return 1 + place;
    // Last, so that "Name (EN)" is the English name before it is the name.
    return keys.some((key) => withoutUnit.includes(key)) ? Number.MAX_SAFE_INTEGER : Infinity;
  };
}

/** For a file with no known header for its names, such as "sta_name" or "ชื่อตู้สลับ". */
export function mayHoldNames(header: string): boolean {
  const key = headerKey(header);
  const ofSomethingElse = /province|district|city|region|country|brand|owner|operator|contact|จังหวัด|อำเภอ|ตำบล|เขต|ผู้/;
  return /^ชื่อ|name(th)?$/.test(key) && !ofSomethingElse.test(key);
}
