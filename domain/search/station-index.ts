import type { Station } from '../stations/station';
import { addPosition, createPositions, type Positions } from './positions';
import { createScorer, type Scorer } from './scorer';
import { addInSlices, createCorpus, fieldPair } from './text/corpus';

export interface StationIndex {
  stations: readonly Station[];
  /** Of the stations that are indexed so far. */
  positions: Positions;
  scorer: Scorer;
  /** Each step indexes one more slice. A search finds what has been indexed so far. */
  building: Iterator<void>;
  /** By station, its place in the order of names. It is worked out only for a rider with no position. */
  nameOrder(): Int32Array;
}

function orderOfNames(stations: readonly Station[]): Int32Array {
  const order = new Int32Array(stations.length);
  stations
    .map(({ name, id }, at) => ({ key: `${name}\n${id}`, at }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .forEach(({ at }, place) => (order[at] = place));
  return order;
}

export function createStationIndex(stations: readonly Station[]): StationIndex {
  const corpus = createCorpus(stations.length);
  const positions = createPositions();
  let order: Int32Array | undefined;

  function* build(): Generator<void> {
    yield* addInSlices(corpus, 'names', stations, (station, at) => {
      addPosition(positions, station);
      return fieldPair(at, station.name, station.nameEn);
    });
    yield* addInSlices(corpus, 'addresses', stations, ({ address, addressEn }, at) =>
      fieldPair(at, address, addressEn),
    );
  }

  const nameOrder = (): Int32Array => (order ??= orderOfNames(stations));
  return { stations, positions, scorer: createScorer(corpus), building: build(), nameOrder };
}
