import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { useUiDispatch } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { viewChosen } from '../../../store/slices/finderSlice';
import { space } from '../../../styles/theme';
import type { Surroundings } from '../../../types/surroundings';
import { LocationNotice } from '../../shared/LocationNotice';
import type { Results } from '../hooks/useResults';
import { ResultNotice } from './ResultNotice';

const LOOK = { isFloating: true, style: { marginHorizontal: space.page } };

interface Props {
  results: Results;
  surroundings: Surroundings;
  isMapSlow: boolean;
}

/** The map has room for one notice, so this is the most pressing. */
function subjectOf({ results, surroundings, isMapSlow }: Props): 'results' | 'oldFix' | 'slowMap' | 'offline' | null {
  if (results.emptyPlace || results.found?.reading) return 'results';
  if (surroundings.outdatedFixAt !== null) return 'oldFix';
  if (isMapSlow) return 'slowMap';
  return surroundings.isLive ? null : 'offline';
}

export function hasMapNotice(props: Props): boolean {
  return subjectOf(props) !== null;
}

export function MapNotice(props: Props): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const showList = { label: t('stations.showList'), onPress: () => dispatch(viewChosen('list')) };
  switch (subjectOf(props)) {
    case 'results':
      return <ResultNotice results={props.results} {...LOOK} />;
    case 'oldFix':
      return <LocationNotice {...LOOK} />;
    case 'slowMap':
      return <Notice tone="warning" message={t('stations.mapSlow')} action={showList} {...LOOK} />;
    case 'offline':
      return <Notice tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} {...LOOK} />;
    case null:
      return null;
  }
}
