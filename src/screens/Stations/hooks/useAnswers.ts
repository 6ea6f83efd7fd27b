import { useMemo, useState } from 'react';
import type { StationList } from '../../../../domain/search/station-list';
import { whyUnusable } from '../../../../domain/stations/availability';
import { stockOf, type Station } from '../../../../domain/stations/station';
import { useStationNetwork } from '../../../hooks/useStations';
import type { Surroundings } from '../../../types/surroundings';
import { useSteady, type Finger } from './useSteady';

const CARD_COUNT = 5;
const NONE: Station[] = [];

export interface Answers {
  /** The first usable stations of the list, or its first stations if none is usable. */
  stations: readonly Station[];
  page: number;
  turns: number;
  turnTo(page: number): void;
  finger: Finger;
}

/** A new `request`, which is the rider's own doing, turns back to the first card. */
export function useAnswers(list: StationList | null, { position, now }: Surroundings, request: unknown): Answers {
  const { stock } = useStationNetwork();
  const latest = useMemo(() => {
    if (!list) return NONE;
    const usable = list.first(CARD_COUNT, (station) => !whyUnusable(station, stockOf(stock, station), position, now));
    return (usable.length > 0 ? usable : list.first(CARD_COUNT)).map(({ station }) => station);
  }, [list, stock, position, now]);
  const { value: stations, finger } = useSteady(latest, request);

  // The card that the rider turned to stays in view while live stock changes those before it.
  const [turned, setTurned] = useState<{ request: unknown; id?: string; turns: number }>({ request, turns: 0 });
  const turnedTo = turned.request === request ? stations.findIndex(({ id }) => id === turned.id) : 0;
  const turnTo = (page: number): void =>
    setTurned({ request, id: page > 0 ? stations[page]?.id : undefined, turns: turned.turns + 1 });
  return { stations, page: Math.max(0, turnedTo), turns: turned.turns, turnTo, finger };
}
