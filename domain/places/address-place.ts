import type { Point } from '../geo';
import { isConvincing } from '../search/costs';
import { readPlainly } from '../search/interpret';
import { kmFrom } from '../search/positions';
import { typedTerms, withKnownForms } from '../search/query/terms';
import { districtNamedIn, isNumberedSoi, streetsNamedIn, subdistrictNamedIn } from './address';
import { areaOf, subdistrictsOf } from './area';
import type { Landmark } from './landmark';
import type { Search } from './search';

const ON_STREET_KM = 5;

/** The stations and landmarks whose text names a street. A road is long, so only its part in the area counts. */
function pointsOnStreet({ stations, landmarks: [, loaded] }: Search, place: Landmark, street: string): Point[] {
  const { scores } = readPlainly([stations.scorer, loaded.scorer], withKnownForms(typedTerms(`${street} `)));
  const area = areaOf(place, loaded);
  return scores.flatMap(({ found, costs }, at) => {
    const points: readonly Point[] = at === 0 ? stations.stations : loaded.landmarks;
    const kmTo = kmFrom(at === 0 ? stations.positions : loaded.positions, place);
    return found
      .filter((item) => isConvincing(costs[item] ?? 0) && kmTo(item) <= ON_STREET_KM)
      .flatMap((item) => points[item] ?? [])
      .filter((point) => isNumberedSoi(street) || area?.has(point));
  });
}

/**
 * The smallest known area of a pasted address. The app has no streets, but where stations or landmarks in that area
 * are on the address's soi or road, the place moves towards them.
 */
export function placeOfAddress(search: Search): Landmark | undefined {
  const { query, terms, landmarks } = search;
  const district = terms.length > 1 ? districtNamedIn(query) : undefined;
  if (!district) return undefined;
  const place = subdistrictNamedIn(query, district, subdistrictsOf(district, landmarks[1])) ?? district.landmark;

  for (const street of streetsNamedIn(query)) {
    const points = [place, ...pointsOnStreet(search, place, street)];
    const mean = (key: keyof Point): number => points.reduce((sum, point) => sum + point[key], 0) / points.length;
    if (points.length > 1) return { ...place, kind: 'place', lat: mean('lat'), lng: mean('lng') };
  }
  return place;
}
