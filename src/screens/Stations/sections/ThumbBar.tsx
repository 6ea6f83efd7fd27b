import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useUiDispatch } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { viewChosen } from '../../../store/slices/finderSlice';
import { colors, radii, shadows, sizes, space } from '../../../styles/theme';

export const THUMB_BAR_HEIGHT = sizes.target + space.wideGap;

interface Props {
  inList: boolean;
  count: number;
  onLocate(): void;
}

export function ThumbBar({ inList, count, onLocate }: Props): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const other = inList ? 'map' : 'list';
  return (
    <Row style={styles.bar}>
      {!inList && (
        <View style={[styles.floating, styles.count]}>
          <Text size="small" color="label" numberOfLines={1} maxFontSizeMultiplier={1.2} aria-live="polite">
            {t('stations.count', { count })}
          </Text>
        </View>
      )}
      {!inList && (
        <IconButton
          icon="locate-outline"
          color="action"
          label={t('stations.myLocation')}
          onPress={onLocate}
          style={styles.floating}
        />
      )}
      <Button
        icon={`${other}-outline`}
        label={t(`stations.${other}`)}
        onPress={() => dispatch(viewChosen(other))}
        style={styles.toggle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.page,
    right: space.page,
    bottom: space.wideGap,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  floating: { borderRadius: radii.round, backgroundColor: colors.card, ...shadows.floating },
  count: { flexShrink: 1, marginRight: 'auto', paddingHorizontal: space.wideGap, paddingVertical: space.tight },
  toggle: { minHeight: sizes.target, paddingHorizontal: space.page, borderRadius: radii.round, ...shadows.floating },
});
