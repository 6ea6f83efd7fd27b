import { expect, it } from 'vitest';
import { areaLine } from '../../../domain/places/area-line';
import { SIAM } from '../../support/places';

const CHIANG_MAI = { lat: 18.9, lng: 98.95 };
const lines = (place) => ['th', 'en'].map((language) => areaLine(place, language));

it.each([
  ['12 ถ.สีลม แขวงสีลม เขตบางรัก รหัสไปรษณีย์ 10500', SIAM, 'บางรัก กรุงเทพฯ', 'Bang Rak, Bangkok'],
  ['12 Silom Rd, Bang Rak, Bangkok 10500, Thailand', SIAM, 'บางรัก กรุงเทพฯ', 'Bang Rak, Bangkok'],
  ['ถนนลาดพร้าวแขวงบางกะปิเขตห้วยขวางกทม.', SIAM, 'ห้วยขวาง กรุงเทพฯ', 'Huai Khwang, Bangkok'],
  ['Chatuchak, Lat Phrao Road, Bangkok', SIAM, 'จตุจักร กรุงเทพฯ', 'Chatuchak, Bangkok'],
  ['9 ม.2 ต.ริมใต้ อ.แม่ริม', CHIANG_MAI, 'แม่ริม เชียงใหม่', 'Mae Rim, Chiang Mai'],
  ['ต.สุเทพ อ.เมือง จ.เชียงใหม่', CHIANG_MAI, 'เมืองเชียงใหม่ เชียงใหม่', 'Mueang Chiang Mai, Chiang Mai'],
])('names the district of %s in both languages', (address, position, ...texts) => {
  expect(lines({ address, ...position })).toEqual(texts.map((text) => ({ text, isNear: false })));
});

it.each([
  [{ ...SIAM, address: '' }, 'BTS สยาม', 'BTS Siam'],
  [{ ...SIAM, address: 'สำนักงานใหญ่ อ.แม่ริม จ.เชียงใหม่' }, 'BTS สยาม', 'BTS Siam'],
  [CHIANG_MAI, 'แม่ริม เชียงใหม่', 'Mae Rim, Chiang Mai'],
])('says what %j is near when no address places it', (place, ...texts) => {
  expect(lines(place)).toEqual(texts.map((text) => ({ text, isNear: true })));
});

it('says nothing of a point far from Thailand', () => expect(lines({ lat: 48.85, lng: 2.35 })).toEqual([null, null]));
