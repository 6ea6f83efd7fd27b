import { NO_FILTERS } from '../../../../domain/stations/filters';
import type { Advice } from '../../../components/EmptyState';
import type { NoticeProps } from '../../../components/Notice';
import { useUiDispatch } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { turnOnLocation, type LocationState } from '../../../services/locationService';
import { showToast } from '../../../services/toastService';
import { filtersSet, viewChosen } from '../../../store/slices/finderSlice';
import type { FinderEvent } from '../finderState';
import type { MapStatus } from '../sections/MapPane';
import type { Results } from './useResults';

interface Situation {
  results: Results;
  location: LocationState['status'];
  map: MapStatus;
  live: boolean;
  stationGone: boolean;
  inList: boolean;
}

interface FinderAdvice {
  /** Most pressing first. */
  notices: NoticeProps[];
  whenEmpty: Advice;
  askForLocation(): void;
}

export function useAdvice(
  { results, location, map, live, stationGone, inList }: Situation,
  send: (event: FinderEvent) => void,
): FinderAdvice {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const askForLocation = async (): Promise<void> => {
    if (!(await turnOnLocation())) showToast('error', t('stations.allowLocation'));
  };

  let whenEmpty: Advice = { icon: 'map-outline', title: t('stations.noStations'), hint: t('stations.noStationsHint') };
  if (results.matchCount > 0) {
    const action = { label: t('stations.clearFilters'), onPress: () => dispatch(filtersSet(NO_FILTERS)) };
    whenEmpty = {
      icon: 'funnel-outline',
      title: t('stations.nonePass'),
      hint: t('stations.hidden', { count: results.matchCount }),
      action,
    };
  } else if (results.found) {
    whenEmpty = { icon: 'search-outline', title: t('stations.noMatch'), hint: t('stations.noMatchHint') };
  }

  const notices: NoticeProps[] = [];
  const reading = results.found?.reading;
  if (stationGone) {
    notices.push({
      tone: 'warning',
      message: t('stations.gone'),
      action: { label: t('common.close'), onPress: () => send({ type: 'closed' }) },
    });
  }
  if (!inList && results.shown.length === 0) {
    notices.push({
      tone: 'warning',
      icon: whenEmpty.icon,
      message: whenEmpty.action ? whenEmpty.hint : whenEmpty.title,
      action: whenEmpty.action,
    });
  }
  if (!inList && map === 'slow') {
    notices.push({
      tone: 'warning',
      message: t('stations.mapSlow'),
      action: { label: t('stations.showList'), onPress: () => dispatch(viewChosen('list')) },
    });
  }
  if (reading) notices.push({ tone: 'info', icon: 'language-outline', message: t('stations.reading', { reading }) });
  // Above a keyboard there is room for the results alone.
  if (inList && results.found) return { notices, whenEmpty, askForLocation };

  if (!live) notices.push({ tone: 'neutral', icon: 'cloud-offline-outline', message: t('common.offline') });
  if (map === 'unavailable')
    notices.push({ tone: 'neutral', icon: 'map-outline', message: t('stations.mapUnavailable') });
  if (location !== 'found' && location !== 'locating') {
    const action = { label: t(location === 'noAnswer' ? 'common.retry' : 'stations.turnOn'), onPress: askForLocation };
    notices.push({ tone: 'neutral', icon: 'location-outline', message: t(`stations.location.${location}`), action });
  }
  return { notices, whenEmpty, askForLocation };
}
