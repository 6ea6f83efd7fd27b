import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateLandmarks, generateStations } from '../../../bench/stations';
import { builtIn } from '../../../domain/places/built-in';
import { createFinder } from '../../../domain/places/finder';
import { placeAt } from '../../../domain/places/landmark';
import { away, SIAM, station } from '../../support/places';
import { finderOf } from '../search/network';

const STATIONS = [
  { name: 'Cabinet Siam', ...SIAM },
  { name: 'Cabinet 21', lat: 13.738, lng: 100.561 },
  { name: 'PTT Lasalle', address: '9 Lasalle Rd, Bang Na, Bangkok', lat: 13.66, lng: 100.63 },
  { name: 'ปตท สุขุมวิท 62', address: 'เขตพระโขนง กรุงเทพฯ', lat: 13.682, lng: 100.615 },
  { name: 'อู่ช่างเอก', lat: 13.668, lng: 100.64 },
  { name: 'บิ๊กซี เพลซ', lat: 14.53, lng: 100.91 },
  { name: 'Cabinet North', lat: 18.79, lng: 98.99 },
];
const subdistrict = (name, lat, lng) => ({ kind: 'subdistrict', name, area: 'บางนา, กรุงเทพมหานคร', lat, lng });
const LANDMARKS = [
  subdistrict('บางนาเหนือ', 13.675, 100.63),
  subdistrict('บางนาใต้', 13.658, 100.62),
  { kind: 'depot', name: 'โกดังสายฟ้า', nameEn: 'Lightning Depot', otherNames: ['Hub One'], ...away(0, 3) },
];
const finder = finderOf(STATIONS, LANDMARKS);
const names = (list) => list.first(50).map((hit) => hit.station.name);

/** What the Search key leads to. */
function submit(query, rider = SIAM, among = finder) {
  const { choice, stations } = among.search(query, rider);
  const list = choice ? among.near(choice) : stations;
  return { ...choice, name: choice?.place.name, hits: list.first(50), first: names(list)[0] };
}

describe('the Search key chooses', () => {
  it.each([
    ['อโศก', 'BTS อโศก'],
    ['asok bts', 'BTS อโศก'],
    ['สถานีรถไฟฟ้า BTS อ่อนนุช', 'BTS อ่อนนุช'],
    ['ข้าวสาร', 'ถนนข้าวสาร'],
    ['thonglor', 'ทองหล่อ'],
    ['สนามบินดอนเมือง', 'ท่าอากาศยานดอนเมือง'],
    ['บางนา', 'บางนา'],
    ['bts บางนา', 'BTS บางนา'],
    ['chaing mai', 'เชียงใหม่'],
    ['muenag tak', 'เมืองตาก'],
    ['อ.แม่ริม', 'แม่ริม'],
    ['สำโรง', 'BTS สำโรง'],
    ['vFLd', 'BTS อโศก'],
    ['hub one', 'โกดังสายฟ้า'],
    ['13.73800, 100.56100', '13.73800, 100.56100'],
    ['คุณเอ 081-234-5678 99/1 ซ.ลาซาล 5 แขวงบางนาใต้ เขตบางนา กทม. 10260', 'บางนาใต้'],
    ['99/1 ม.3 ต.สุเทพ อ.เมือง จ.เชียงใหม่ 50200', 'เมืองเชียงใหม่'],
    ['12 Silom Rd, Bang Rak, Bangkok 10500', 'บางรัก'],
    ['https://maps.apple.com/?q=Siam+Paragon', 'สยามพารากอน'],
  ])('for %s, %s', (query, name) => expect(submit(query).name).toBe(name));

  it.each(['cabinet', 'ปตท', 'บางจาก', 'ถนนสุขุมวิท', 'quantum pickle', 'ยีราฟคอยาว', ''])('no place for %j', (query) => {
    expect(finder.search(query, SIAM).choice).toBeNull();
  });

  it('a station of just that name before the place', () => {
    expect(submit('อโศก', SIAM, finderOf(['อโศก']))).toMatchObject({ name: undefined, first: 'อโศก' });
  });

  it('every province and district, in both scripts, with no landmarks loaded and no location', () => {
    const bare = finderOf([]);
    const { provinces, districts } = builtIn();
    expect([provinces.length, districts.length]).toEqual([77, 928]);
    // Sang Khom and Sangkhom are two districts, and either is right for both.
    const letters = (name) => name?.toLowerCase().replaceAll(' ', '');
    const missed = [...provinces, ...districts.map(({ landmark }) => landmark)].filter((area) =>
      ['name', 'nameEn'].some((key) => letters(submit(area[key], null, bare).place?.[key]) !== letters(area[key])),
    );
    expect(missed).toEqual([]);
  });
});

