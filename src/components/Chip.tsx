import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, shadows, space } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';

const NARROW_PHONE = 360;

interface Props {
  label: string;
  icon: IconName;
  checked: boolean;
  onChange(checked: boolean): void;
}

export const Chip = memo(function Chip({ label, icon, checked, onChange }: Props): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  const ink = checked ? 'onAction' : 'label';
  return (
    <Touch role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row style={[styles.chip, checked && styles.checked]}>
        {(checked || !isNarrow) && <Icon name={checked ? 'checkmark' : icon} size={16} color={ink} />}
        <Text bold size="small" color={ink} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Row>
    </Touch>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    columnGap: space.tight,
    paddingHorizontal: space.wideGap,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
});
