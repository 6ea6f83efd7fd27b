import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../styles/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size: number;
  ground: ColorName;
  ink: ColorName;
}

export function Disc({ icon, size, ground, ink }: Props): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
