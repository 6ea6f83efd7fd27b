import { COMPACT_TEXT, sizes, space } from '../../styles/theme';

const LOW_SHEET_HEIGHT = 330;
// The selected pin, standing on the middle of what is left of the map.
const ROOM_FOR_PIN = 100;
/** The cards, and the buttons above them. */
const FOOT_HEIGHT = 176;
const FOOT_TEXT_HEIGHT = 80;
const NOTICE_HEIGHT = 60;

export interface Layout {
  lowSheetHeight: number;
  fullSheetHeight: number;
  noticeHeight: number;
  showsSearch: boolean;
  showsChips: boolean;
  /** How much of the map is covered. */
  top: number;
  bottom: number;
}

/** On a small phone the chips, and then the search field, give way so that the pin stays in view above a sheet. */
export function finderLayout(height: number, statusBar: number, fontScale: number, hasSheet: boolean): Layout {
  const textScale = Math.min(Math.max(1, fontScale), COMPACT_TEXT.maxFontSizeMultiplier);
  const fullSheetHeight = height - statusBar;
  const lowSheetHeight = Math.round(Math.min(LOW_SHEET_HEIGHT * textScale, fullSheetHeight - ROOM_FOR_PIN));
  const belowSearch = statusBar + space.gap + sizes.field;
  const belowChips = belowSearch + sizes.target;
  const leavesRoom = (edge: number): boolean => !hasSheet || height - lowSheetHeight - edge >= ROOM_FOR_PIN;
  const top = [belowChips, belowSearch].find(leavesRoom) ?? statusBar;
  const bottom = hasSheet ? lowSheetHeight : Math.round(FOOT_HEIGHT + FOOT_TEXT_HEIGHT * (textScale - 1));
  return {
    lowSheetHeight,
    fullSheetHeight,
    noticeHeight: Math.round(NOTICE_HEIGHT * textScale),
    top,
    bottom,
    showsSearch: top >= belowSearch,
    showsChips: top >= belowChips,
  };
}
