import { describe, expect, it } from 'vitest';
import { away, SIAM } from '../../support/places';
import { find, indexOf, namesIn } from './network';

const fromSiam = (query, ...places) => namesIn(indexOf(...places).search(query, SIAM));

describe('ranking', () => {
  it('puts the nearer of two spellings of one word first', () => {
    expect(fromSiam('ladprao', 'ลาดพร้าว', { name: 'Ladprao Garage', ...away(30) })).toEqual([
      'ลาดพร้าว',
      'Ladprao Garage',
    ]);
  });

  it('puts a far name above a near address', () => {
    const places = [
      { name: 'อู่ช่างเอก', address: 'เขตบางนา' },
      { name: 'ตลาดบางนา', ...away(30) },
    ];
    expect(fromSiam('บางนา', ...places)).toEqual(['ตลาดบางนา', 'อู่ช่างเอก']);
  });

  it('puts a far วิทยุ first, beside a near วิทยา', () => {
    expect(fromSiam('วิทยุ', 'อาคารวิทยา', { name: 'อาคารวิทยุ', ...away(30) })[0]).toBe('อาคารวิทยุ');
  });

  it('puts the tone marks that were typed above others', () => {
    expect(fromSiam('ข้าว', 'บ้านขาว', { name: 'บ้านข้าว', ...away(30) })).toEqual(['บ้านข้าว', 'บ้านขาว']);
  });

  it('puts words that stand together above the same words apart', () => {
    const places = ['Dao Garage Nuea', { name: 'Dao Nuea Garage', ...away(30) }];
    expect(fromSiam('dao nuea', ...places)).toEqual(['Dao Nuea Garage', 'Dao Garage Nuea']);
  });
});

describe('reach', () => {
  const sections = (query, ...places) =>
    indexOf(...places)
      .search(query, SIAM)
      .hits.map(({ station, isFar }) => (isFar ? `far ${station.name}` : station.name));

  it('puts a near address above a name beyond 50 km, and marks that as far', () => {
    const places = [
      { name: 'ตลาดบางนา', ...away(51) },
      { name: 'อู่ช่างเอก', address: 'เขตบางนา', ...away(49) },
    ];
    expect(sections('บางนา', ...places)).toEqual(['อู่ช่างเอก', 'far ตลาดบางนา']);
  });

  it('orders the query that docs/search.md traces as it says', () => {
    const places = [
      { name: 'ตลาดลาดพร้าว 710', ...away(1) },
      { name: 'ครัวลาดพร้าว 71', ...away(80) },
      { name: 'อู่ช่างเอก', address: 'ซ.ลาดพร้าว 71', ...away(1) },
      { name: 'Soi Ladprao 71 Garage', ...away(9) },
      { name: 'ปั๊มใบไม้ลาดพร้าว 71', ...away(2) },
    ];
    expect(sections('soi ladprao 71', ...places)).toEqual([
      'ปั๊มใบไม้ลาดพร้าว 71',
      'Soi Ladprao 71 Garage',
      'อู่ช่างเอก',
      'far ครัวลาดพร้าว 71',
    ]);
  });

  it('drops a far station that only a slip would match', () => {
    expect(sections('canlside', 'Canalside Cafe', { name: 'Canalside Garage', ...away(60) })).toEqual([
      'Canalside Cafe',
    ]);
  });

  it.each(['Dao Garage', 'Dao Garge'])('lets a station that %s names in full win from anywhere', (query) => {
    expect(sections(query, 'Dao Garage 2', { name: 'Dao Garage', ...away(600) })).toEqual([
      'Dao Garage',
      'Dao Garage 2',
    ]);
  });

  it('does not take the bare name of a chain for a name in full, whether or not the chain is listed', () => {
    expect(sections('เซ็นทรัล', { name: 'เซ็นทรัล', ...away(219) }, 'CentralWorld')[0]).toBe('CentralWorld');
    const branches = Array.from({ length: 8 }, (_, km) => ({ name: `Voltbox ${km}`, ...away(km) }));
    expect(sections('voltbox', { name: 'Voltbox', ...away(219) }, ...branches)[0]).toBe('Voltbox 0');
  });
});

describe.each([
  ['7-Eleven Silom', 'เซเว่น อีเลฟเว่น สาทร', '7-11 บางนา', 'Seven Eleven Asok', '7eleven Nana'],
  ['BigCExtra', 'บิ๊กซี เพลซ', 'Big C Ratchada', 'บิ้กซีสะพานควาย'],
])('the spellings of %s', (...names) => {
  const branches = names.map((name, km) => ({ name, ...away(km + 1) }));
  const lookAlikes = [{ name: 'ลาดพร้าว 71/1', address: '7/11 ถนนลาดพร้าว' }, 'Big Market'];
  const queries = names[0] === 'BigCExtra' ? ['big c', 'bigc', 'บิ๊กซี'] : ['เซเว่น', '7-11', '7 eleven', 'seven eleven'];

  it.each(queries)('all come nearest first for %s', (query) => {
    expect(fromSiam(query, ...lookAlikes, ...branches)).toEqual(names);
  });
});

describe('among equal matches', () => {
  const markets = indexOf(
    { name: 'ตลาด ก', ...away(9) },
    { name: 'ตลาด ข', ...away(0.02) },
    { name: 'ตลาด ค', ...away(0.01) },
  );

  it('the nearest comes first, also after the rider has moved', () => {
    expect(namesIn(markets.search('ตลาด', SIAM))).toEqual(['ตลาด ค', 'ตลาด ข', 'ตลาด ก']);
    expect(namesIn(markets.search('ตลาด', away(1)))).toEqual(['ตลาด ข', 'ตลาด ค', 'ตลาด ก']);
  });

  it('names decide when there is no location', () => {
    expect(find('ตลาด', indexOf('ตลาด ค', 'ตลาด ก', 'ตลาด ข'))).toEqual(['ตลาด ก', 'ตลาด ข', 'ตลาด ค']);
  });
});

describe('close matches', () => {
  it('do not include the road-sign spelling of a station that has no English', () => {
    expect(indexOf('ห้วยขวาง').search('Huai Khwang').hits).toMatchObject([{ isClose: false }]);
  });

  it('include an everyday spelling', () => {
    expect(indexOf('ห้วยขวาง').search('huaykwang').hits).toMatchObject([{ isClose: true }]);
  });

  it('fill the list while a new word has a letter that no station has', () => {
    expect(indexOf('ห้วยขวาง').search('ห้วยขวาง ฮ').hits).toMatchObject([{ isClose: true }]);
  });
});
