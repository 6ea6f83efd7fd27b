import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { withThousands } from '../../domain/money';
import type { MonthBar } from '../../domain/rentals/savings';
import { bangkokMidnight } from '../../domain/time';
import { useText } from '../i18n/useText';
import { colors, space } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const [WIDTH, TALLEST, SHORTEST] = [24, 120, 3];

/** Each bar is its own element, so that a screen reader says its month and amount. */
export function MonthChart({ bars }: { bars: MonthBar[] }): ReactNode {
  const { t, format } = useText();
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const [chartWidth, setChartWidth] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const most = Math.max(...bars.map(({ kgAvoided }) => kgAvoided)) || 1;
  function showNewest(width: number): void {
    setChartWidth(width);
    scroller.current?.scrollToEnd({ animated: false });
  }
  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.chart}
        persistentScrollbar
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        onContentSizeChange={showNewest}
      >
        {bars.map(({ month, kgAvoided }) => {
          const height = Math.max(SHORTEST, (kgAvoided / most) * TALLEST);
          const start = bangkokMidnight(month);
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${format.month(start)}: ${format.kg(kgAvoided)}`}
              style={styles.column}
            >
              <Text bold size="caption" color="label">
                {withThousands(kgAvoided, kgAvoided === 0 ? 0 : 1)}
              </Text>
              <Svg width={WIDTH} height={height}>
                <Rect
                  width={WIDTH}
                  height={height}
                  rx={SHORTEST}
                  fill={kgAvoided > 0 ? colors.accent : colors.inputBorder}
                />
              </Svg>
              <Text centered size="caption" color="secondary">
                {`${format.shortMonth(start)}\n${format.year(start)}`}
              </Text>
            </View>
          );
        })}
      </ScrollView>
      {chartWidth > frameWidth + 1 && (
        <Row>
          <Icon name="swap-horizontal-outline" size={16} color="secondary" />
          <Text fill size="caption" color="secondary">
            {t('savings.earlierMonths')}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignItems: 'flex-end' },
  column: { flexGrow: 1, minWidth: 40, alignItems: 'center', gap: space.tight, paddingHorizontal: space.tight },
});
