import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../styles/theme';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Id> {
  title?: string;
  /** Names the group where it has no title of its own. */
  label?: string;
  options: { id: Id; name: string; hint: string; figure?: string }[];
  value: Id | undefined;
  onChange(id: Id): void;
}

export function Choices<Id extends string>({ title, label = title, options, value, onChange }: Props<Id>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {title && <Heading>{title}</Heading>}
      {options.map(({ id, name, hint, figure }) => (
        <Touch
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[styles.card, id === value && styles.chosen]}
        >
          <Icon
            name={id === value ? 'radio-button-on' : 'radio-button-off'}
            color={id === value ? 'action' : 'secondary'}
          />
          <View style={styles.words}>
            <Row wrap>
              <Text bold style={styles.name}>
                {name}
              </Text>
              {figure && (
                <Text bold color="action">
                  {figure}
                </Text>
              )}
            </Row>
            {hint !== '' && (
              <Text size="small" color="secondaryOnInset">
                {hint}
              </Text>
            )}
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.gap },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.wideGap,
    padding: space.wideGap,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  words: { flex: 1 },
  name: { flexGrow: 1, maxWidth: '100%' },
});
