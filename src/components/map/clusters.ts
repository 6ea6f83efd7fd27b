import Supercluster from 'supercluster';
import { isInside, nearestFirst, type Bounds, type Point } from '../../../domain/geo';
import type { Station } from '../../../domain/stations/station';
import { fitCamera, MAX_ZOOM, visibleBounds, type Camera, type Frame } from './camera';
import { extentOf, WORLD_SIZE } from './projection';
import { MAX_GROUPS } from './surface';

const RADIUS = 52;
const OFFSCREEN_MARGIN = 48;
const PATCH_MARGIN = 800;

/** One station is drawn as a pin, and more as a cluster. */
interface Group extends Point {
  key: string;
  size: number;
  members(): Station[];
}

type Grouping = (camera: Camera, frame: Frame) => Group[];

interface Patch {
  zoom: number;
  bounds: Bounds;
  level: Supercluster<Station>;
}

function indexPatch(stations: readonly Station[], zoom: number, bounds: Bounds): Patch {
  const level = new Supercluster<Station>({ minZoom: zoom, maxZoom: zoom, radius: RADIUS, extent: WORLD_SIZE }).load(
    stations
      .filter((station) => isInside(station, bounds))
      .map((station) => ({
        type: 'Feature',
        properties: station,
        geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
      })),
  );
  return { zoom, bounds, level };
}

/** Indexes one zoom level, a few screens wide. A rider sees little more before the search or a filter changes. */
export function groupStations(stations: readonly Station[]): Grouping {
  let patch: Patch | undefined;
  return (camera, frame) => {
    const zoom = Math.min(MAX_ZOOM, Math.floor(camera.zoom + 0.01));
    const { west, south, east, north } = visibleBounds(camera, frame, OFFSCREEN_MARGIN);
    if (
      patch?.zoom !== zoom ||
      !isInside({ lat: south, lng: west }, patch.bounds) ||
      !isInside({ lat: north, lng: east }, patch.bounds)
    ) {
      patch = indexPatch(stations, zoom, visibleBounds(camera, frame, PATCH_MARGIN));
    }
    const { level } = patch;
    const groups = level.getClusters([west, south, east, north], zoom).map(({ geometry, properties }): Group => {
      if (!('cluster' in properties)) {
        return { key: properties.id, lat: properties.lat, lng: properties.lng, size: 1, members: () => [properties] };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const members = (most = Infinity): Station[] =>
        level.getLeaves(properties.cluster_id, most).map((leaf) => leaf.properties);
      // Named after a member, so that its marker is moved and not remade when a filter changes the others.
      return { key: `around/${members(1)[0]?.id}`, lat, lng, size: properties.point_count, members };
    });
    return groups.length > MAX_GROUPS ? nearestFirst(groups, camera.center).slice(0, MAX_GROUPS) : groups;
  };
}

/** A camera that splits the cluster, or null when its stations stand at one spot and no zoom would. */
export function splitCamera(members: readonly Point[], current: Camera, frame: Frame): Camera | null {
  const { width, height } = extentOf(members);
  const splitsAt = Math.ceil(Math.log2((2 * RADIUS) / Math.max(width, height)));
  if (splitsAt > MAX_ZOOM || current.zoom >= MAX_ZOOM) return null;
  const { center, zoom } = fitCamera(members, frame, MAX_ZOOM);
  return { center, zoom: Math.max(zoom, splitsAt) };
}
