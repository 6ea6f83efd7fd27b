import { useState } from 'react';
import type { Point } from '../../domain/geo';
import { useText } from '../i18n/useText';
import { openDirections } from '../services/linkService';
import { showToast } from '../services/toastService';

// A tap this soon after the button appears is the second half of a double tap on whatever stood there.
const DOUBLE_TAP_MS = 350;

export function useDirections(): (to: Point, onLeave?: () => void) => Promise<void> {
  const { t } = useText();
  const [shownAt] = useState(() => performance.now());
  return async (to, onLeave) => {
    if (performance.now() - shownAt < DOUBLE_TAP_MS) return;
    onLeave?.();
    if (!(await openDirections(to))) showToast('error', t('stations.directionsFailed'));
  };
}
