import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

// The web has a colour of its own for a switch that is on.
const THUMB = { thumbColor: colors.card, activeThumbColor: colors.action };

interface Words {
  title: string;
  hint: string;
  icon?: IconName;
  danger?: boolean;
}

function RowWords({ title, hint, icon, danger }: Words): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} color={danger ? 'error' : 'action'} />}
      <View style={styles.words}>
        <Text bold color={danger ? 'error' : 'text'}>
          {title}
        </Text>
        <Text size="small" color="secondary">
          {hint}
        </Text>
      </View>
    </>
  );
}

export function MenuRow({ busy, onPress, ...words }: Words & { busy?: boolean; onPress(): void }): ReactNode {
  return (
    <Touch disabled={busy} onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.action} />
      ) : (
        <Icon name="chevron-forward" size={20} color="secondary" />
      )}
    </Touch>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...words
}: Words & { value: boolean; onChange(value: boolean): void }): ReactNode {
  return (
    <View style={styles.row}>
      {/* The words widen the thumb's target. Screen readers get the switch itself. */}
      <Touch
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.words]}
      >
        <RowWords {...words} />
      </Touch>
      <Switch
        // On phones, Switch ignores aria-label.
        accessibilityLabel={words.title}
        value={value}
        onValueChange={onChange}
        {...THUMB}
        trackColor={{ false: colors.secondary, true: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.wideGap },
  words: { flex: 1 },
});
