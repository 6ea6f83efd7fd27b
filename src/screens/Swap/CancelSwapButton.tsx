import type { ReactNode } from 'react';
import type { Swap } from '../../../domain/records/rider';
import { useCancelSwap } from '../../hooks/useSwapActions';
import { useText } from '../../i18n/useText';
import { ConfirmedRequest } from '../shared/ConfirmedRequest';

export function CancelSwapButton({ swap }: { swap: Swap }): ReactNode {
  const { t } = useText();
  return (
    <ConfirmedRequest
      request={useCancelSwap(swap)}
      label={t('swaps.cancel')}
      title={t('swaps.cancelTitle')}
      message={t('rental.cancelUnpaid')}
      actionLabel={t('common.confirmCancel')}
    />
  );
}
