import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touch } from '../components/Touch';
import { useText } from '../i18n/useText';
import { colors, radii, shadows, space } from '../styles/theme';
import type { TabRoutes } from '../types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-outline',
  Rent: 'key-outline',
  Stations: 'location-outline',
  History: 'time-outline',
  Profile: 'person-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useText();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected ? 'text' : 'secondary';
        return (
          <Touch
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} color={color} />
            <Text size="caption" bold={selected} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.tight,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.card,
    ...shadows.upward,
  },
  tab: { flexGrow: 1, minWidth: '19%', alignItems: 'center', paddingTop: space.gap, paddingBottom: space.tight },
});
