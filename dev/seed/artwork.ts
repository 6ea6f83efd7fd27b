import { mkdirSync, writeFileSync } from 'node:fs';
import { renderPng } from '../../scripts/artwork/render';
import { drawScooter, SCOOTER_BOX } from '../../src/styles/scooter';
import { BRANDS, MODELS } from './catalogue';

// Expo serves this folder beside the app.
const FOLDER = 'dev/app/public/artwork';

const GEAR: Record<string, (paint: string) => string> = {
  box: (paint) =>
    `<rect x="16" y="30" width="54" height="50" rx="7" fill="#374151"/><path d="M18 46h50" stroke="${paint}" stroke-width="4"/>
     <path d="M22 83h44M40 84l10 14" stroke="#6B7280" stroke-width="5"/>`,
  screen: () => `<path d="M222 44Q222 18 208 6q24 4 28 40z" fill="#BAE6FD"/>`,
};

export function drawArtwork(): void {
  mkdirSync(FOLDER, { recursive: true });
  for (const { id, paint, gear = '' } of MODELS) {
    writeFileSync(`${FOLDER}/${id}.png`, renderPng((GEAR[gear]?.(paint) ?? '') + drawScooter(paint), SCOOTER_BOX, 720));
  }
  for (const { id, name, color } of BRANDS) {
    const logo = `<rect width="64" height="64" rx="16" fill="${color}"/><text x="32" y="45" font-size="36" text-anchor="middle" fill="#FFF">${name[0]}</text>`;
    writeFileSync(`${FOLDER}/${id}.png`, renderPng(logo, '0 0 64 64', 168));
  }
}
