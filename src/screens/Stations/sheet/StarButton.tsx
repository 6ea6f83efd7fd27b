import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useStar } from '../../../hooks/useStars';
import { useText } from '../../../i18n/useText';

export function StarButton({ stationId }: { stationId: string }): ReactNode {
  const { t } = useText();
  const { isStarred, toggle } = useStar(stationId);
  if (isStarred) return <IconButton icon="star" color="warning" label={t('stations.unstar')} onPress={toggle} />;
  return <IconButton icon="star-outline" label={t('stations.star')} onPress={toggle} />;
}
