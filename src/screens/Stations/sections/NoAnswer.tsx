import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useKnownLocation } from '../../../hooks/useLocationState';
import { useText } from '../../../i18n/useText';
import { colors, radii, shadows, sizes, space } from '../../../styles/theme';
import { LocationNotice } from '../../shared/LocationNotice';
import { useEmptyAdvice } from '../hooks/useEmptyAdvice';
import type { Results } from '../hooks/useResults';

/** Stands where the cards would, and says what they are waiting for. */
export function NoAnswer({ results }: { results: Results }): ReactNode {
  const { t } = useText();
  const advice = useEmptyAdvice(results);
  const { status } = useKnownLocation();
  if (advice) {
    const { icon, title, hint, action } = advice;
    return <Notice tone="neutral" icon={icon} message={`${title}\n${hint}`} action={action} style={styles.card} />;
  }
  if (results.isIndexing) return <Notice tone="neutral" message={t('common.loading')} style={styles.card} />;
  if (status !== 'locating') return <LocationNotice style={styles.card} />;
  return <Notice tone="neutral" icon="locate-outline" message={t('stations.findingYou')} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.header,
    margin: space.gap,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
});
