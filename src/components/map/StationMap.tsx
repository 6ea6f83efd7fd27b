import { memo, useMemo, type ReactNode } from 'react';
import { stockOf, type Station, type StockTable } from '../../../domain/stations/station';
import type { Surroundings } from '../../types/surroundings';
import { useLatestCallback } from '../useLatestCallback';
import { useReducedMotion } from '../useReducedMotion';
import type { Aim, Frame } from './camera';
import { groupStations, splitCamera } from './clusters';
import { ClusterMarker, RiderDot, StationPin } from './markers';
import type { MapSurface } from './surface';
import { useCamera } from './useCamera';

export interface StationMapProps extends Frame {
  surface: MapSurface;
  /** Those that pass the search and the filters. */
  stations: readonly Station[];
  stock: StockTable;
  selected: Station | null;
  aim: Aim;
  surroundings: Surroundings;
  covered: boolean;
  onSelect(station: Station): void;
  onSameSpot(stations: Station[]): void;
  onPress(): void;
  onLoaded(): void;
}

export const StationMap = memo(function StationMap(props: StationMapProps): ReactNode {
  const { surface, stations, stock, selected, aim, covered, width, height, top, bottom } = props;
  const { position, now } = props.surroundings;
  const frame = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);
  const scene = useMemo(
    () => ({ aim, frame, stations, selected, position }),
    [aim, frame, stations, selected, position],
  );
  const { target, settled, moveTo, onSettled, onHandled } = useCamera(scene);

  const grouping = useMemo(() => groupStations(stations), [stations]);
  // The list covers the map while the rider types, so typing never waits for clustering.
  const groups = useMemo(() => (covered ? [] : grouping(settled, frame)), [covered, grouping, settled, frame]);
  const pins = useMemo(() => groups.filter(({ size }) => size === 1).flatMap((group) => group.members()), [groups]);

  const openCluster = useLatestCallback((key: string) => {
    const members = groups.find((group) => group.key === key)?.members();
    if (!members) return;
    const camera = splitCamera(members, settled, frame);
    onHandled();
    if (camera) moveTo(camera);
    else props.onSameSpot(members);
  });

  // The selected station keeps its pin even inside a cluster, or when a filter would hide it.
  const drawn = selected && !covered && !pins.some(({ id }) => id === selected.id) ? [...pins, selected] : pins;
  return (
    <surface.Canvas
      target={target}
      animated={!useReducedMotion()}
      frame={frame}
      covered={covered}
      onSettled={onSettled}
      onGesture={onHandled}
      onPress={props.onPress}
      onLoaded={props.onLoaded}
    >
      {position && <RiderDot {...position} />}
      {groups.map(
        ({ key, lat, lng, size }) =>
          size > 1 && <ClusterMarker key={key} groupKey={key} lat={lat} lng={lng} size={size} onOpen={openCluster} />,
      )}
      {drawn.map((station) => (
        <StationPin
          key={station.id}
          station={station}
          stock={stockOf(stock, station)}
          now={now}
          selected={station.id === selected?.id}
          onSelect={props.onSelect}
        />
      ))}
    </surface.Canvas>
  );
});
