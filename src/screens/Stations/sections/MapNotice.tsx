import type { ReactNode } from 'react';
import { Notice, type NoticeProps } from '../../../components/Notice';
import { useUiDispatch } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { viewChosen } from '../../../store/slices/finderSlice';
import type { Surroundings } from '../../../types/surroundings';
import { LocationNotice } from '../../shared/LocationNotice';
import type { Results } from '../hooks/useResults';
import { ResultNotice } from './ResultNotice';

interface Props extends Pick<NoticeProps, 'style'> {
  results: Results;
  surroundings: Surroundings;
  isMapSlow: boolean;
}

/** The map has room for one notice, so this is the most pressing. */
export function MapNotice({ results, surroundings, isMapSlow, style }: Props): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  if (results.emptyPlace || results.found?.reading) return <ResultNotice results={results} style={style} />;
  if (surroundings.outdatedFixAt !== null) return <LocationNotice style={style} />;
  if (isMapSlow) {
    const action = { label: t('stations.showList'), onPress: () => dispatch(viewChosen('list')) };
    return <Notice tone="warning" message={t('stations.mapSlow')} action={action} style={style} />;
  }
  if (surroundings.isLive) return null;
  return <Notice tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} style={style} />;
}
