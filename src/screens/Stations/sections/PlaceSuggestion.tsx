import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { areaOfLandmark } from '../../../../domain/places/area-line';
import type { PlaceChoice } from '../../../../domain/places/finder';
import { knownKind, type LandmarkKind } from '../../../../domain/places/landmark';
import { placeName } from '../../../../domain/stations/station';
import { Icon, type IconName } from '../../../components/Icon';
import { describeArea } from '../../../components/stations/describePlace';
import { scaledLines, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useText } from '../../../i18n/useText';
import { colors, listRow } from '../../../styles/theme';

const ICONS: Partial<Record<LandmarkKind, IconName>> = {
  province: 'map-outline',
  district: 'map-outline',
  subdistrict: 'map-outline',
  airport: 'airplane-outline',
  rail: 'train-outline',
  mall: 'bag-handle-outline',
  marketplace: 'storefront-outline',
  university: 'school-outline',
  hospital: 'medkit-outline',
  park: 'leaf-outline',
  pier: 'boat-outline',
  stop: 'bus-outline',
};

interface Props extends PlaceChoice {
  onChoose(choice: PlaceChoice): void;
}

export const PlaceSuggestion = memo(function PlaceSuggestion({ place, words, onChoose }: Props): ReactNode {
  const { t, format } = useText();
  const kind = knownKind(place.kind);
  const name = placeName(place, format.language);
  const area = kind === 'province' ? '' : areaOfLandmark(place, format.language) || describeArea(place, t, format);
  return (
    <Touch testID="place-suggestion" onPress={() => onChoose({ place, words })} style={styles.row}>
      <Icon name={ICONS[kind] ?? 'flag-outline'} size={20} color="action" />
      <View style={styles.words}>
        <Text bold color="action" numberOfLines={scaledLines(1)}>
          {words ? t('places.wordsNear', { words, place: name }) : t('places.near', { place: name })}
        </Text>
        <Text size="caption" color="secondaryOnInset" numberOfLines={scaledLines(1)}>
          {t(`places.kind.${kind}`) + (area && ` · ${area}`)}
        </Text>
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: { ...listRow, backgroundColor: colors.accentTint },
  words: { flex: 1 },
});
