import { mkdirSync, writeFileSync } from 'node:fs';
import { renderPng } from '../../scripts/artwork/render';
import { BRANDS, MODELS } from './catalogue';

// Expo serves this folder beside the app.
const FOLDER = 'dev/app/public/artwork';
const DARK = '#1F2937';
const STEEL = '#6B7280';

const wheel = (x: number): string =>
  `<circle cx="${x}" cy="154" r="31" fill="${DARK}"/><circle cx="${x}" cy="154" r="18" fill="#E5E7EB"/><circle cx="${x}" cy="154" r="6" fill="${STEEL}"/>`;

const GEAR: Record<string, (paint: string) => string> = {
  box: (paint) =>
    `<rect x="26" y="30" width="58" height="50" rx="7" fill="#374151"/><path d="M27 46h56" stroke="${paint}" stroke-width="4"/><path d="M30 84h52" stroke="${STEEL}" stroke-width="5"/>`,
  screen: () => `<path d="M222 44Q220 16 202 6q26 2 34 40z" fill="#BAE6FD"/>`,
};

function scooter(paint: string, gear = ''): string {
  return `<ellipse cx="162" cy="187" rx="128" ry="6" fill="${DARK}" opacity=".1"/>${wheel(78)}${wheel(250)}${GEAR[gear]?.(paint) ?? ''}
    <path d="M250 154 217 44M78 154l52-8" stroke="${STEEL}" stroke-width="8"/>
    <path d="M112 144h86l12-14 6 10-12 19h-84z" fill="#374151"/>
    <path d="M34 122q2-30 36-32h72q10 0 7 12-8 30 10 34h26q18-2 20-24 2-26-4-54l24-6q20 30 22 62-30 4-38 26-3 8-12 8h-82q-8-26-38-26z" fill="${paint}"/>
    <path d="M214 140q8-26 36-26 22 0 34 20-20-12-38-10-20 2-32 16z" fill="${paint}"/>
    <path d="M62 90q0-14 16-14 22 5 58 3 14 0 14 11z" fill="${DARK}"/>
    <path d="M60 104h52" stroke="#FFF" stroke-width="4" opacity=".5"/><path d="m131 102-10 15h8l-3 13 12-17h-8z" fill="#FFF"/>
    <rect x="204" y="36" width="28" height="18" rx="9" fill="${paint}"/><circle cx="230" cy="45" r="6" fill="#FEF3C7"/>
    <path d="m208 42-22-3" stroke="${DARK}" stroke-width="7"/><path d="m208 36-8-14" stroke="${STEEL}" stroke-width="3"/><circle cx="198" cy="19" r="5" fill="${DARK}"/>
    <path d="m36 108 3-6" stroke="#DC2626" stroke-width="6"/>`;
}

export function drawArtwork(): void {
  mkdirSync(FOLDER, { recursive: true });
  for (const { id, paint, gear } of MODELS)
    writeFileSync(`${FOLDER}/${id}.png`, renderPng(scooter(paint, gear), '0 0 320 200', 720));
  for (const { id, name, color } of BRANDS) {
    const logo = `<rect width="64" height="64" rx="16" fill="${color}"/><text x="32" y="45" font-size="36" text-anchor="middle" fill="#FFF">${name[0]}</text>`;
    writeFileSync(`${FOLDER}/${id}.png`, renderPng(logo, '0 0 64 64', 168));
  }
}
