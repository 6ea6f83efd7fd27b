import fc from 'fast-check';
import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { generateStations } from '../../bench/stations';
import { aimedCamera, nextCamera } from '../../src/components/map/aim';
import { isInView } from '../../src/components/map/camera';
import { groupStations, splitCamera } from '../../src/components/map/clusters';
import { clusterLook, imageName, pinLook } from '../../src/components/map/pins';
import { toPixel, toPoint } from '../../src/components/map/projection';
import { away, SIAM, station } from '../support/places';

const frame = { width: 360, height: 583, top: 108, bottom: 176 };
const stations = [
  station('near', away(1)),
  station('next', away(0, -1.5)),
  station('across town', away(-12)),
  station('north', { lat: 18.79, lng: 98.98 }),
];
const [near, , acrossTown, north] = stations;
const lost = { aim: { at: 'origin' }, frame, origin: null, answers: [], page: 0, turns: 0, selected: null, stations };
const located = { ...lost, origin: SIAM, answers: stations };
const shown = (camera) =>
  [station('rider'), ...stations].filter((point) => isInView(point, camera, frame)).map(({ id }) => id);

describe('the camera', () => {
  it('opens on the rider and the usable stations that are close by', () => {
    expect(shown(aimedCamera(located))).toEqual(['rider', 'near', 'next']);
  });

  it('opens on the whole network without a position, and on the nearest station for a rider abroad', () => {
    expect(shown(aimedCamera(lost))).toHaveLength(5);
    expect(shown(aimedCamera({ ...located, origin: { lat: 51.5, lng: 0 }, answers: [north] }))).toEqual(['north']);
  });

  it('follows the first fix, unless the rider has moved the map', () => {
    expect(nextCamera(lost, located, aimedCamera(lost), false)).toEqual(aimedCamera(located));
    expect(nextCamera(lost, located, aimedCamera(lost), true)).toBeNull();
  });

  it('stays put while the answer is in view, and goes after one that is not', () => {
    const camera = aimedCamera(located);
    expect(nextCamera(located, { ...located, origin: away(0.2) }, camera, false)).toBeNull();
    const emptied = { ...located, answers: [acrossTown] };
    expect(shown(nextCamera(located, emptied, camera, false))).toContain('across town');
    expect(nextCamera(located, emptied, camera, true)).toBeNull();
  });

  it('closes in when nearer stations load after far ones, and widens when there is no position', () => {
    const partial = { ...located, answers: [acrossTown] };
    expect(nextCamera(partial, located, aimedCamera(partial), false)).toEqual(aimedCamera(located));
    expect(nextCamera(partial, located, aimedCamera(partial), true)).toBeNull();
    const corner = { ...lost, stations: [near] };
    expect(nextCamera(corner, lost, aimedCamera(corner), false)).toEqual(aimedCamera(lost));
  });

  it('moves the answer clear of a notice', () => {
    const noticed = { ...located, frame: { ...frame, top: frame.top + 60 } };
    expect(nextCamera(located, noticed, aimedCamera(located), false)).toEqual(aimedCamera(noticed));
    expect(nextCamera(noticed, located, aimedCamera(noticed), false)).toBeNull();
  });

  it('shows the card that the rider turns to, but not one that live data moved', () => {
    expect(nextCamera(located, { ...located, page: 2 }, aimedCamera(located), true)).toBeNull();
    expect(shown(nextCamera(located, { ...located, page: 2, turns: 1 }, aimedCamera(located), true))).toContain(
      'across town',
    );
  });

  it('stays on an open sheet through later fixes and live data', () => {
    const before = { ...located, selected: near };
    const after = { ...before, origin: away(9), answers: [], selected: { ...near } };
    expect(nextCamera(before, after, aimedCamera(before), true)).toBeNull();
  });

  it('frames the best result’s town, not the whole country', () => {
    const searched = { ...located, aim: { at: 'results' }, answers: [north, near] };
    expect(shown(nextCamera(located, searched, aimedCamera(located), true))).toEqual(['north']);
  });
});

describe('clusters', () => {
  const network = generateStations(2500);
  const group = groupStations(network);

  it.each([14, 14.75])('hold only pins that would overlap, at zoom %d', (zoom) => {
    const { x, y } = toPixel(SIAM, zoom);
    const markersAt = (gap) =>
      groupStations([station('a'), station('b', toPoint({ x: x + gap, y }, zoom))])({ center: SIAM, zoom }, frame);
    expect([markersAt(36).length, markersAt(44).length]).toEqual([1, 2]);
  });

  it('split on a tap', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 13 }), fc.nat(), (zoom, pick) => {
        const camera = { center: SIAM, zoom };
        const clusters = group(camera, frame).filter(({ members }) => members.length > 1);
        const { members } = clusters[pick % clusters.length];
        const closer = splitCamera(members, camera, frame);
        fc.pre(closer !== null);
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
  const obstacle = fc.constantFrom(null, 'outOfService', 'closed', 'silent', 'unknownStock', 'empty', 'closesFirst');
  const pin = fc.record({
    charged: fc.integer({ min: 1, max: 40 }),
    obstacle,
    isCountOld: fc.boolean(),
    isSelected: fc.boolean(),
  });
  fc.assert(
    fc.property(pin, fc.integer({ min: 2, max: 30_000 }), fc.boolean(), (facts, size, hasUsable) => {
      for (const look of [pinLook(facts), clusterLook(size, hasUsable)]) {
        expect(existsSync(`assets/markers/${imageName(look)}@3x.png`)).toBe(true);
      }
    }),
  );
});
