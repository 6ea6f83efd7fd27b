import { createContext, type ComponentType, type ReactNode } from 'react';
import type { ImageRequireSource } from 'react-native';
import type { Point } from '../../../domain/geo';
import type { Camera, Frame } from './camera';

/** From the bottom up, with how many markers each may hold: 150 in all. */
export const LAYERS = {
  network: { zIndex: 0, capacity: 122 },
  /** The stations on the cards, and starred ones. */
  featured: { zIndex: 1, capacity: 25 },
  place: { zIndex: 2, capacity: 1 },
  selected: { zIndex: 3, capacity: 1 },
  rider: { zIndex: 4, capacity: 1 },
};

export type Layer = keyof typeof LAYERS;

export interface CanvasProps {
  /** The canvas starts here, and goes to each new object. */
  target: Camera;
  animated: boolean;
  frame: Frame;
  /** True while the list lies over the map. */
  covered: boolean;
  onSettled(camera: Camera): void;
  onGesture(): void;
  onPress(): void;
  onLongPress(point: Point): void;
  onLoaded(): void;
  children: ReactNode;
}

export interface MarkerProps extends Point {
  image: ImageRequireSource;
  width: number;
  height: number;
  anchorY: number;
  layer: Layer;
  label: string;
  onPress?(): void;
}

/** Only draws. What to draw and where to look is decided above it. */
export interface MapSurface {
  Canvas: ComponentType<CanvasProps>;
  Marker: ComponentType<MarkerProps>;
}

export const MapSurfaceContext = createContext<MapSurface | null>(null);
