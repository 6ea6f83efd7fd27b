import { moderateScale } from 'react-native-size-matters';
import { colors, type ColorName } from './colors';

export { colors, type ColorName };

export type Tone = 'info' | 'good' | 'warning' | 'error' | 'neutral';

export const tones: Record<Tone, { ink: ColorName; ground: ColorName }> = {
  info: { ink: 'action', ground: 'accentTint' },
  good: { ink: 'good', ground: 'goodTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  error: { ink: 'error', ground: 'errorTint' },
  neutral: { ink: 'secondaryOnInset', ground: 'inset' },
};

export const fonts = { regular: 'NotoSansThai_400Regular', bold: 'NotoSansThai_700Bold' } as const;
export const fontSizes = { caption: 12, small: 14, body: 16, title: 18, headline: 24, display: 32 } as const;
/** Thai stacks marks above and below the line; phones clip them in anything tighter. */
export const LINE_HEIGHT = 1.6;

/** For text over the map, which would cover it at the largest sizes. The list and the sheet say the same in full. */
export const COMPACT_TEXT = { maxFontSizeMultiplier: 1.3 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 20, tabBar: 30, round: 999 } as const;

export const space = {
  tight: 4,
  gap: 8,
  wideGap: 12,
  page: 16,
  /** 20 on most phones, less on the narrowest. */
  card: Math.min(20, Math.round(moderateScale(20, 2))),
} as const;

export const sizes = {
  target: 48,
  field: 52,
  header: 60,
  stationRow: 78,
  narrowPhone: 360,
  phoneColumn: 480,
  tallPhone: 700,
} as const;
export const PRESSED_OPACITY = 0.7;

export const shadows = {
  card: { boxShadow: `0 2px 4px ${colors.shadow}` },
  floating: { boxShadow: `0 2px 8px ${colors.raisedShadow}` },
  upward: { boxShadow: `0 -2px 8px ${colors.raisedShadow}` },
} as const;

/** Text as it is typed. The field around it shows the focus. */
export const typing = {
  flex: 1,
  minWidth: 0,
  padding: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
  fontFamily: fonts.regular,
  fontSize: fontSizes.body,
  color: colors.text,
} as const;

/** A row that runs the width of a list, with a hairline below. */
export const listRow = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.wideGap,
  paddingHorizontal: space.page,
  paddingVertical: 5,
  borderBottomWidth: 1,
  borderColor: colors.border,
} as const;
