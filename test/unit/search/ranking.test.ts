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

  it('the order of the list holds when there is no location', () => {
    expect(find('ตลาด', markets)).toEqual(['ตลาด ก', 'ตลาด ข', 'ตลาด ค']);
  });
});

describe('close matches', () => {
  it('do not include the road-sign spelling of a station that has no English', () => {
    expect(indexOf('ห้วยขวาง').search('Huai Khwang').hits).toMatchObject([{ close: false }]);
  });

  it('include an everyday spelling', () => {
    expect(indexOf('ห้วยขวาง').search('huaykwang').hits).toMatchObject([{ close: true }]);
  });

  it('fill the list while a new word has a letter that no station has', () => {
    expect(indexOf('ห้วยขวาง').search('ห้วยขวาง ฮ').hits).toMatchObject([{ close: true }]);
  });
});
