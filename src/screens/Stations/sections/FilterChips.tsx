import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Landmark } from '../../../../domain/places/landmark';
import { Chip, RemovableChip } from '../../../components/Chip';
import { describePlace } from '../../../components/stations/describePlace';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { filtersSet } from '../../../store/slices/finderSlice';
import { space } from '../../../styles/theme';
import type { Send } from '../finderState';

export const FilterChips = memo(function FilterChips({
  place,
  send,
}: {
  place: Landmark | null;
  send: Send;
}): ReactNode {
  const { t, format } = useText();
  const name = place && describePlace(place, t, format);
  const dispatch = useUiDispatch();
  const filters = useUiState((state) => state.finder.filters);
  return (
    <ScrollView
      // A new place starts the strip from its left end, where the place's chip is.
      key={name}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {name !== null && (
        <RemovableChip
          label={t('places.near', { place: name })}
          spoken={t('places.clear', { place: name })}
          onRemove={() => send({ type: 'placeCleared' })}
        />
      )}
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
