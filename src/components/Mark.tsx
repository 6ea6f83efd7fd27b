import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { MARK } from '../styles/mark';
import { colors } from '../styles/theme';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={MARK.cornerRadius} fill={colors.action} />
      <Path
        d={MARK.path}
        fill="none"
        stroke={colors.onAction}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
