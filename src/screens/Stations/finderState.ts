import type { PlaceChoice } from '../../../domain/places/finder';
import type { Landmark } from '../../../domain/places/landmark';
import type { Aim } from '../../components/map/aim';

/** What lies over the map or the list. */
export type Panel =
  | { kind: 'none' | 'search' }
  | { kind: 'station'; id: string; isExpanded: boolean }
  | { kind: 'sameSpot'; ids: string[]; isExpanded: boolean };

export interface FinderState {
  query: string;
  /** Stations are listed from here in place of the rider. */
  place: Landmark | null;
  panel: Panel;
  aim: Aim;
}

export type FinderEvent =
  | { type: 'searchOpened' | 'closed' | 'placeCleared' }
  | { type: 'restarted'; stationId?: string }
  | { type: 'riderFound'; askedIn: FinderState }
  | { type: 'typed'; query: string }
  | { type: 'placeChosen'; choice: PlaceChoice }
  | { type: 'pannedTo'; place: Landmark }
  | { type: 'stationChosen' | 'pinTapped'; id: string }
  | { type: 'sameSpotTapped'; ids: string[] }
  | { type: 'expanded'; isExpanded: boolean };

export type Send = (event: FinderEvent) => void;

export type Mode = 'map' | 'list' | 'search' | 'sheetOverMap' | 'sheetOverList';

const NO_PANEL: Panel = { kind: 'none' };
const sheetOf = (id: string): Panel => ({ kind: 'station', id, isExpanded: false });

export function initialFinder(stationId?: string): FinderState {
  if (stationId === undefined) return { query: '', place: null, panel: NO_PANEL, aim: { at: 'origin' } };
  return { query: '', place: null, panel: sheetOf(stationId), aim: { at: 'selected' } };
}

export function modeOf({ kind }: Panel, view: 'map' | 'list', hasMap: boolean): Mode {
  if (kind === 'search') return 'search';
  if (kind === 'none') return hasMap ? view : 'list';
  return hasMap ? 'sheetOverMap' : 'sheetOverList';
}

export function showsMap(mode: Mode): boolean {
  return mode === 'map' || mode === 'sheetOverMap';
}

export function selectedIdOf(panel: Panel): string | undefined {
  return panel.kind === 'station' ? panel.id : undefined;
}

function aimedAtResults(state: FinderState): FinderState {
  return { ...state, aim: { at: state.query.trim() && !state.place ? 'results' : 'origin' } };
}

export function finderReducer(state: FinderState, event: FinderEvent): FinderState {
  const { panel } = state;
  switch (event.type) {
    case 'searchOpened':
      return panel.kind === 'search' ? state : { ...state, panel: { kind: 'search' } };
    case 'typed':
      // The map is aimed now, so that it shows the results however the search is left.
      return aimedAtResults({ ...state, query: event.query });
    case 'placeChosen':
      return aimedAtResults({ ...state, query: event.choice.words, place: event.choice.place, panel: NO_PANEL });
    case 'pannedTo':
      return { ...state, place: event.place };
    case 'placeCleared':
      return aimedAtResults({ ...state, place: null });
    case 'riderFound':
      // A fix can take ten seconds, and must not undo what the rider chose meanwhile.
      return state === event.askedIn ? { ...state, place: null, aim: { at: 'origin' } } : state;
    case 'stationChosen':
      return { ...state, panel: sheetOf(event.id), aim: { at: 'selected' } };
    case 'pinTapped':
      return { ...state, panel: sheetOf(event.id) };
    case 'sameSpotTapped':
      return { ...state, panel: { kind: 'sameSpot', ids: event.ids, isExpanded: false } };
    case 'expanded':
      return 'isExpanded' in panel ? { ...state, panel: { ...panel, isExpanded: event.isExpanded } } : state;
    case 'closed':
      return panel.kind === 'none' ? state : { ...state, panel: NO_PANEL };
    case 'restarted':
      return initialFinder(event.stationId);
  }
}
