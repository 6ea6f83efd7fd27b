import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useUiDispatch } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { viewChosen } from '../../../store/slices/finderSlice';
import { radii, shadows, sizes } from '../../../styles/theme';

export const ViewToggle = memo(function ViewToggle({
  to,
  onPress,
}: {
  to: 'map' | 'list';
  onPress?(): void;
}): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  function toggle(): void {
    onPress?.();
    dispatch(viewChosen(to));
  }
  return (
    <Button
      // Over the map, Directions is the one main button.
      kind={to === 'map' ? 'primary' : 'secondary'}
      icon={`${to}-outline`}
      label={t(`stations.${to}`)}
      maxFontSizeMultiplier={1.2}
      onPress={toggle}
      style={[styles.toggle, to === 'list' && shadows.floating]}
    />
  );
});

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.target, borderWidth: 0, borderRadius: radii.round },
});
