import type { ComponentProps, ReactNode } from 'react';
import type { Point } from '../../../domain/geo';
import { Button } from '../../components/Button';
import { useText } from '../../i18n/useText';
import { openDirections } from '../../services/linkService';
import { showToast } from '../../services/toastService';

export function DirectionsButton({
  to,
  ...look
}: { to: Point } & Pick<ComponentProps<typeof Button>, 'kind' | 'style'>): ReactNode {
  const { t } = useText();
  async function open(): Promise<void> {
    if (!(await openDirections(to))) showToast('error', t('stations.directionsFailed'));
  }
  return <Button icon="navigate-outline" label={t('stations.directions')} onPress={open} {...look} />;
}
