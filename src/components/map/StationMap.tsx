import { memo, useMemo, type ReactNode } from 'react';
import { distanceKm, type Point } from '../../../domain/geo';
import { whyUnusable } from '../../../domain/stations/availability';
import { stockOf, type Station, type StockTable } from '../../../domain/stations/station';
import type { Surroundings } from '../../types/surroundings';
import { countFacts } from '../stations/facts';
import { useLatestCallback } from '../useLatestCallback';
import { useReducedMotion } from '../useReducedMotion';
import type { Scene } from './aim';
import type { Camera } from './camera';
import { groupStations, splitCamera } from './clusters';
import { ClusterMarker, PlaceFlag, RiderDot, StationPin } from './markers';
import type { Layer, MapSurface } from './surface';
import { useCamera } from './useCamera';

const SAME_SPOT_KM = 0.01;

export interface StationMapProps {
  surface: MapSurface;
  /** Its `stations` are those that pass the search and the filters. */
  scene: Scene;
  stock: StockTable;
  starredIds: readonly string[];
  surroundings: Surroundings;
  covered: boolean;
  onSelect(station: Station): void;
  onSameSpot(stations: Station[]): void;
  onPress(): void;
  onLongPress(point: Point): void;
  onGesture(): void;
  onSettled(camera: Camera): void;
  onLoaded(): void;
}

export const StationMap = memo(function StationMap(props: StationMapProps): ReactNode {
  const { surface, scene, stock, starredIds, surroundings } = props;
  const { frame, stations, answers, page, selected } = scene;
  const { position, outdatedFixAt, place, now } = surroundings;
  const { target, camera, isFlying, moveTo, onSettled, onHeld } = useCamera(scene, props.covered);

  const { featured, grouping } = useMemo(() => {
    const ids = new Set([...answers.map(({ id }) => id), ...starredIds, selected?.id]);
    return {
      featured: stations.filter(({ id }) => ids.has(id)),
      grouping: groupStations(stations.filter(({ id }) => !ids.has(id))),
    };
  }, [stations, answers, starredIds, selected?.id]);
  const groups = useMemo(() => grouping(camera, frame), [grouping, camera, frame]);

  // The selected station keeps its pin even when a filter would hide it.
  const highlighted = selected ?? answers[page];
  const pins = new Map<string, [Station, Layer]>();
  for (const { members } of groups)
    if (members.length === 1 && members[0]) pins.set(members[0].id, [members[0], 'network']);
  for (const station of featured) pins.set(station.id, [station, 'featured']);
  if (highlighted) pins.set(highlighted.id, [highlighted, 'selected']);

  const takeHold = useLatestCallback(() => {
    onHeld();
    props.onGesture();
  });
  const openCluster = useLatestCallback((key: string) => {
    const members = groups.find((group) => group.key === key)?.members;
    if (!members) return;
    const closer = splitCamera(members, camera, frame);
    takeHold();
    if (closer) moveTo(closer);
    else props.onSameSpot(members);
  });
  const openPin = useLatestCallback((station: Station) => {
    // Featured pins are never clustered, so one can hide another that no zoom would uncover.
    const here = stations.filter((other) => distanceKm(station, other) < SAME_SPOT_KM);
    if (here.length > 1) props.onSameSpot(here);
    else props.onSelect(station);
  });
  const isUsable = (station: Station): boolean => !whyUnusable(station, stockOf(stock, station), position, now);

  return (
    <surface.Canvas
      target={target}
      animated={!useReducedMotion() && isFlying}
      frame={frame}
      covered={props.covered}
      onSettled={(settled) => [onSettled, props.onSettled].forEach((report) => report(settled))}
      onGesture={takeHold}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      onLoaded={props.onLoaded}
    >
      {position && <RiderDot lat={position.lat} lng={position.lng} isOutdated={outdatedFixAt !== null} />}
      {place && <PlaceFlag lat={place.lat} lng={place.lng} />}
      {groups
        .filter(({ members }) => members.length > 1)
        .map(({ key, members, ...point }) => (
          <ClusterMarker
            key={key}
            groupKey={key}
            {...point}
            size={members.length}
            hasUsable={members.some(isUsable)}
            onOpen={openCluster}
          />
        ))}
      {[...pins.values()].map(([station, layer]) => (
        <StationPin
          key={station.id}
          station={station}
          layer={layer}
          {...countFacts(station, stockOf(stock, station), surroundings)}
          onSelect={openPin}
        />
      ))}
    </surface.Canvas>
  );
});
