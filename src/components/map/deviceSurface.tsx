import type { MapSurface } from './surface';

/** react-native-maps has no web build. */
export const deviceSurface: MapSurface | null = null;
