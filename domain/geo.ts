export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
const KM_A_DEGREE = EARTH_RADIUS_KM * RADIANS;

// Our assumption, not a measurement: roads are 1.4 times the straight line, ridden at 22 km/h.
const ROAD_FACTOR = 1.4;
const RIDING_KMH = 22;

export function distanceKm(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function roadKm(straightKm: number): number {
  return straightKm * ROAD_FACTOR;
}

export function rideMinutes(straightKm: number): number {
  return Math.max(1, Math.round((roadKm(straightKm) / RIDING_KMH) * 60));
}

export function nearestFirst<Place extends Point>(places: readonly Place[], from: Point): Place[] {
  return places
    .map((place) => ({ place, km: distanceKm(from, place) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);
}

/** The first few of `nearestFirst` that are wanted, without measuring or sorting a whole network. */
export function nearest<Place extends Point>(
  places: readonly Place[],
  from: Point,
  count: number,
  isWanted: (place: Place) => boolean = () => true,
): Place[] {
  const found: { place: Place; km: number }[] = [];
  let searchedKm = -1;
  // Widening rings: in a city the first holds enough, and two comparisons pass over the rest of the country.
  for (const reachKm of [3, 15, 100, Infinity]) {
    const { south, west, north, east } = boundsAround(from, reachKm);
    for (const place of places) {
      if (place.lat < south || place.lat > north || place.lng < west || place.lng > east) continue;
      const km = distanceKm(from, place);
      if (km > searchedKm && km <= reachKm && isWanted(place)) found.push({ place, km });
    }
    if (found.length >= count) break;
    searchedKm = reachKm;
  }
  return found
    .sort((a, b) => a.km - b.km)
    .slice(0, count)
    .map(({ place }) => place);
}

/** A box that holds every point within the distance. */
function boundsAround({ lat, lng }: Point, km: number): Bounds {
  const up = km / KM_A_DEGREE;
  const across = up / Math.cos(Math.min(90, Math.abs(lat) + up) * RADIANS);
  const isWrapped = Math.abs(lng) + across > 180;
  return {
    south: lat - up,
    north: lat + up,
    west: isWrapped ? -180 : lng - across,
    east: isWrapped ? 180 : lng + across,
  };
}

export function boundsOf(points: readonly Point[]): Bounds {
  const box: Bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
  return box;
}

/** Zero inside the box. */
export function distanceToBoundsKm(from: Point, { south, west, north, east }: Bounds): number {
  const lat = Math.min(north, Math.max(south, from.lat));
  const lng = Math.min(east, Math.max(west, from.lng));
  return distanceKm(from, { lat, lng });
}

export function isInside(point: Point, bounds: Bounds): boolean {
  return point.lat >= bounds.south && point.lat <= bounds.north && point.lng >= bounds.west && point.lng <= bounds.east;
}
