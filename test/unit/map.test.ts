import fc from 'fast-check';
import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { generateStations } from '../../bench/stations';
import { isInside } from '../../domain/geo';
import { firstCamera, nextCamera, visibleBounds } from '../../src/components/map/camera';
import { groupStations, splitCamera } from '../../src/components/map/clusters';
import { clusterLook, imageName, pinLook } from '../../src/components/map/pins';
import { away, SIAM, station } from '../support/places';

const frame = { width: 390, height: 780, top: 110, bottom: 60 };
const CHIANG_MAI = { lat: 18.79, lng: 98.98 };
const stations = [station('near', away(1)), station('north', CHIANG_MAI)];
const scene = { aim: { at: 'opening' }, frame, stations, selected: null, position: null };
const shows = (camera, point) => isInside(point, visibleBounds(camera, frame, 0));

describe('the camera', () => {
  it('opens on the rider and the nearest stations', () => {
    const camera = firstCamera({ ...scene, position: SIAM });
    expect([SIAM, ...stations].map((point) => shows(camera, point))).toEqual([true, true, false]);
  });

  it.each([null, { lat: 51.5, lng: 0 }])('opens on the network when the position is %j', (position) => {
    const camera = firstCamera({ ...scene, position });
    expect(stations.every((point) => shows(camera, point))).toBe(true);
  });

  it('follows the first fix, unless the rider has moved the map', () => {
    const located = { ...scene, position: SIAM };
    expect(nextCamera(scene, located, firstCamera(scene), false)).toEqual(firstCamera(located));
    expect(nextCamera(scene, located, firstCamera(scene), true)).toBeNull();
  });

  it('stays put for later fixes and for live data', () => {
    const before = { ...scene, position: SIAM, selected: stations[0] };
    const after = { ...before, position: away(9), stations: [], selected: { ...stations[0] } };
    expect(nextCamera(before, after, firstCamera(before), false)).toBeNull();
    expect(nextCamera(before, { ...after, selected: null }, firstCamera(before), false)).toBeNull();
  });

  it('frames the best result’s town, not the whole country', () => {
    const camera = nextCamera(
      scene,
      { ...scene, aim: { at: 'results', bestFirst: [CHIANG_MAI, SIAM] } },
      firstCamera(scene),
      true,
    );
    expect([shows(camera, CHIANG_MAI), shows(camera, SIAM)]).toEqual([true, false]);
  });
});

describe('clusters', () => {
  const network = generateStations(2500);
  const group = groupStations(network);

  it('never pass 150 markers with the selected pin and the rider, even on a huge screen', () => {
    expect(group({ center: SIAM, zoom: 14 }, { ...frame, width: 4000, height: 4000 })).toHaveLength(148);
  });

  it('split on a tap', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 13 }), fc.nat(), (zoom, pick) => {
        const camera = { center: SIAM, zoom };
        const clusters = group(camera, frame).filter(({ size }) => size > 2);
        fc.pre(clusters.length > 0);
        const members = clusters[pick % clusters.length].members();
        const closer = splitCamera(members, camera, frame);
        expect(closer.zoom).toBeGreaterThan(zoom);
        expect(groupStations(members)(closer, frame).length).toBeGreaterThan(1);
      }),
    );
  });

  it('do not try to split stations at one spot', () => {
    expect(splitCamera([SIAM, away(0.005)], { center: SIAM, zoom: 12 }, frame)).toBeNull();
  });
});

it('has a bundled image for every count, state and cluster size', () => {
  fc.assert(
    fc.property(
      fc.option(fc.nat(40)),
      fc.boolean(),
      fc.boolean(),
      fc.integer({ min: 2, max: 30_000 }),
      (count, closed, selected, size) => {
        for (const look of [pinLook(count, closed, selected), clusterLook(size)]) {
          expect(existsSync(`assets/markers/${imageName(look)}@3x.png`)).toBe(true);
        }
      },
    ),
  );
});
