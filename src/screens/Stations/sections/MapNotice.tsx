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
export function MapNotice({ results, surroundings, isMapSlow }: Props): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  if (results.emptyPlace || results.found?.reading) return <ResultNotice results={results} {...LOOK} />;
  if (surroundings.outdatedFixAt !== null) return <LocationNotice {...LOOK} />;
  if (isMapSlow) {
    const action = { label: t('stations.showList'), onPress: () => dispatch(viewChosen('list')) };
    return <Notice tone="warning" message={t('stations.mapSlow')} action={action} {...LOOK} />;
  }
  if (surroundings.isLive) return null;
  return <Notice tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} {...LOOK} />;
}
