import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaceChoice } from '../../../../domain/places/finder';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useText } from '../../../i18n/useText';
import { space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';
import { LocationNotice } from '../../shared/LocationNotice';
import type { Send } from '../finderState';
import { useEmptyAdvice } from '../hooks/useEmptyAdvice';
import type { Results } from '../hooks/useResults';
import { PlaceSuggestion } from './PlaceSuggestion';
import { RecentSearches } from './RecentSearches';
import { ResultNotice } from './ResultNotice';

// Above a keyboard, more would push the first station out of sight.
const SUGGESTIONS_ABOVE_STATIONS = 2;

export interface ListHeaderProps {
  results: Results;
  surroundings: Surroundings;
  isTyping: boolean;
  hasMap: boolean;
  send: Send;
  onChoosePlace(choice: PlaceChoice): void;
}

export function shownSuggestions({ found, list }: Results, isTyping: boolean): PlaceChoice[] {
  const offered = isTyping ? (found?.suggestions ?? []) : [];
  return offered.slice(0, Math.max(SUGGESTIONS_ABOVE_STATIONS, offered.length - list.count));
}

/** What comes above the rows, or stands in for them. */
export function ListHeader({
  results,
  surroundings,
  isTyping,
  hasMap,
  send,
  onChoosePlace,
}: ListHeaderProps): ReactNode {
  const { t } = useText();
  const advice = useEmptyAdvice(results);
  const { found, list, isIndexing } = results;
  const suggestions = shownSuggestions(results, isTyping);
  const hasFreshFix = surroundings.position !== null && surroundings.outdatedFixAt === null;
  return (
    <>
      {isTyping && !found && <RecentSearches onPick={(query) => send({ type: 'typed', query })} />}
      {!isTyping && !surroundings.isLive && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} style={styles.strip} />
      )}
      {!isTyping && !hasMap && (
        <Notice tone="neutral" icon="map-outline" message={t('stations.mapUnavailable')} style={styles.strip} />
      )}
      {!isTyping && !hasFreshFix && <LocationNotice style={styles.strip} />}
      <ResultNotice results={results} style={styles.strip} />
      {suggestions.map((choice, at) => (
        <PlaceSuggestion key={at} {...choice} onChoose={onChoosePlace} />
      ))}
      {advice && suggestions.length === 0 && <EmptyState {...advice} />}
      {advice?.action && suggestions.length > 0 && (
        <Notice tone="neutral" icon={advice.icon} message={advice.hint} action={advice.action} style={styles.strip} />
      )}
      {isIndexing && list.count === 0 && <Skeleton />}
    </>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: space.page, borderRadius: 0 } });
