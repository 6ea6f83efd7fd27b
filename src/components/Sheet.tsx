import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Easing, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '../i18n/useText';
import { colors, radii, shadows, sizes, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useLatestCallback } from './useLatestCallback';
import { useReducedMotion } from './useReducedMotion';

const DRAG_STARTS_AT = 6;
const DRAG_COUNTS_AT = 48;
const SLIDE_MS = 200;
const EASE_OUT = Easing.out(Easing.cubic);
const IS_NATIVE = process.env.EXPO_OS !== 'web';

export interface SheetFrame {
  height: number;
  tallest: number;
  expanded: boolean;
  onExpand(expanded: boolean): void;
  onClose(): void;
}

interface Props extends SheetFrame {
  title: string;
  /** An icon button beside Close. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises over the screen without blocking it. */
export function Sheet({
  title,
  height,
  tallest,
  expanded,
  onExpand,
  onClose,
  action,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useText();
  const duration = useReducedMotion() ? 0 : SLIDE_MS;
  // The entrance is a transform, which a phone runs without the JavaScript thread while the map is being redrawn.
  const [entrance] = useState(() => new Animated.Value(height));
  useEffect(() => {
    Animated.timing(entrance, { toValue: 0, duration, easing: EASE_OUT, useNativeDriver: IS_NATIVE }).start();
  }, [entrance, duration]);

  const [shown] = useState(() => new Animated.Value(height));
  const slideTo = useLatestCallback((toValue: number) =>
    Animated.timing(shown, { toValue, duration, useNativeDriver: false }).start(),
  );
  useEffect(() => slideTo(height), [height, slideTo]);

  const follow = useLatestCallback((dy: number) => shown.setValue(Math.max(0, Math.min(tallest, height - dy))));
  const release = useLatestCallback((dy: number) => {
    slideTo(height);
    if (dy < -DRAG_COUNTS_AT) onExpand(true);
    else if (dy > (expanded ? height * 0.6 : DRAG_COUNTS_AT)) onClose();
    else if (dy > DRAG_COUNTS_AT) onExpand(false);
  });
  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > DRAG_STARTS_AT,
        onPanResponderMove: (_, { dy }) => follow(dy),
        onPanResponderRelease: (_, { dy }) => release(dy),
        onPanResponderTerminate: () => release(0),
        onPanResponderTerminationRequest: () => false,
      }),
    [follow, release],
  );

  return (
    <Animated.View style={[styles.anchor, { transform: [{ translateY: entrance }] }]}>
      <Animated.View role="dialog" aria-label={title} style={[styles.sheet, { height: shown }]}>
        <View style={styles.head} {...drag.panHandlers}>
          <Pressable
            // A drag that changes the state must not also end as a click on this button.
            key={String(expanded)}
            role="button"
            aria-label={`${title}, ${t(expanded ? 'stations.collapse' : 'stations.expand')}`}
            aria-expanded={expanded}
            onPress={() => onExpand(!expanded)}
            style={styles.grip}
          >
            <View style={styles.handle} />
            <Text
              bold
              size="title"
              numberOfLines={expanded ? 4 : 2}
              maxFontSizeMultiplier={1.3}
              selectable={false}
              style={{ marginRight: (action ? 2 : 1) * sizes.target - space.page }}
            >
              {title}
            </Text>
          </Pressable>
          <View style={styles.buttons}>
            {action}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        <ScrollView key={title} tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.upward,
  },
  head: { paddingBottom: space.tight },
  grip: { minHeight: sizes.target, gap: space.gap, paddingTop: space.gap, paddingHorizontal: space.card },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  buttons: { position: 'absolute', top: space.gap, right: space.gap, flexDirection: 'row' },
  content: { gap: space.gap, paddingHorizontal: space.card, paddingBottom: space.wideGap },
  footer: {
    gap: space.tight,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
