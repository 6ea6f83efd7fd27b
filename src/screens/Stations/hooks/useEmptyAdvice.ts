import { NO_FILTERS } from '../../../../domain/stations/filters';
import type { Advice } from '../../../components/EmptyState';
import { useUiDispatch } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { filtersSet } from '../../../store/slices/finderSlice';
import type { Results } from './useResults';

/** Why no station is shown, and what to do about it. Null while there are some, or may yet be. */
export function useEmptyAdvice(results: Results): Advice | null {
  const { list, matchCount, found, isIndexing, isPartial, lacksLandmarks } = results;
  const { t } = useText();
  const dispatch = useUiDispatch();
  if (list.count > 0 || isIndexing) return null;
  if (found?.isUnreadableLink) {
    return { icon: 'link-outline', title: t('places.shortLink'), hint: t('places.shortLinkHint') };
  }
  if (matchCount > 0) {
    return {
      icon: 'funnel-outline',
      title: t('stations.nonePass'),
      hint: t('stations.hidden', { count: matchCount }),
      action: { label: t('stations.clearFilters'), onPress: () => dispatch(filtersSet(NO_FILTERS)) },
    };
  }
  if (isPartial || (found && lacksLandmarks)) {
    const title = t(isPartial ? 'stations.partial' : 'stations.placesPartial');
    return { icon: 'cloud-download-outline', title, hint: t('stations.partialHint') };
  }
  if (found) return { icon: 'search-outline', title: t('stations.noMatch'), hint: t('stations.noMatchHint') };
  return { icon: 'map-outline', title: t('stations.noStations'), hint: t('stations.noStationsHint') };
}
