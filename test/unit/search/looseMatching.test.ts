import { describe, expect, it } from 'vitest';
import {
  CHATUCHAK,
  find,
  HUAI_KHWANG,
  indexOf,
  LAT_PHRAO,
  namesIn,
  NETWORK,
  NIMMAN,
  PAK_NAM,
  SATHON,
  THONG_LO,
} from './network';

describe('a slip of the finger', () => {
  it.each([
    ['a Thai letter missing', 'ตลาดนัดจตุจัร', CHATUCHAK],
    ['a Thai letter too many', 'ตลาดดนัดจตุจักร', CHATUCHAK],
    ['a wrong Thai letter', 'สมุทรปนาการ', PAK_NAM],
    ['two Thai letters swapped', 'ห้วยวขาง', HUAI_KHWANG],
    ['a Latin letter missing', 'canlside', SATHON],
    ['a Latin letter too many', 'canalsiide', SATHON],
    ['a wrong first letter', 'xanalside', SATHON],
    ['two Latin letters swapped', 'canalside cra park', SATHON],
  ])('with %s gives a close match', (_, query, name) => {
    expect(NETWORK.search(query).hits).toMatchObject([{ station: { name }, isClose: true }]);
  });

  it.each([
    ['Thra Dao Market', 'Thara Dao Market'],
    ['S Pho School', 'Si Pho School'],
  ])('in a short word is mended by the words around it: %s', (query, name) => {
    expect(find(query, indexOf(name))).toEqual([name]);
  });

  it.each([
    ['chaing mai', NIMMAN],
    ['sukhmuvit 55', THONG_LO],
    ['chatuchka', CHATUCHAK],
  ])('in the Latin word %s still reaches Thai text', (query, name) => {
    expect(find(query)).toEqual([name]);
  });

  it("is mended from another station's English, and reaches Thai text too", () => {
    expect(find('sukhumvot', indexOf('Sukhumvit Garage', 'อู่สุขุมวิท'))).toEqual(['Sukhumvit Garage', 'อู่สุขุมวิท']);
  });

  it('is not assumed in a lone word of three letters', () => {
    expect(find('mbk', indexOf('Hua Mak'))).toEqual([]);
  });
});

describe('spelling by ear', () => {
  it.each([
    ['ladprao', LAT_PHRAO],
    ['Lat Phrao', LAT_PHRAO],
    ['jatujak', CHATUCHAK],
    ['Chatuchak market', CHATUCHAK],
    ['thonglor', THONG_LO],
    ['sukhumvit soi 55', THONG_LO],
    ['Chiang Mai', NIMMAN],
    ['chiangmai', NIMMAN],
    ['nimman', NIMMAN],
    ['Huai Khwang', HUAI_KHWANG],
    ['huaykwang', HUAI_KHWANG],
    ['samutprakarn', PAK_NAM],
  ])('%s finds a station that has only Thai', (query, name) => {
    expect(find(query)).toEqual([name]);
  });

  it.each([
    ['unwritten vowels', 'nakhon pathom', 'นครปฐม'],
    ['silent letters', 'Surat Thani', 'สุราษฎร์ธานี'],
    ['a letter that is spoken twice', 'phatthanakan', 'พัฒนาการ'],
    ['two letters that are spelled as one', 'suthisarn', 'สุทธิสาร'],
    ['a vowel written a syllable early', 'charoen krung', 'เจริญกรุง'],
  ])('reads Thai with %s', (_, query, name) => {
    expect(find(query, indexOf('บางนา', name))).toEqual([name]);
  });

  it.each(['ladprao 71', 'Chiang Mai', 'jatujak station'])(
    'keeps the station in the list while %s is typed',
    (query) => {
      const [name] = find(query);
      for (let length = 3; length <= query.length; length++) expect(find(query.slice(0, length))).toContain(name);
    },
  );

  it('shows another Thai spelling of the same sound after the one typed', () => {
    expect(indexOf('ถนนสาทร', 'ตึกสาธร').search('สาธร').hits).toMatchObject([
      { station: { name: 'ตึกสาธร' }, isClose: false },
      { station: { name: 'ถนนสาทร' }, isClose: true },
    ]);
  });
});

describe('a Thai query reaches Latin text', () => {
  const names = {
    ลาดพร้าว: 'Lat Phrao Garage',
    ถนนสุขุมวิท: '12 Sukhumvit Road',
    เพชรเกษม: 'Phetkasem 48',
    เจริญกรุง: 'Charoenkrung Plaza',
    หนองแขม: 'Nong Khaem Market',
    ราษฎร์บูรณะ: 'Ratburana Pier',
    โรงพยาบาลศิริราช: 'Siriraj Hospital',
    ไอคอนสยาม: 'ICONSIAM',
    'วานิลลา มูน': 'Vanilla Moon',
  };
  const english = indexOf(...Object.values(names));

  it.each(Object.entries(names))('%s finds %s', (query, name) => expect(find(query, english)).toEqual([name]));

  it.each(['ยีราฟคอยาว', 'ฮฮฮฮฮ', 'ลาดกระบัง'])('%s finds nothing', (query) => expect(find(query, english)).toEqual([]));
});

describe('the wrong keyboard layout', () => {
  it.each([
    [']kfrihk;', 'ลาดพร้าว', LAT_PHRAO],
    [']kfrihk; 71', 'ลาดพร้าว 71', LAT_PHRAO],
    ['sh;p-;k’', 'ห้วยขวาง', HUAI_KHWANG],
    ['แฟืฟสหรกำ', 'canalside', SATHON],
    ['สฟกยพฟน', 'ladprao', LAT_PHRAO],
  ])('reads %s as %s and says so', (query, reading, name) => {
    const result = NETWORK.search(query);
    expect(namesIn(result)).toEqual([name]);
    expect(result.reading).toBe(reading);
  });

  it.each(['ลาดพร้าว', 'ladprao', 'quantum pickle'])('claims no other reading for %s', (query) => {
    expect(NETWORK.search(query).reading).toBeNull();
  });

  it('takes a slip for a slip when its keys give only a scrap of Thai', () => {
    const result = indexOf('Dusit Zoo', 'Dusit ราชดำเนิน').search('Dusit Zgo');
    expect(namesIn(result)).toEqual(['Dusit Zoo']);
    expect(result.reading).toBeNull();
  });
});
