import type { Point } from '../../domain/geo';
import { useText } from '../i18n/useText';
import { openDirections } from '../services/linkService';
import { showToast } from '../services/toastService';

export function useDirections(): (to: Point) => Promise<void> {
  const { t } = useText();
  return async (to) => {
    if (!(await openDirections(to))) showToast('error', t('stations.directionsFailed'));
  };
}
