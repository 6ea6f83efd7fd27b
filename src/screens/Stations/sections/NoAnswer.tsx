import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { useKnownLocation } from '../../../hooks/useLocationState';
import { useText } from '../../../i18n/useText';
import { radii, sizes, space } from '../../../styles/theme';
import { LocationNotice } from '../../shared/LocationNotice';
import { useEmptyAdvice } from '../hooks/useEmptyAdvice';
import type { Results } from '../hooks/useResults';

const LOOK = { isFloating: true, style: { minHeight: sizes.header, margin: space.gap, borderRadius: radii.card } };

/** Stands where the cards would, and says what they are waiting for. */
export function NoAnswer({ results }: { results: Results }): ReactNode {
  const { t } = useText();
  const advice = useEmptyAdvice(results);
  const { status } = useKnownLocation();
  if (advice) {
    const { icon, title, hint, action } = advice;
    return <Notice tone="neutral" icon={icon} title={title} message={hint} action={action} {...LOOK} />;
  }
  if (results.isIndexing) return <Notice tone="neutral" message={t('common.loading')} {...LOOK} />;
  if (status !== 'locating') return <LocationNotice {...LOOK} />;
  return <Notice tone="neutral" icon="locate-outline" message={t('stations.findingYou')} {...LOOK} />;
}
