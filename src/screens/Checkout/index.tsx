import type { ReactNode } from 'react';
import { PAYMENT_PURPOSES } from '../../../domain/records/rider';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { PendingPage } from '../shared/Page';
import { DraftCheckout } from './sections/DraftCheckout';
import { RecordCheckout } from './sections/RecordCheckout';

export function CheckoutScreen({ route, navigation }: StackProps<'Checkout'>): ReactNode {
  const { t } = useText();
  const { purpose, targetId } = route.params;
  if (purpose === 'rental' && !targetId)
    return <DraftCheckout onBooked={(rentalId) => navigation.setParams({ targetId: rentalId })} />;
  // Both may come from a link.
  if (!targetId || !PAYMENT_PURPOSES.includes(purpose)) return <PendingPage title={t('payments.checkout')} failed />;
  return <RecordCheckout purpose={purpose} targetId={targetId} />;
}
