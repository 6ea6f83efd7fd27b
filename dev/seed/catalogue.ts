import type { PickupPoint, Plan } from '../../domain/records/back-office';

// The brands, their models and their shops are invented.
export const BRANDS = [
  { id: 'lom', name: 'Lom Motors', color: '#0891B2' },
  { id: 'saifa', name: 'Saifa EV', color: '#D97706' },
  { id: 'kinnari', name: 'Kinnari', color: '#7C3AED' },
];

export const MODELS = [
  { id: 'lom-city', name: 'Lom City', rangeKm: 80, topSpeedKmh: 70, dailyThb: 250, depositThb: 1000, paint: '#06B6D4' },
  {
    id: 'lom-cargo',
    name: 'Lom Cargo',
    rangeKm: 110,
    topSpeedKmh: 80,
    dailyThb: 290,
    depositThb: 1500,
    paint: '#10B981',
    gear: 'box',
  },
  {
    id: 'saifa-dash',
    name: 'Saifa Dash',
    rangeKm: 95,
    topSpeedKmh: 95,
    dailyThb: 320,
    depositThb: 2000,
    paint: '#F59E0B',
    gear: 'screen',
  },
  {
    id: 'saifa-courier',
    name: 'Saifa Courier',
    rangeKm: 120,
    topSpeedKmh: 85,
    dailyThb: 300,
    depositThb: 1500,
    paint: '#EF4444',
    gear: 'box',
  },
  {
    id: 'kinnari-mini',
    name: 'Kinnari Mini',
    rangeKm: 60,
    topSpeedKmh: 55,
    dailyThb: 199.5,
    depositThb: 800,
    paint: '#A78BFA',
  },
].map((model) => ({ ...model, brandId: model.id.split('-')[0] ?? '' }));

const LENGTHS = [
  { kind: 'daily', days: 1, paidDays: 1, includedSwaps: 2, swapFeeThb: 45 },
  { kind: 'weekly', days: 7, paidDays: 5, includedSwaps: 12, swapFeeThb: 40 },
  { kind: 'monthly', days: 30, paidDays: 15, includedSwaps: 45, swapFeeThb: 35 },
] as const;

export const PLANS: Plan[] = MODELS.flatMap(({ id, dailyThb, depositThb }) =>
  LENGTHS.map(({ paidDays, ...length }) => ({
    ...length,
    id: `${id}-${length.kind}`,
    modelId: id,
    priceThb: dailyThb * paidDays,
    depositThb,
  })),
);

const SHOPS = [
  {
    city: 'bangkok',
    name: 'สาขาอโศก กรุงเทพฯ',
    nameEn: 'Asok, Bangkok',
    address: '199 ถ.สุขุมวิท เขตวัฒนา กรุงเทพมหานคร 10110',
    addressEn: '199 Sukhumvit Rd, Watthana, Bangkok 10110',
    lat: 13.7372,
    lng: 100.5604,
    // So that a newcomer can ride at any hour.
    hours: '24/7',
  },
  {
    city: 'chiangmai',
    name: 'สาขานิมมาน เชียงใหม่',
    nameEn: 'Nimman, Chiang Mai',
    address: '28 ถ.นิมมานเหมินท์ อ.เมืองเชียงใหม่ จ.เชียงใหม่ 50200',
    addressEn: '28 Nimmanhaemin Rd, Mueang Chiang Mai, Chiang Mai 50200',
    lat: 18.7991,
    lng: 98.9676,
    hours: '08:00-20:00',
  },
  {
    city: 'phuket',
    name: 'สาขาป่าตอง ภูเก็ต',
    nameEn: 'Patong, Phuket',
    address: '74 ถ.ราษฎร์อุทิศ 200 ปี อ.กะทู้ จ.ภูเก็ต 83150',
    addressEn: '74 Rat Uthit 200 Pi Rd, Kathu, Phuket 83150',
    lat: 7.8961,
    lng: 98.2996,
    hours: '08:00-22:00',
  },
];

export const PICKUP_POINTS: PickupPoint[] = BRANDS.flatMap(({ id }, index) =>
  SHOPS.map(({ city, lng, ...shop }) => ({ ...shop, id: `${id}-${city}`, brandId: id, lng: lng + index * 0.002 })),
);

export const FACTORS = { id: 'factors', petrolKgPerKm: 0.05, evKgPerKm: 0.01, petrolThbPerKm: 1.05, evThbPerKm: 0.3 };
