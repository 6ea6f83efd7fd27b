import { memo, use, type ReactNode } from 'react';
import type { Point } from '../../../domain/geo';
import { isOpenAt } from '../../../domain/hours';
import { placeName, type Station, type Stock } from '../../../domain/stations/station';
import { useText } from '../../i18n/useText';
import { describeCount } from '../stations/describe';
import { markerImages } from './markerImages';
import { clusterLook, imageBox, imageName, pinLook, RIDER_LOOK, type MarkerLook } from './pins';
import { LAYERS, MapSurfaceContext, type MarkerProps } from './surface';

function Drawn({
  look,
  ...rest
}: { look: MarkerLook } & Pick<MarkerProps, 'lat' | 'lng' | 'layer' | 'label' | 'onPress'>): ReactNode {
  const surface = use(MapSurfaceContext);
  const image = markerImages[imageName(look)];
  return surface && image !== undefined && <surface.Marker image={image} {...imageBox(look)} {...rest} />;
}

interface PinProps {
  station: Station;
  stock: Stock;
  now: number;
  selected: boolean;
  onSelect(station: Station): void;
}

export const StationPin = memo(function StationPin({ station, stock, now, selected, onSelect }: PinProps): ReactNode {
  const { t, format } = useText();
  const { charged } = stock;
  const closed = isOpenAt(station.hours, now) === false;
  return (
    <Drawn
      look={pinLook(charged, closed, selected)}
      lat={station.lat}
      lng={station.lng}
      layer={selected ? LAYERS.selected : LAYERS.pin}
      label={[placeName(station, format.language), describeCount(charged, t), closed && t('stations.closed')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(station)}
    />
  );
});

interface ClusterProps extends Point {
  groupKey: string;
  size: number;
  onOpen(groupKey: string): void;
}

export const ClusterMarker = memo(function ClusterMarker({
  groupKey,
  size,
  onOpen,
  ...point
}: ClusterProps): ReactNode {
  const { t } = useText();
  return (
    <Drawn
      look={clusterLook(size)}
      {...point}
      layer={LAYERS.cluster}
      label={t('stations.cluster', { size })}
      onPress={() => onOpen(groupKey)}
    />
  );
});

export function RiderDot(position: Point): ReactNode {
  const { t } = useText();
  return <Drawn look={RIDER_LOOK} {...position} layer={LAYERS.rider} label={t('stations.youAreHere')} />;
}
