import type { Payment } from '../../domain/records/rider';
import { useText } from '../i18n/useText';
import { abandonPayment, recheckPayment, startPayment } from '../services/paymentService';
import type { ActionInput } from '../services/requestService';
import { showToast } from '../services/toastService';
import { useRequest, type Request } from './useRequest';

export function useStartPayment(lastPaymentId: string | null): Request<ActionInput<'startPayment'>> {
  return useRequest((input: ActionInput<'startPayment'>) => startPayment(input, lastPaymentId));
}

export function useRecheckPayment(id: string): Request {
  const { t } = useText();
  return useRequest(() => recheckPayment(id), {
    onDone: ({ status }) => status === 'pending' && showToast('info', t('payments.stillWaiting')),
  });
}

export function useAbandonPayment({ id }: Payment): Request {
  return useRequest(() => abandonPayment(id));
}