describe('the list from a place', () => {
  it('goes by distance from it, wherever the rider is', () => {
    expect([submit('asok').first, submit('chiang mai', null).first]).toEqual(['Cabinet 21', 'Cabinet North']);
  });

  it('has the stations of an area first, by their address or else their position', () => {
    const inside = submit('Bang Na').hits.filter((hit) => !hit.isOutside);
    expect(inside.map((hit) => hit.station.name).sort()).toEqual(['PTT Lasalle', 'อู่ช่างเอก']);
    expect(submit('Bang Na').hits.slice(0, 2)).toEqual(inside);
  });

  it('shows the nearest when an area has none, and marks them as outside', () => {
    expect(submit('ลำพูน').hits[0]).toMatchObject({ station: { name: 'Cabinet North' }, isOutside: true });
  });

  it('is filtered and cut as it is read, and keeps all its stations for the map', () => {
    const list = finder.near({ place: placeAt(SIAM), words: '' });
    expect(list.first(1, ({ address }) => address !== '')).toMatchObject([{ station: { name: 'ปตท สุขุมวิท 62' } }]);
    expect([list.count, new Set(list.all()).size]).toEqual([STATIONS.length, STATIONS.length]);
  });
});

it.each([
  ['ปตท บางนา', 'ปตท', 'PTT Lasalle'],
  ['ปั๊ม ปตท.บางนา', 'ปั๊ม ปตท.', 'PTT Lasalle'],
  ['bang na ptt', 'ptt', 'PTT Lasalle'],
  ['ptt phra khanong', 'ptt', 'ปตท สุขุมวิท 62'],
  ['big c saraburi', 'big c', 'บิ๊กซี เพลซ'],
  ['cabinet เชียงใหม่', 'cabinet', 'Cabinet North'],
])('%s means those stations there', (query, words, first) => {
  expect(submit(query)).toMatchObject({ words, first });
  expect(names(finder.search(query, SIAM).stations)[0]).toBe(first);
});

it('offers places while a name is typed, each with its kind and district, and each once', () => {
  const twin = { kind: 'mall', name: 'ไอคอนสยาม', lat: 13.7267, lng: 100.5105 };
  expect(finderOf([], [twin]).search('ไอคอนส', SIAM).suggestions).toMatchObject([{ place: { name: 'ไอคอนสยาม' } }]);
  expect(finder.search('iconsi', SIAM).suggestions).toMatchObject([
    { place: { kind: 'mall', area: 'คลองสาน, กรุงเทพมหานคร', areaEn: 'Khlong San, Bangkok' } },
  ]);
});

it('says that a short link cannot be read', () => {
  const result = finder.search('https://maps.app.goo.gl/Cabinet', SIAM);
  expect(result).toMatchObject({ isUnreadableLink: true, choice: null, stations: { count: 0 } });
});

describe('while indexes are built', () => {
  const stations = generateStations(600);

  it('stations are found before landmarks, and more of them with each step', () => {
    const building = createFinder();
    building.setLandmarks(LANDMARKS);
    building.setStations(stations);
    const results = [];
    do results.push([building.search('ตลาด', null).stations.count, building.search('hub one', null).choice]);
    while (building.step());
    const counts = results.map(([count]) => count);
    const total = finderOf(stations).search('ตลาด', null).stations.count;
    expect(counts).toEqual([...counts].sort((a, b) => a - b));
    expect(new Set(counts).size).toBeGreaterThan(3);
    expect(results.find(([, choice]) => choice?.place.kind === 'depot')[0]).toBe(total);
  });

  it('the last list answers until its replacement is ready, and no landmark is indexed again', () => {
    const renamed = finderOf(['Old Garage'], generateLandmarks(2000));
    renamed.setStations([station('New Garage')]);
    expect(names(renamed.search('garage', SIAM).stations)).toEqual(['Old Garage']);
    let steps = 0;
    while (renamed.step()) steps++;
    expect(names(renamed.search('garage', SIAM).stations)).toEqual(['New Garage']);
    expect(steps).toBeLessThan(5);
  });
});

it('hears a landmark among thousands, even when another’s English has the spelling that was typed', () => {
  const among = finderOf(STATIONS, [
    ...Array.from({ length: 2000 }, (_, at) => ({ kind: 'stop', name: `Stop ${at}`, ...away(20) })),
    { kind: 'rail', name: 'MRT ลาดพร้าว 71', nameEn: 'MRT Lad Phrao 71', ...away(4) },
    { kind: 'stop', name: 'หมู่บ้านใบไม้ ลาดพร้าว 71', nameEn: 'Leaf Village Ladprao 71', ...away(6) },
  ]);
  for (const query of ['ลาดพร้าว 71', 'ladprao 71']) expect(submit(query, SIAM, among).name).toBe('MRT ลาดพร้าว 71');
});

it('answers the same whether a query was typed or pasted', () => {
  const stations = generateStations(60);
  const [typedInto, pastedInto] = [finderOf(stations, LANDMARKS), finderOf(stations, LANDMARKS)];
  const word = fc.oneof(
    fc.constantFrom('ปตท', 'บางนา', 'bts', 'ตลาด', 'soi', 'thong', 'lo', '7', '11', 'เขต', 'chiang', 'mai', 'ลาดพร้าว'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const query = words.join(' ');
      for (let length = 1; length < query.length; length++) typedInto.search(query.slice(0, length), SIAM);
      expect(submit(query, SIAM, typedInto)).toEqual(submit(query, SIAM, pastedInto));
    }),
  );
});
