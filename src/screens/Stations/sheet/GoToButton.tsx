import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeName, stockOf, type Station } from '../../../../domain/stations/station';
import { Icon } from '../../../components/Icon';
import { describeWarning } from '../../../components/stations/describe';
import { stationFacts } from '../../../components/stations/facts';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useDirections } from '../../../hooks/useDirections';
import { useStationNetwork } from '../../../hooks/useStations';
import { useText } from '../../../i18n/useText';
import { colors, COMPACT_TEXT, radii, space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';

interface Props {
  station: Station;
  surroundings: Surroundings;
  onChoose(station: Station): void;
}

/** Starts the directions to an alternative, and leaves its sheet open for when the rider arrives. */
export function GoToButton({ station, surroundings, onChoose }: Props): ReactNode {
  const { t, format } = useText();
  const openDirections = useDirections();
  const facts = stationFacts(station, stockOf(useStationNetwork().stock, station), surroundings);
  const fromRider = surroundings.outdatedFixAt === null ? 'fromYou' : 'fromLastFix';
  const details = [
    `${format.distance(facts.placeKm ?? facts.km ?? 0)} ${t(`stations.${surroundings.place ? 'fromStation' : fromRider}`)}`,
    t('stations.shortCount', { charged: facts.charged ?? 0 }),
    describeWarning(facts, t)?.text,
  ];
  return (
    <Touch onPress={() => openDirections(station, () => onChoose(station))} style={styles.button}>
      <Icon name="navigate-outline" size={20} color="onAction" />
      <View style={styles.words}>
        <Text bold color="onAction" numberOfLines={1} {...COMPACT_TEXT}>
          {t('stations.goTo', { name: placeName(station, format.language) })}
        </Text>
        <Text size="small" color="onAction" maxFontSizeMultiplier={1.1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.wideGap,
    paddingHorizontal: space.wideGap,
    paddingVertical: space.tight,
    borderRadius: radii.control,
    backgroundColor: colors.action,
  },
  words: { flex: 1 },
});
