import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockLevel } from '../../../../domain/stations/availability';
import { countTone, describeCount } from '../../../components/stations/describe';
import type { StationFacts } from '../../../components/stations/facts';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n/useText';
import { colors, radii, space, tones, type Tone } from '../../../styles/theme';

// Any larger, and the three would not share a line on a narrow phone.
const FIGURE_TEXT = { maxFontSizeMultiplier: 1.15 };

interface FigureProps {
  value: string;
  label: string;
  tone?: Tone;
  spoken?: string;
}

function Figure({ value, label, tone, spoken = `${value} ${label}` }: FigureProps): ReactNode {
  const { ink, ground } = tones[tone ?? 'neutral'];
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.figure, { backgroundColor: colors[ground] }]}>
      <Text bold size="headline" color={tone ? ink : 'text'} {...FIGURE_TEXT} style={styles.value}>
        {value}
      </Text>
      <Text size="caption" color={ink} {...FIGURE_TEXT}>
        {label}
      </Text>
    </View>
  );
}

/** Count, distance and time. */
export function StationFigures({ facts, isFixOutdated }: { facts: StationFacts; isFixOutdated: boolean }): ReactNode {
  const { t, format } = useText();
  const { charged, isCountOld, km, minutes } = facts;
  return (
    <View style={styles.figures}>
      <Figure
        value={String(charged ?? '?')}
        label={t(`stations.level.${isCountOld ? 'old' : stockLevel(charged)}`)}
        spoken={describeCount(charged, t)}
        tone={countTone(facts)}
      />
      {km !== null && isFixOutdated && (
        <Figure value={format.distance(km)} label={t('stations.fromLastFix')} tone="warning" />
      )}
      {km !== null && !isFixOutdated && <Figure value={format.distance(km)} label={t('stations.fromYou')} />}
      {minutes !== null && !isFixOutdated && <Figure value={format.duration(minutes)} label={t('stations.ride')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight + 2 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.tight,
    paddingVertical: space.tight,
    borderRadius: radii.control,
  },
  value: { marginBottom: -space.tight - 2 },
});
