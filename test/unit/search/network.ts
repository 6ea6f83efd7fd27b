import { createFinder } from '../../../domain/places/finder';
import { highlighter } from '../../../domain/search/highlight';
import { interpret } from '../../../domain/search/interpret';
import { rankByReach } from '../../../domain/search/ranking';
import { createStationIndex } from '../../../domain/search/station-index';
import { station } from '../../support/places';

/** A station is given by its name alone, or by its fields. */
const toStation = (place) => (typeof place === 'string' ? station(place) : station(place.name, place));

/** Searches the stations' own text, with no landmarks. */
export function textIndex(stations) {
  const index = createStationIndex(stations);
  while (!index.building.next().done);
  return {
    search(query, rider = null) {
      index.scorer.beginSearch();
      const found = interpret([index.scorer], query);
      const hits = rankByReach(index, found, rider).first(Infinity);
      return { hits, reading: found.reading ?? null, highlight: highlighter(found) };
    },
  };
}

export const indexOf = (...places) => textIndex(places.map(toStation));

export function finderOf(places, landmarks = []) {
  const finder = createFinder();
  finder.setStations(places.map(toStation));
  finder.setLandmarks(landmarks);
  while (finder.step());
  return finder;
}

export const namesIn = (result) => result.hits.map((hit) => hit.station.name);

export const LAT_PHRAO = 'ปั๊มใบไม้ลาดพร้าว 71';
export const CHATUCHAK = 'ตลาดนัดจตุจักร';
export const THONG_LO = 'กาแฟริมทางทองหล่อ';
export const HUAI_KHWANG = 'อู่ช่างเอก';
export const NIMMAN = 'มินิมาร์ทดาวเหนือ';
export const PAK_NAM = 'แยกปากน้ำ';
export const SATHON = 'ลานจอดริมคลอง';

/** All but the last have no English. */
export const NETWORK = indexOf(
  { name: LAT_PHRAO, address: '12 ถนนนาคนิวาส เขตวังทองหลาง กรุงเทพมหานคร 10230' },
  { name: CHATUCHAK, address: '587 ถ.กำแพงเพชร แขวงจอมพล กทม. 10900' },
  { name: THONG_LO, address: '88 ซอยสุขุมวิท 55 เขตวัฒนา กรุงเทพฯ 10110' },
  { name: HUAI_KHWANG, address: '240 ถนนพระราม 9 เขตห้วยขวาง กรุงเทพมหานคร 10310' },
  { name: NIMMAN, address: '6 ถ.นิมมานเหมินท์ อ.เมืองเชียงใหม่ จ.เชียงใหม่ 50200' },
  { name: PAK_NAM, address: '31 ถนนประโคนชัย จังหวัดสมุทรปราการ 10270' },
  {
    name: SATHON,
    nameEn: 'Canalside Car Park',
    address: '1 ถนนสาทรใต้ เขตบางรัก กรุงเทพมหานคร 10120',
    addressEn: '1 South Sathon Road, Bang Rak, Bangkok 10120',
  },
);

export const find = (query, index = NETWORK) => namesIn(index.search(query));
