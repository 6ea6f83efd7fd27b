import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { withThousands } from '../../domain/money';
import type { MonthBar } from '../../domain/rentals/savings';
import { bangkokMidnight } from '../../domain/time';
import { useText } from '../i18n/useText';
import { colors, space } from '../styles/theme';
import { Text } from './Text';

const [WIDTH, TALLEST, SHORTEST] = [24, 120, 3];

/** Each bar is its own element, so that a screen reader says its month and amount. */
export function MonthChart({ bars }: { bars: MonthBar[] }): ReactNode {
  const { format } = useText();
  const scroller = useRef<ScrollView>(null);
  const most = Math.max(...bars.map(({ kgAvoided }) => kgAvoided)) || 1;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      contentContainerStyle={styles.chart}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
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
            <Text size="caption" color="secondary">
              {format.shortMonth(start)}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignItems: 'flex-end' },
  column: { flexGrow: 1, minWidth: 40, alignItems: 'center', gap: space.tight, paddingHorizontal: space.tight },
});
