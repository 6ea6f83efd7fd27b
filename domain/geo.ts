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

export function isInside(point: Point, bounds: Bounds): boolean {
  return point.lat >= bounds.south && point.lat <= bounds.north && point.lng >= bounds.west && point.lng <= bounds.east;
}
