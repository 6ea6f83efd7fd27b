import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { everyLook, imageBox, imageName, type MarkerLook, type PinState } from '../../src/components/map/pins';
import { colors } from '../../src/styles/colors';
import { renderPng } from './render';

const FOLDER = 'assets/markers';
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };

const PIN = 'M24 46c-2-5-7-9-11.5-13a17 17 0 1 1 23 0c-4.5 4-9.5 8-11.5 13z';
const line = (path: string, ink: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${ink}" stroke-width="${width}"/>`;
const disc = (x: number, y: number, radius: number, paint: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" ${paint}/>`;

const BOLT = `<path d="M25.2 28.5l-4.6 6.2h2.9l-0.9 4.8l4.8-6.4h-3z" fill="${colors.card}"/>`;
const LOCK =
  `<rect x="17.5" y="19" width="13" height="10" rx="2" fill="${colors.card}"/>` +
  line('M20 19v-2.5a4 4 0 0 1 8 0v2.5', colors.card, 2.2);
const CROSS = line('M18.5 15l11 11m0-11l-11 11', colors.card, 3);
const CLOCK =
  disc(38, 9, 7.5, `fill="${colors.warning}" stroke="${colors.card}" stroke-width="1.5"`) +
  line('M38 5v4.3l2.8 1.7', colors.card, 1.7);

// One outline for all. Each state has a sign or a number of its own, so that none depends on colour.
const PINS: Record<PinState, { fill: string; edge: string; ink: string; sign: string }> = {
  stocked: { fill: colors.good, edge: colors.card, ink: colors.card, sign: BOLT },
  low: { fill: colors.warning, edge: colors.card, ink: colors.card, sign: BOLT },
  old: { fill: colors.card, edge: colors.secondary, ink: colors.label, sign: CLOCK },
  empty: { fill: colors.card, edge: colors.error, ink: colors.error, sign: '' },
  unknown: { fill: colors.muted, edge: colors.card, ink: colors.card, sign: '' },
  closed: { fill: colors.muted, edge: colors.card, ink: colors.card, sign: LOCK },
  outOfService: { fill: colors.muted, edge: colors.card, ink: colors.card, sign: CROSS },
};

function drawPin(state: PinState, text: string, isSelected: boolean): string {
  const { fill, edge, ink, sign } = PINS[state];
  const size = text.length > 2 ? 14 : 18;
  const baseline = (sign === BOLT ? 18.5 : 21) + size * 0.36;
  return [
    `<path d="${PIN}" stroke="${colors.text}" stroke-width="4" opacity="${isSelected ? 1 : 0.14}"/>`,
    `<path d="${PIN}" fill="${fill}" stroke="${edge}" stroke-width="1.8"/>`,
    sign,
    `<text x="24" y="${baseline}" font-size="${size}" font-weight="700" text-anchor="middle" fill="${ink}">${text}</text>`,
  ].join('');
}

/** How many small pins are in each row. */
const CLUSTER_ROWS: Record<number, number[]> = { 2: [2], 3: [2, 1], 4: [2, 2] };
const CLUSTER_STEP = 11;

/** A tray of small pins: solid green ones if a station in it is usable, and grey outlines if none is. */
function drawCluster(size: number, hasUsable: boolean): string {
  const rows = CLUSTER_ROWS[size] ?? [];
  const width = Math.max(...rows) * CLUSTER_STEP + 10;
  const height = rows.length * CLUSTER_STEP + 12;
  const centred = (index: number, count: number): number => 24 + (index - (count - 1) / 2) * CLUSTER_STEP;
  const ink = hasUsable ? colors.good : colors.muted;
  const paint = hasUsable ? `fill="${ink}"` : `fill="none" stroke="${ink}" stroke-width="5"`;
  const smallPin = (x: number, y: number): string =>
    `<g transform="translate(${x} ${y}) scale(0.23 0.26) translate(-24 -24)"><path d="${PIN}" ${paint}/>` +
    `${disc(24, 20, 6, `fill="${colors.card}"`)}</g>`;
  const tray = `x="${24 - width / 2}" y="${24 - height / 2}" width="${width}" height="${height}" rx="8"`;
  return [
    `<rect ${tray} fill="${colors.card}" stroke="${ink}" stroke-opacity="0.4"/>`,
    ...rows.flatMap((count, row) =>
      Array.from({ length: count }, (_, at) => smallPin(centred(at, count), centred(row, rows.length))),
    ),
  ].join('');
}

const FLAG = [
  line('M24 77V4', colors.card, 6),
  `<path d="M24 3h20l-5 8l5 8H24z" fill="${colors.action}" stroke="${colors.card}" stroke-width="2"/>`,
  line('M24 77V4', colors.text, 3),
].join('');

function drawRider(fill: string): string {
  return (
    disc(16, 16, 16, `fill="${fill}" opacity="0.2"`) +
    disc(16, 16, 8, `fill="${fill}" stroke="${colors.card}" stroke-width="3"`)
  );
}

function drawing(look: MarkerLook): string {
  if (look.shape === 'pin') return drawPin(look.state, look.text, look.isSelected);
  if (look.shape === 'cluster') return drawCluster(look.size, look.hasUsable);
  if (look.shape === 'place') return FLAG;
  return drawRider(look.shape === 'rider' ? colors.rider : colors.secondary);
}

export function drawMarkers(): void {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  const entries = everyLook().map((look) => {
    const name = imageName(look);
    const { width, height } = imageBox(look.shape === 'pin' ? { ...look, isSelected: false } : look);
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
