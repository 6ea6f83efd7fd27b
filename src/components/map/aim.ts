import { distanceKm, type Point } from '../../../domain/geo';
import type { Station } from '../../../domain/stations/station';
import { fitCamera, isInView, type Camera, type Frame } from './camera';

// Close enough that the nearest stations in a dense centre stand apart.
const BLOCK_ZOOM = 17;
const ZOOM_SLACK = 1;
const ANSWERS_SHOWN = 3;
const NEIGHBOURHOOD_KM = 2;
const SAME_TOWN_KM = 10;
const SAME_COUNTRY_KM = 500;

const THAILAND = [
  { lat: 5.6, lng: 97.3 },
  { lat: 20.5, lng: 105.7 },
];

/** What the rider last asked to see. A new object is a new request. */
export interface Aim {
  at: 'origin' | 'results' | 'selected';
}

export interface Scene {
  aim: Aim;
  frame: Frame;
  /** The chosen place, or else the rider. */
  origin: Point | null;
  /** The stations on the cards, best first. */
  answers: readonly Station[];
  /** Which of the cards is in view. */
  page: number;
  /** Rises when the rider turns a card, and not when live data moves one. */
  turns: number;
  selected: Station | null;
  stations: readonly Station[];
}

/** What must be in view for the map to answer the request, the most important first. */
function essentials({ aim, origin, answers, page }: Scene): Point[] {
  const answer = answers[page];
  if (!answer) return origin && aim.at === 'origin' ? [origin] : [];
  const showsOrigin = origin && distanceKm(origin, answer) <= (aim.at === 'origin' ? SAME_COUNTRY_KM : SAME_TOWN_KM);
  return showsOrigin ? [answer, origin] : [answer];
}

export function aimedCamera(scene: Scene): Camera {
  const { frame, answers, selected, stations } = scene;
  if (selected) return fitCamera([selected], frame);
  const [first, origin] = essentials(scene);
  if (!first) return fitCamera(stations.length > 0 ? stations : THAILAND, frame);
  // The runners-up join the picture unless they would shrink it much.
  const reachKm = origin ? Math.max(NEIGHBOURHOOD_KM, 2 * distanceKm(origin, first)) : SAME_TOWN_KM;
  const others = answers.slice(0, ANSWERS_SHOWN).filter((other) => distanceKm(origin ?? first, other) <= reachKm);
  return origin ? fitCamera([first, origin, ...others], frame, BLOCK_ZOOM) : fitCamera([first, ...others], frame);
}

/**
 * Where the camera goes when the scene changes, or null to stay. Once the rider has taken hold of the map, only their
 * own requests move it. Until then it also keeps the answer in view as GPS and stock come in.
 */
export function nextCamera(before: Scene, scene: Scene, current: Camera, isHeld: boolean): Camera | null {
  const { selected, frame } = scene;
  if (scene.aim !== before.aim) return aimedCamera(scene);
  if (selected) {
    const isLinkAnswered = scene.aim.at === 'selected' && !before.selected && !isHeld;
    if (isLinkAnswered) return aimedCamera(scene);
    const mayBeHidden = selected.id !== before.selected?.id || frame.bottom !== before.frame.bottom;
    return mayBeHidden ? fitCamera([selected], frame, current.zoom) : null;
  }
  if (isHeld && scene.turns === before.turns) return null;
  const needed = essentials(scene);
  const isAnswered = needed.length <= essentials(before).length && needed.every((at) => isInView(at, current, frame));
  const mayBeUnderNotice = frame.top > before.frame.top;
  if (!isAnswered || mayBeUnderNotice) return aimedCamera(scene);
  // The first stations to load may all have been far away, or all in one corner of the country.
  const hasNews =
    needed.length > 0 ? scene.answers[0]?.id !== before.answers[0]?.id : scene.stations !== before.stations;
  const aimed = hasNews && !isHeld ? aimedCamera(scene) : current;
  return Math.abs(aimed.zoom - current.zoom) > ZOOM_SLACK ? aimed : null;
}
