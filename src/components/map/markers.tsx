import { memo, use, type ReactNode } from 'react';
import type { Point } from '../../../domain/geo';
import { placeName, type Station } from '../../../domain/stations/station';
import { useText } from '../../i18n/useText';
import { describeCount } from '../stations/describe';
import { markerImages } from './markerImages';
import { clusterLook, imageBox, imageName, pinLook, type MarkerLook, type PinFacts } from './pins';
import { MapSurfaceContext, type Layer, type MarkerProps } from './surface';

function Drawn({
  look,
  ...rest
}: { look: MarkerLook } & Pick<MarkerProps, 'lat' | 'lng' | 'layer' | 'label' | 'onPress'>): ReactNode {
  const surface = use(MapSurfaceContext);
  const image = markerImages[imageName(look)];
  return surface && image !== undefined && <surface.Marker image={image} {...imageBox(look)} {...rest} />;
}

interface PinProps extends Omit<PinFacts, 'isSelected'> {
  station: Station;
  layer: Layer;
  onSelect(station: Station): void;
}

export const StationPin = memo(function StationPin({ station, layer, onSelect, ...facts }: PinProps): ReactNode {
  const { t, format } = useText();
  const { charged, obstacle, isCountOld } = facts;
  const isSaidByCount = obstacle === null || obstacle === 'empty' || obstacle === 'unknownStock';
  const words = [
    placeName(station, format.language),
    describeCount(charged, t),
    isSaidByCount ? isCountOld && t('common.stale') : t(`stations.obstacle.${obstacle}`),
  ];
  return (
    <Drawn
      look={pinLook({ ...facts, isSelected: layer === 'selected' })}
      lat={station.lat}
      lng={station.lng}
      layer={layer}
      label={words.filter(Boolean).join(', ')}
      onPress={() => onSelect(station)}
    />
  );
});

interface ClusterProps extends Point {
  groupKey: string;
  size: number;
  hasUsable: boolean;
  onOpen(groupKey: string): void;
}

export const ClusterMarker = memo(function ClusterMarker(props: ClusterProps): ReactNode {
  const { groupKey, size, hasUsable, onOpen, ...point } = props;
  const { t } = useText();
  return (
    <Drawn
      look={clusterLook(size, hasUsable)}
      {...point}
      layer="network"
      label={t(hasUsable ? 'stations.cluster' : 'stations.unusableCluster', { size })}
      onPress={() => onOpen(groupKey)}
    />
  );
});

export const RiderDot = memo(function RiderDot({ isOutdated, ...point }: Point & { isOutdated: boolean }): ReactNode {
  const { t } = useText();
  const label = t(isOutdated ? 'stations.youWereHere' : 'stations.youAreHere');
  return <Drawn look={{ shape: isOutdated ? 'riderOutdated' : 'rider' }} {...point} layer="rider" label={label} />;
});

export const PlaceFlag = memo(function PlaceFlag(point: Point): ReactNode {
  const { t } = useText();
  return <Drawn look={{ shape: 'place' }} {...point} layer="place" label={t('places.marker')} />;
});
