import { sizes, space } from '../../styles/theme';

const LOW_SHEET_HEIGHT = 400;
// The selected pin, standing on the middle of what is left of the map.
const ROOM_FOR_PIN = 136;

interface Layout {
  sheetHeight: number;
  tallestSheet: number;
  showsSearch: boolean;
  showsChips: boolean;
  /** How much of the map's top is covered. */
  top: number;
}

/** On a small phone the chips, and then the search field, give way so that the pin stays in view above the sheet. */
export function finderLayout(height: number, statusBar: number, sheet: 'none' | 'low' | 'expanded'): Layout {
  const tallestSheet = Math.round(Math.min(height * 0.8, height - statusBar - ROOM_FOR_PIN));
  const sheetHeight = { none: 0, low: Math.round(Math.min(LOW_SHEET_HEIGHT, height * 0.58)), expanded: tallestSheet }[
    sheet
  ];
  const belowSearch = statusBar + space.gap + sizes.field;
  const belowChips = belowSearch + sizes.target;
  const top =
    [belowChips, belowSearch].find((edge) => sheet === 'none' || height - sheetHeight - edge >= ROOM_FOR_PIN) ??
    statusBar;
  return { sheetHeight, tallestSheet, top, showsSearch: top >= belowSearch, showsChips: top >= belowChips };
}
