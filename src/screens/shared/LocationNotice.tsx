import type { ReactNode } from 'react';
import { MINUTE_MS } from '../../../domain/time';
import { Notice, type NoticeLook } from '../../components/Notice';
import { useLocationRequest, useKnownLocation } from '../../hooks/useLocationState';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n/useText';

/** Says why there is no position, or how old it is, and offers the way to a new one. Otherwise it is nothing. */
export function LocationNotice(look: NoticeLook): ReactNode {
  const { t, format } = useText();
  const now = useNow();
  const { status, outdatedFixAt } = useKnownLocation();
  const { request } = useLocationRequest();
  const isBlocked = status === 'denied' || status === 'off';
  const action = { label: t(isBlocked ? 'stations.turnOn' : 'common.retry'), onPress: request };
  const notice = { icon: 'location-outline', action, ...look } as const;

  if (outdatedFixAt !== null) {
    const age = t('common.ago', { duration: format.duration(Math.ceil((now - outdatedFixAt) / MINUTE_MS)) });
    return <Notice {...notice} tone="warning" message={t('stations.location.outdated', { age })} />;
  }
  if (status === 'found' || status === 'locating') return null;
  return <Notice {...notice} tone="neutral" message={t(`stations.location.${status}`)} />;
}
