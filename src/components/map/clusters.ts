import Supercluster from 'supercluster';
import { isInside, type Bounds, type Point } from '../../../domain/geo';
import type { Station } from '../../../domain/stations/station';
import { fitCamera, MAX_ZOOM, visibleBounds, type Camera, type Frame } from './camera';
import { extentOf, WORLD_SIZE } from './projection';
import { LAYERS } from './surface';

// Pins that are closer than this overlap.
const PIN_SIZE = 40;
const OFFSCREEN_MARGIN = 24;
const PATCH_MARGIN = 300;

/** One station is drawn as a pin, and more as a cluster. */
interface Group extends Point {
  key: string;
  members: Station[];
}

type Grouping = (camera: Camera, frame: Frame) => Group[];

interface Patch {
  zoom: number;
  radius: number;
  bounds: Bounds;
  groupsIn(view: Bounds): Group[];
}

function indexPatch(stations: readonly Station[], zoom: number, radius: number, bounds: Bounds): Patch {
  // Supercluster knows whole zoom levels only, so the rest of the zoom goes into the size of its world.
  const level = Math.floor(zoom);
  const extent = WORLD_SIZE * 2 ** (zoom - level);
  const index = new Supercluster<Station>({ minZoom: level, maxZoom: level, radius, extent }).load(
    stations
      .filter((station) => isInside(station, bounds))
      .map((station) => ({
        type: 'Feature',
        properties: station,
        geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
      })),
  );
  const groupsIn = ({ west, south, east, north }: Bounds): Group[] =>
    index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const members =
        'cluster' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [properties];
      // Named after a member, so that its marker is moved and not remade when a filter changes the others.
      return { key: `around/${members[0]?.id}`, lat, lng, members };
    });
  return { zoom, radius, bounds, groupsIn };
}

function covers(outer: Bounds, { south, west, north, east }: Bounds): boolean {
  return isInside({ lat: south, lng: west }, outer) && isInside({ lat: north, lng: east }, outer);
}

/** Indexes one zoom, a few screens wide. A rider sees little more before the search or a filter changes. */
export function groupStations(stations: readonly Station[]): Grouping {
  let patch: Patch | undefined;
  return (camera, frame) => {
    const zoom = Math.min(MAX_ZOOM, Math.round(camera.zoom * 4) / 4);
    const view = visibleBounds(camera, frame, OFFSCREEN_MARGIN);
    if (patch?.zoom !== zoom || !covers(patch.bounds, view)) {
      patch = indexPatch(stations, zoom, PIN_SIZE, visibleBounds(camera, frame, PATCH_MARGIN));
    }
    let groups = patch.groupsIn(view);
    // A large screen has room for more markers than a phone draws smoothly, so there the clusters grow.
    while (groups.length > LAYERS.network.capacity) {
      patch = indexPatch(stations, zoom, patch.radius * 1.25, patch.bounds);
      groups = patch.groupsIn(view);
    }
    return groups;
  };
}

/** A camera that splits the cluster, or null when its stations stand at one spot and no zoom would. */
export function splitCamera(members: readonly Point[], current: Camera, frame: Frame): Camera | null {
  const { width, height } = extentOf(members);
  const splitsAt = Math.ceil(Math.log2((2 * PIN_SIZE) / Math.max(width, height)) * 4) / 4;
  if (splitsAt > MAX_ZOOM || current.zoom >= MAX_ZOOM) return null;
  const { center, zoom } = fitCamera(members, frame, MAX_ZOOM);
  return { center, zoom: Math.max(zoom, splitsAt) };
}
