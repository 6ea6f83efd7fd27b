import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Landmark } from '../../../../domain/places/landmark';
import { describePlace } from '../../../components/stations/describePlace';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n/useText';
import { colors, space } from '../../../styles/theme';
import type { Section } from '../listItems';

interface Props {
  section: Section;
  place: Landmark | null;
}

export const SectionHeading = memo(function SectionHeading({ section, place }: Props): ReactNode {
  const { t, format } = useText();
  const titles: Record<Section, string> = {
    mine: t('stations.mine'),
    others: t('stations.others'),
    outside: place ? t('places.outside', { place: describePlace(place, t, format) }) : t('places.farther'),
    farther: t('places.farther'),
  };
  return (
    <Text bold role="heading" size="caption" color="secondaryOnInset" style={styles.heading}>
      {titles[section]}
    </Text>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.page, paddingVertical: space.tight, backgroundColor: colors.inset },
});
