import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Landmark } from '../../../../domain/places/landmark';
import type { Filters } from '../../../../domain/stations/filters';
import { Chip, RemovableChip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { describePlace } from '../../../components/stations/describePlace';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { filtersSet } from '../../../store/slices/finderSlice';
import { space } from '../../../styles/theme';
import type { Send } from '../finderState';

function FilterChip({ filter, ...look }: { filter: keyof Filters; icon: IconName; label: string }): ReactNode {
  const dispatch = useUiDispatch();
  const isOn = useUiState((state) => state.finder.filters[filter]);
  return <Chip {...look} checked={isOn} onChange={(checked) => dispatch(filtersSet({ [filter]: checked }))} />;
}

export const FilterChips = memo(function FilterChips({
  place,
  send,
}: {
  place: Landmark | null;
  send: Send;
}): ReactNode {
  const { t, format } = useText();
  const name = place && describePlace(place, t, format);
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
      <FilterChip filter="charged" icon="flash-outline" label={t('stations.hasCharged')} />
      <FilterChip filter="openNow" icon="time-outline" label={t('stations.openNow')} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.gap, paddingHorizontal: space.page },
});
