import type { BarcodeBounds } from 'expo-camera';
import { Platform } from 'react-native';

const SHARE_OF_WIDTH = 0.62;
// The instruction above it and the buttons below it need the rest.
const SHARE_OF_HEIGHT = 0.46;

export interface Size {
  width: number;
  height: number;
}

/** The side of the square that is drawn in the middle of the preview. */
export function targetSide({ width, height }: Size): number {
  return Math.round(Math.min(width * SHARE_OF_WIDTH, height * SHARE_OF_HEIGHT));
}

/**
 * Whether the middle of a code lies in the square. The camera reads its whole frame, also what the preview crops.
 * Android and iOS give `bounds` in the preview's own points, and an empty box in its corner for a code that they
 * cannot place. In a browser expo-camera scales `bounds` with width and height mixed up, so they say nothing there.
 */
export function isInTarget({ origin, size }: BarcodeBounds, preview: Size): boolean {
  if (Platform.OS === 'web') return true;
  const across = origin.x + size.width / 2 - preview.width / 2;
  const down = origin.y + size.height / 2 - preview.height / 2;
  return Math.max(Math.abs(across), Math.abs(down)) < targetSide(preview) / 2;
}
