import { colors } from './colors';

export const SCOOTER_BOX = '0 0 320 200';

const wheel = (x: number): string =>
  `<circle cx="${x}" cy="154" r="31" fill="${colors.text}"/><circle cx="${x}" cy="154" r="18" fill="${colors.border}"/>
   <circle cx="${x}" cy="154" r="6" fill="${colors.secondary}"/>`;

/** SVG elements. */
export function drawScooter(paint: string): string {
  return `<g stroke-linecap="round">
    <ellipse cx="162" cy="187" rx="128" ry="6" fill="${colors.border}"/>${wheel(78)}${wheel(250)}
    <path d="M250 154 217 44M78 154l52-8" stroke="${colors.secondary}" stroke-width="8"/>
    <path d="M112 144h86l12-14 6 10-12 19h-84z" fill="${colors.label}"/>
    <path d="M34 122q2-30 36-32h72q10 0 7 12-8 30 10 34h26q18-2 20-24 2-26-4-54l24-6q20 30 22 62-30 4-38 26-3 8-12 8h-82q-8-26-38-26z" fill="${paint}"/>
    <path d="M214 140q8-26 36-26 22 0 34 20-20-12-38-10-20 2-32 16z" fill="${paint}"/>
    <path d="M62 90q0-14 16-14 22 5 58 3 14 0 14 11z" fill="${colors.text}"/>
    <path d="M60 104h52" stroke="${colors.card}" stroke-width="4" opacity=".5"/>
    <path d="m131 102-10 15h8l-3 13 12-17h-8z" fill="${colors.card}"/>
    <rect x="204" y="36" width="28" height="18" rx="9" fill="${paint}"/><circle cx="228" cy="45" r="5" fill="${colors.warningTint}"/>
    <path d="m208 42-22-3" stroke="${colors.text}" stroke-width="7"/>
    <path d="m208 36-8-14" stroke="${colors.secondary}" stroke-width="3"/><circle cx="198" cy="19" r="5" fill="${colors.text}"/>
    <path d="m36 108 3-6" stroke="${colors.error}" stroke-width="6"/></g>`;
}
