import { describe, expect, it } from 'vitest';
import { CHATUCHAK, find, HUAI_KHWANG, indexOf, LAT_PHRAO, NIMMAN, PAK_NAM, SATHON, THONG_LO } from './network';

describe('a station is found from', () => {
  it.each([
    ['the middle of a Thai name', 'ใบไม้', LAT_PHRAO],
    ['the middle of a Thai address', 'นิวาส', LAT_PHRAO],
    ['the middle of an English name', 'alside', SATHON],
    ['English in any case', 'CANALSIDE car', SATHON],
    ['an unfinished Thai word', 'จตุจ', CHATUCHAK],
    ['an unfinished English word', 'Canalside Ca', SATHON],
    ['words in another order', 'ทองหล่อ กาแฟ', THONG_LO],
    ['English words in another order', 'park canalside', SATHON],
    ['its district and then its name', 'วัฒนา กาแฟริมทาง', THONG_LO],
    ['a Thai name with spaces added', 'ตลาด นัด จตุ จักร', CHATUCHAK],
    ['an English name with a space added', 'canal side', SATHON],
    ['an English name with its spaces dropped', 'CanalsideCarPark', SATHON],
    ['a soi number with no space before it', 'ลาดพร้าว71', LAT_PHRAO],
    ['its district and name run together', 'ห้วยขวางอู่ช่างเอก', HUAI_KHWANG],
    ['its district', 'ห้วยขวาง', HUAI_KHWANG],
    ['its province', 'สมุทรปราการ', PAK_NAM],
    ['its postcode', '50200', NIMMAN],
    ['the start of its postcode', '502', NIMMAN],
    ['a name without tone marks', 'ลาดพราว', LAT_PHRAO],
    ['a name with the wrong tone mark', 'ปั้มใบไม้', LAT_PHRAO],
    ['เ typed twice for แ', 'เเยกปาก', PAK_NAM],
    ['a ring and า typed for ำ', 'ปากน\u0e49\u0e4d\u0e32', PAK_NAM],
    ['a tone mark typed between the ring and า', 'ปากน\u0e4d\u0e49\u0e32', PAK_NAM],
    ['Thai digits', 'ลาดพร้าว ๗๑', LAT_PHRAO],
    ['a paste with invisible characters', '\ufeffจตุ\u200bจัก\u00adร', CHATUCHAK],
    ['a place after the word for station', 'สถานีลาดพร้าว', LAT_PHRAO],
    ['a place after the word for around', 'แถวห้วยขวาง', HUAI_KHWANG],
    ['a place with the country after it', 'Chiang Mai, Thailand', NIMMAN],
  ])('%s', (_, query, name) => {
    expect(find(query)).toEqual([name]);
  });

  it.each([
    ['เ twice for แ', 'เเยกบางนา', 'แยกบางนา'],
    ['a ring and า for ำ', 'ส\u0e4d\u0e32โรง', 'สำโรง'],
    ['Thai digits', 'อ่อนนุช ๔๖', 'อ่อนนุช 46'],
    ['an invisible character', 'บาง\u200bกะปิ', 'บางกะปิ'],
    ['an accent', 'Café Dao', 'cafe'],
  ])('the proper spelling, when its name has %s', (_, name, query) => {
    expect(indexOf(name).search(query).hits).toMatchObject([{ station: { name }, isClose: false }]);
  });
});

describe('short forms', () => {
  it.each([
    ['ซ.อารีย์', 'ซอยอารีย์'],
    ['ถ.วิทยุ', 'ถนนวิทยุ'],
    ['รพ.ศิริราช', 'โรงพยาบาลศิริราช'],
    ['ร.พ.ศิริราช', 'โรงพยาบาลศิริราช'],
    ['รร.สวนกุหลาบ', 'โรงเรียนสวนกุหลาบ'],
    ['ม.มหิดล', 'มหาวิทยาลัยมหิดล'],
    ['กทม', 'กรุงเทพมหานคร'],
    ['Silom Rd', 'Silom Road'],
    ['Rama 9', 'พระราม 9'],
    ['Rama IV', 'พระรามสี่'],
  ])('%s and %s find each other as exact matches', (short, long) => {
    expect(indexOf(long).search(short).hits).toMatchObject([{ isClose: false }]);
    expect(indexOf(short).search(long).hits).toMatchObject([{ isClose: false }]);
  });

  it('keeps a hospital apart from a school of the same name', () => {
    expect(find('รพ.ราชวิถี', indexOf('โรงเรียนราชวิถี', 'โรงพยาบาลราชวิถี'))).toEqual(['โรงพยาบาลราชวิถี']);
  });

  it('puts the soi that was asked for above the road of the same name', () => {
    expect(find('ซ.เอกมัย', indexOf('ถนนเอกมัย', 'ซอยเอกมัย'))).toEqual(['ซอยเอกมัย', 'ถนนเอกมัย']);
  });
});

describe('numbers', () => {
  const sois = indexOf('ลาดพร้าว 17', 'ลาดพร้าว 171', 'ลาดพร้าว 710', 'ลาดพร้าว 72', 'ลาดพร้าว 71', 'ลาดพร้าว ซอย 71');

  it.each(['ลาดพร้าว 71', 'ลาดพ้ราว 71', 'ladprao 71'])('%s brings no other soi', (query) => {
    expect(find(query, sois)).toEqual(['ลาดพร้าว 71', 'ลาดพร้าว ซอย 71']);
  });

  it('finds nothing for a soi or a postcode that is one digit off', () => {
    expect(find('ลาดพร้าว 73', sois)).toEqual([]);
    expect(find('50201')).toEqual([]);
  });

  it('offers longer numbers only while the number is being typed', () => {
    const index = indexOf('ลาดพร้าว 101');
    expect(index.search('ลาดพร้าว 10').hits).toMatchObject([{ isClose: true }]);
    expect(find('ลาดพร้าว 10 ', index)).toEqual([]);
  });

  it('does not take a house number for the soi when the soi is there', () => {
    const index = indexOf({ name: 'ลาดพร้าว 17', address: '71 เขตจตุจักร' }, 'ลาดพร้าว 71');
    expect(find('ลาดพร้าว 71', index)).toEqual(['ลาดพร้าว 71']);
  });
});

describe('odd input', () => {
  it.each(['quantum pickle', 'helsinki', 'ยีราฟคอยาว', 'qqq 71', 'กกกกกก'])('the nonsense %s finds nothing', (query) => {
    expect(find(query)).toEqual([]);
  });

  it.each(['', '   ', '.*', '([\\', '🛵🔋', '\u0e48', '\ud83d', '__proto__'])('%j finds nothing', (query) => {
    expect(find(query)).toEqual([]);
  });

  it('ignores punctuation and emoji around a name', () => {
    expect(find('🛵 "จตุจักร"?!')).toEqual([CHATUCHAK]);
  });

  it.each(['x', 'aeiou', 'ซอยฮ', '9', 'ka '])('finds nothing in 10,000 characters of %j', (piece) => {
    expect(find(''.padEnd(10_000, piece))).toEqual([]);
  });

  it('searches for the start of a 10,000-character paste', () => {
    expect(find(''.padEnd(10_000, 'จตุจักร '))).toEqual([CHATUCHAK]);
  });

  it('finds nothing among no stations', () => {
    expect(find('ลาดพร้าว', indexOf())).toEqual([]);
  });
});
