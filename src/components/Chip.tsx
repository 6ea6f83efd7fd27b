import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  icon: IconName;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Chip({ label, icon, checked, onChange }: Props): ReactNode {
  const isNarrow = useWindowDimensions().width < sizes.narrowPhone;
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
}

/** A choice that stands until it is tapped away. */
export function RemovableChip({
  label,
  spoken,
  onRemove,
}: {
  label: string;
  spoken: string;
  onRemove(): void;
}): ReactNode {
  return (
    <Touch aria-label={spoken} onPress={onRemove}>
      <Row style={[styles.chip, styles.checked]}>
        <Icon name="flag" size={16} color="onAction" />
        <Text bold size="small" color="onAction" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.choice}>
          {label}
        </Text>
        <Icon name="close" size={18} color="onAction" />
      </Row>
    </Touch>
  );
}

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
  choice: { maxWidth: 170 },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
});
