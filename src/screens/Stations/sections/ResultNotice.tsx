import type { ReactNode } from 'react';
import { Notice, type NoticeLook } from '../../../components/Notice';
import { describePlace } from '../../../components/stations/describePlace';
import { useText } from '../../../i18n/useText';
import type { Results } from '../hooks/useResults';

/** Says when the results are not quite what was asked for. Otherwise it is nothing. */
export function ResultNotice({ results, ...look }: { results: Results } & NoticeLook): ReactNode {
  const { t, format } = useText();
  const { found, emptyPlace } = results;
  if (emptyPlace) {
    const message = t('places.noneThere', { place: describePlace(emptyPlace, t, format) });
    return <Notice tone="info" message={message} {...look} />;
  }
  if (!found?.reading) return null;
  const message = t('stations.reading', { reading: found.reading });
  return <Notice tone="info" icon="language-outline" message={message} {...look} />;
}
