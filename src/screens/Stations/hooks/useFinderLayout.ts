import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Frame } from '../../../components/map/camera';
import { sizes } from '../../../styles/theme';
import type { Mode } from '../finderState';
import { finderLayout, type Layout } from '../layout';

const USUAL_TAB_BAR_HEIGHT = 55;

interface FinderLayout {
  layout: Layout;
  frame: Frame;
  statusBar: number;
  onLayout(event: LayoutChangeEvent): void;
}

export function useFinderLayout(mode: Mode, hasNotice: boolean): FinderLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // An estimate serves until the screen is measured, so that the first paint has the cards.
  const [width, setWidth] = useState(Math.min(window.width, sizes.phoneColumn));
  const [height, setHeight] = useState(window.height - USUAL_TAB_BAR_HEIGHT - insets.bottom);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab measures nothing.
    if (layout.height === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  const layout = finderLayout(height, insets.top, window.fontScale, mode === 'sheetOverMap');
  const { bottom } = layout;
  const top = layout.top + (hasNotice && mode === 'map' ? layout.noticeHeight : 0);
  const frame = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);
  return { layout, frame, statusBar: insets.top, onLayout };
}
