import type { Station } from '../../../domain/stations/station';
import type { Aim } from '../../components/map/camera';

export interface FinderState {
  query: string;
  /** The search is open, and the results cover the map. */
  typing: boolean;
  selectedId: string | undefined;
  /** Stations at one spot, to choose from. */
  sameSpot: readonly Station[] | null;
  expanded: boolean;
  aim: Aim;
}

export type FinderEvent =
  | { type: 'focused' | 'closed' | 'located' }
  | { type: 'typed'; query: string }
  | { type: 'submitted' | 'sameSpot'; stations: readonly Station[] }
  | { type: 'chose' | 'pinned'; station: Station }
  | { type: 'linked'; id: string | undefined }
  | { type: 'expanded'; expanded: boolean };

const NOTHING_OPEN = { typing: false, selectedId: undefined, sameSpot: null, expanded: false };

export function initialFinder(selectedId: string | undefined): FinderState {
  return { ...NOTHING_OPEN, query: '', selectedId, aim: { at: 'opening' } };
}

export function canGoBack({ typing, selectedId, sameSpot }: FinderState): boolean {
  return typing || selectedId !== undefined || sameSpot !== null;
}

export function finderReducer(state: FinderState, event: FinderEvent): FinderState {
  const closed = { ...state, ...NOTHING_OPEN };
  switch (event.type) {
    case 'focused':
      return { ...closed, typing: true };
    case 'typed':
      return { ...state, query: event.query };
    case 'submitted': {
      if (state.query.trim() === '') return closed;
      const selectedId = event.stations.length === 1 ? event.stations[0]?.id : undefined;
      return { ...closed, selectedId, aim: { at: 'results', bestFirst: event.stations } };
    }
    case 'chose':
      return { ...closed, selectedId: event.station.id, aim: { at: 'results', bestFirst: [event.station] } };
    case 'pinned':
      return { ...closed, selectedId: event.station.id };
    case 'linked':
      return initialFinder(event.id);
    case 'sameSpot':
      return { ...closed, sameSpot: event.stations, aim: { at: 'results', bestFirst: event.stations } };
    case 'expanded':
      return { ...state, expanded: event.expanded };
    case 'located':
      return { ...closed, aim: { at: 'rider' } };
    case 'closed':
      return closed;
  }
}
