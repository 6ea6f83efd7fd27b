import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { filtersSet } from '../../../store/slices/finderSlice';
import { space } from '../../../styles/theme';

export const FilterChips = memo(function FilterChips(): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const filters = useUiState((state) => state.finder.filters);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="flash-outline"
        label={t('stations.hasCharged')}
        checked={filters.charged}
        onChange={(charged) => dispatch(filtersSet({ charged }))}
      />
      <Chip
        icon="time-outline"
        label={t('stations.openNow')}
        checked={filters.openNow}
        onChange={(openNow) => dispatch(filtersSet({ openNow }))}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.gap, paddingHorizontal: space.page },
});
