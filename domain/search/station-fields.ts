import type { Station } from '../stations/station';
import { buildCorpus, type Corpus } from './text/corpus';

/** The stations' names and addresses as a corpus, and the way back from a field to its station. */
export interface StationFields {
  corpus: Corpus;
  stationCount: number;
  stationOf: number[];
  hasEnglish(field: number): boolean;
}

export function indexFields(stations: readonly Station[]): StationFields {
  const stationOf: number[] = [];
  const translated: boolean[] = [];
  const collect = (thaiKey: 'name' | 'address', englishKey: 'nameEn' | 'addressEn'): string[] => {
    const texts: string[] = [];
    stations.forEach(({ [thaiKey]: thai, [englishKey]: english }, station) => {
      texts.push(thai);
      stationOf.push(station);
      translated.push(Boolean(english));
      if (!english) return;
      texts.push(english);
      stationOf.push(station);
      translated.push(true);
    });
    return texts;
  };
  return {
    corpus: buildCorpus(collect('name', 'nameEn'), collect('address', 'addressEn')),
    stationCount: stations.length,
    stationOf,
    hasEnglish: (field) => translated[field] === true,
  };
}
