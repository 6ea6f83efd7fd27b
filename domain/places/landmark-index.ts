import FlatQueue from 'flatqueue';
import type { Point } from '../geo';
import { costLimit, isConvincing, isClearlyInName, isWholeName, Tier } from '../search/costs';
import { addPosition, createPositions, kmFrom, MAX_KM, REACH_KM, type Positions } from '../search/positions';
import type { Term } from '../search/query/terms';
import { createScorer, type Scorer } from '../search/scorer';
import { NO_SCORES, type Scores } from '../search/scores';
import { addInSlices, createCorpus, fieldPair, type Field } from '../search/text/corpus';
import { foldLetters } from '../search/text/fold';
import { isMinor, isRegion, LANDMARK_KINDS, type Landmark } from './landmark';

export interface LandmarkIndex {
  landmarks: readonly Landmark[];
  positions: Positions;
  scorer: Scorer;
  building: Iterator<void>;
  /** By the name of their district. */
  subdistricts: Map<string, Landmark[]>;
}

export interface LandmarkMatch {
  landmark: Landmark;
  cost: number;
}

/** Riders put the line before the name, after it or nowhere, so it is left out of the name that is searched. */
const RAIL_LINE = /^(?:BTS|MRT|ARL|SRT) /i;

/** More than the built-in landmarks. */
const MAX_SEARCHED_IN_FULL = 2000;

const KIND_OF_WORD = new Map(
  Object.entries({
    province: 'จังหวัด จ changwat province',
    district: 'อำเภอ อ เขต amphoe amphur khet district',
    subdistrict: 'ตำบล ต แขวง tambon khwaeng subdistrict',
    rail: 'bts mrt arl srt บีทีเอส เอ็มอาร์ที รถไฟฟ้า skytrain',
    road: 'ถนน ถ ซอย ซ thanon soi road rd',
  }).flatMap(([kind, words]) => foldLetters(words.split(' ')).map((word) => [word, kind])),
);

/** The kind of place that a query asks for by a word such as เขต or BTS. No landmark is of the kind "road". */
export function kindAsked(terms: readonly Term[]): string | undefined {
  const kinds = terms.filter((term) => term.optional).map(({ letters }) => KIND_OF_WORD.get(letters));
  return kinds.includes('rail') ? 'rail' : kinds.find(Boolean);
}

export function createLandmarkIndex(landmarks: readonly Landmark[]): LandmarkIndex {
  const corpus = createCorpus(landmarks.length, landmarks.length > MAX_SEARCHED_IN_FULL);
  const positions = createPositions();
  const subdistricts = new Map<string, Landmark[]>();

  function enter(landmark: Landmark, item: number): Field[] {
    const { kind, name, nameEn, otherNames = [], area } = landmark;
    addPosition(positions, landmark);
    if (kind === 'subdistrict' && area) {
      const [district = ''] = area.split(',');
      subdistricts.set(district, subdistricts.get(district)?.concat(landmark) ?? [landmark]);
    }
    const fields =
      kind === 'rail'
        ? fieldPair(item, name.replace(RAIL_LINE, ''), nameEn?.replace(RAIL_LINE, ''))
        : fieldPair(item, name, nameEn);
    for (const text of otherNames) fields.push({ item, text, isTranslated: true });
    return fields;
  }

  const building = addInSlices(corpus, 'names', landmarks, enter);
  return { landmarks, positions, scorer: createScorer(corpus), building, subdistricts };
}

const FAME = new Map<string, number>(LANDMARK_KINDS.map((kind, at) => [kind, at]));

/** The likeliest landmarks of several indexes, whose `scores` are in the same order. */
export function bestLandmarks(
  indexes: readonly LandmarkIndex[],
  { terms, scores }: { terms: readonly Term[]; scores: readonly Scores[] },
  rider: Point | null,
  count: number,
): LandmarkMatch[] {
  const best = Math.min(...scores.map((some) => some.best));
  const limit = Math.min(costLimit(best), Tier.guess);
  const asked = kindAsked(terms);
  const line = terms.map(({ letters }) => `${letters.toUpperCase()} `).find((word) => RAIL_LINE.test(word));
  const queue = new FlatQueue<LandmarkMatch>();

  indexes.forEach(({ landmarks, positions }, at) => {
    const { costs, found } = scores[at] ?? NO_SCORES;
    const kmTo = rider && kmFrom(positions, rider);
    for (const item of found) {
      const cost = costs[item] ?? 0;
      const landmark = landmarks[item];
      if (!landmark || cost >= limit) continue;
      const { kind } = landmark;
      const km = kmTo ? kmTo(item) : 0;
      const isWhole = isWholeName(cost);
      // Each shortfall outweighs all those after it.
      let rank = 0;
      if (!isClearlyInName(cost)) rank += isWhole ? 2048 : isConvincing(cost) ? 4096 : 8192;
      if (asked && kind !== asked) rank += 1024;
      if (!isWhole) rank += 512;
      if (line && !landmark.name.startsWith(line)) rank += 256;
      if (isWhole && cost > best) rank += cost < Tier.close ? 64 : 128;
      // A far district that is named in full yields only to the best-known spots, as สำโรง does to BTS สำโรง.
      if (km > REACH_KM && kind !== 'province') rank += kind === 'district' && isWhole ? 3 : 32;
      if (isWhole) rank += FAME.get(kind) ?? FAME.size;
      else if (!isRegion(landmark)) rank += isMinor(landmark) ? 2 : 1;
      queue.push({ landmark, cost }, rank * MAX_KM + km);
    }
  });
  return Array.from({ length: count }, () => queue.pop()).filter((match) => match !== undefined);
}
