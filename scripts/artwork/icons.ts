import { writeFileSync } from 'node:fs';
import { colors } from '../../src/styles/colors';
import { MARK } from '../../src/styles/mark';
import { renderPng } from './render';

const mark = `<path d="${MARK.path}" fill="none" stroke="${colors.onAction}" stroke-width="${MARK.strokeWidth}"/>`;
const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${colors.action}"/>`;

export function drawIcons(): void {
  writeFileSync('assets/icon.png', renderPng(ground(0) + mark, '0 0 100 100', 1024));
  // Android may mask all but the middle two thirds.
  writeFileSync('assets/adaptive-icon.png', renderPng(mark, '-28 -28 156 156', 1024));
  writeFileSync('assets/notification-icon.png', renderPng(mark, '10 10 80 80', 96));
  writeFileSync('assets/favicon.png', renderPng(ground(MARK.cornerRadius) + mark, '0 0 100 100', 48));
}
