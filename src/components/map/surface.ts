import { createContext, type ComponentType, type ReactNode } from 'react';
import type { ImageRequireSource } from 'react-native';
import type { Point } from '../../../domain/geo';
import type { Camera, Frame } from './camera';

export const LAYERS = { rider: 0, cluster: 1, pin: 2, selected: 3 };
// Pins and clusters. The selected pin and the rider's dot make it 150 markers.
export const MAX_GROUPS = 148;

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
  onLoaded(): void;
  children: ReactNode;
}

export interface MarkerProps extends Point {
  image: ImageRequireSource;
  width: number;
  height: number;
  anchorY: number;
  layer: number;
  label: string;
  onPress?(): void;
}

/** Only draws. What to draw and where to look is decided above it. */
export interface MapSurface {
  Canvas: ComponentType<CanvasProps>;
  Marker: ComponentType<MarkerProps>;
}

export const MapSurfaceContext = createContext<MapSurface | null>(null);
