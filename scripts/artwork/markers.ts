import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { everyLook, imageBox, imageName, type MarkerLook } from '../../src/components/map/pins';
import { colors } from '../../src/styles/colors';
import { renderPng } from './render';

const FOLDER = 'assets/markers';
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };

const PILL = 'M17 10h18a14 14 0 0 1 0 28h-3l-6 8l-6-8h-3a14 14 0 0 1 0-28z';
const TRIANGLE = 'M23 5q3-4 6 0l17 28q2 5-3 5h-11l-6 8l-6-8h-11q-5 0-3-5z';
const RING = 'M20 37.7a15 15 0 1 1 12 0l-6 8.3z';
const BOX = 'M5 12h42a2 2 0 0 1 2 2v22a2 2 0 0 1-2 2h-15l-6 8l-6-8h-15a2 2 0 0 1-2-2v-22a2 2 0 0 1 2-2z';
const BOLT = `<path d="M2-8l-7 9h4.5l-1.5 7l7-9h-4.5z" fill="${colors.card}"/>`;
const LOCK = `<rect x="-5" y="-1" width="10" height="8" rx="1.5" fill="${colors.card}"/><path d="M-3-1v-2a3 3 0 0 1 6 0v2" fill="none" stroke="${colors.card}" stroke-width="1.7"/>`;

// Each state has its own outline, so that none depends on colour.
const PINS = {
  stocked: { outline: PILL, fill: colors.good, edge: colors.card, ink: colors.card, sign: BOLT },
  low: { outline: TRIANGLE, fill: colors.warning, edge: colors.card, ink: colors.card, sign: '' },
  empty: { outline: RING, fill: colors.card, edge: colors.error, ink: colors.error, sign: '' },
  unknown: { outline: RING, fill: colors.inset, edge: colors.secondary, ink: colors.label, sign: '' },
  closed: { outline: BOX, fill: colors.secondary, edge: colors.card, ink: colors.card, sign: LOCK },
};

function label(text: string, x: number, middle: number, size: number, ink: string): string {
  return `<text x="${x}" y="${middle + size * 0.36}" font-size="${size}" font-weight="700" text-anchor="middle" fill="${ink}">${text}</text>`;
}

function drawing({ shape, text, selected }: MarkerLook): string {
  const disc = (radius: number, paint: string): string => `<circle cx="26" cy="26" r="${radius}" ${paint}/>`;
  const halo = `fill="${colors.accent}" opacity="0.28"`;
  const solid = (fill: string): string => `fill="${fill}" stroke="${colors.card}" stroke-width="2.5"`;
  if (shape === 'rider') return disc(18, halo) + disc(8, solid(colors.rider));
  if (shape === 'cluster') {
    const radius = Math.min(20, 14 + text.length * 1.5);
    return (
      disc(radius + 5, halo) + disc(radius, solid(colors.action)) + label(text, 26, 26, 17 - text.length, colors.card)
    );
  }
  const { outline, fill, edge, ink, sign } = PINS[shape];
  return [
    `<path d="${outline}" stroke="${colors.text}" stroke-width="${selected ? 5.5 : 3.5}" opacity="${selected ? 1 : 0.18}"/>`,
    `<path d="${outline}" fill="${fill}" stroke="${edge}" stroke-width="2"/>`,
    sign && `<g transform="translate(${21.5 - text.length * 3} 24)">${sign}</g>`,
    label(text, sign ? 32.5 : 26, shape === 'low' ? 26 : 24.5, text.length > 2 ? 14 : 17, ink),
  ].join('');
}

export function drawMarkers(): void {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  const entries = everyLook().map((look) => {
    const name = imageName(look);
    const { width, height } = imageBox({ ...look, selected: false });
    for (const [suffix, density] of Object.entries(DENSITIES)) {
      writeFileSync(
        `${FOLDER}/${name}${suffix}.png`,
        renderPng(drawing(look), `0 0 ${width} ${height}`, imageBox(look).width * density),
      );
    }
    return `  ${name}: require('../../../${FOLDER}/${name}.png'),\n`;
  });
  writeFileSync(
    'src/components/map/markerImages.ts',
    `// Written by npm run artwork.\nexport const markerImages: Record<string, number> = {\n${entries.join('')}};\n`,
  );
}
