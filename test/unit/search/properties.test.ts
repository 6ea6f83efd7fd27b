import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateStations } from '../../../bench/stations';
import { distanceKm } from '../../../domain/geo';
import { away, SIAM } from '../../support/places';
import { find, indexOf, textIndex } from './network';

const stations = generateStations(120);
const index = textIndex(stations);
const found = (query) => index.search(query).hits.map((hit) => hit.station);

const anyStation = fc.constantFrom(...stations);
const thaiKey = fc.integer({ min: 0x0e01, max: 0x0e5b }).map((code) => String.fromCharCode(code));
const anyText = fc.string({
  unit: fc.oneof(
    thaiKey,
    fc.string({ maxLength: 3 }),
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(' ', '\n', '\u200b', 'เเ', 'ซ.', 'ถนน', 'soi ', 'rama ', 'ทอง', 'thong', '71'),
  ),
});
const pieceOf = (texts) =>
  fc.tuple(texts, fc.nat(), fc.integer({ min: 1, max: 12 })).map(([text, at, length]) => {
    const start = at % (text.length || 1);
    return { text, piece: text.slice(start, start + length) };
  });
const holds = (...parts) => fc.assert(fc.property(...parts));

describe('any station', () => {
  it('comes first for its own name', () => {
    holds(anyStation, ({ name }) => {
      expect(found(name)[0].name).toBe(name);
    });
  });

  it('is found from its whole address', () => {
    holds(anyStation, (station) => {
      expect(found(station.address)).toContain(station);
    });
  });

  it('is found from its words in any order', () => {
    const shuffled = anyStation.chain((station) => {
      const words = (station.nameEn ?? station.name).split(' ');
      return fc.tuple(fc.constant(station), fc.shuffledSubarray(words, { minLength: words.length }));
    });
    holds(shuffled, ([station, words]) => {
      expect(found(words.join(' '))).toContain(station);
    });
  });

  it('is found without its tone marks and spaces', () => {
    holds(anyStation, (station) => {
      expect(found(station.name.replace(/[\u0e47-\u0e4c ]/g, ''))).toContain(station);
    });
  });

  it('is found at every keystroke of its name', () => {
    holds(anyStation, fc.nat(), ({ name }, at) => {
      expect(find(name.slice(0, 1 + (at % name.length)), indexOf(name))).toEqual([name]);
    });
  });

  it('is found with any one letter of its name left out', () => {
    holds(anyStation, fc.nat(), (station, place) => {
      const name = station.nameEn ?? station.name;
      const at = place % name.length;
      fc.pre(!/\d/.test(name[at]));
      expect(find(name.slice(0, at) + name.slice(at + 1), indexOf(name))).toEqual([name]);
    });
  });
});

describe('any search', () => {
  it('lists a station at most once, whatever is typed', () => {
    holds(anyText, (query) => {
      const hits = found(query);
      expect(new Set(hits).size).toBe(hits.length);
    });
  });

  it('gives the same hits whether it was typed or pasted', () => {
    const few = stations.slice(0, 30);
    const typedInto = textIndex(few);
    holds(pieceOf(fc.constantFrom(...few).map((station) => station.addressEn ?? station.address)), ({ piece }) => {
      for (let length = 1; length < piece.length; length++) typedInto.search(piece.slice(0, length), SIAM);
      expect(typedInto.search(piece, SIAM).hits).toEqual(textIndex(few).search(piece, SIAM).hits);
    });
  });

  it('keeps two sois of one road apart', () => {
    holds(fc.uniqueArray(fc.integer({ min: 1, max: 130 }), { minLength: 2, maxLength: 40 }), (numbers) => {
      const names = numbers.map((number) => `สุขุมวิท ${number}`);
      expect(find(names[0], indexOf(...names))).toEqual([names[0]]);
    });
  });

  it('orders equal matches by distance', () => {
    const km = fc.integer({ min: -500, max: 500 });
    holds(fc.array(fc.tuple(km, km), { minLength: 2 }), (offsets) => {
      const places = offsets.map(([north, east]) => ({ name: 'ตลาด', ...away(north, east) }));
      const metres = (place) => Math.round(distanceKm(SIAM, place) * 1000);
      const { hits } = indexOf(...places).search('ตลาด', SIAM);
      expect(hits.map((hit) => metres(hit.station))).toEqual(places.map(metres).sort((a, b) => a - b));
    });
  });
});

describe('any highlight', () => {
  it('is a sorted list of separate ranges inside the text', () => {
    holds(pieceOf(anyText), ({ text, piece }) => {
      const cuts = indexOf(text).search(piece).highlight(text).flat();
      expect(cuts).toEqual([...new Set(cuts)].filter((cut) => cut >= 0 && cut <= text.length).sort((a, b) => a - b));
    });
  });

  it('never parts a Thai letter from its marks', () => {
    holds(pieceOf(anyStation.map(({ name }) => name)), ({ text, piece }) => {
      const cuts = index.search(piece).highlight(text).flat();
      fc.pre(cuts.length > 0);
      for (const cut of cuts) expect(text.slice(cut)).not.toMatch(/^(\p{M}|ำ)/u);
    });
  });
});
