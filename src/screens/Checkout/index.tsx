import type { ReactNode } from 'react';
import type { StackProps } from '../../types/routes';
import { DraftCheckout } from './sections/DraftCheckout';
import { RecordCheckout } from './sections/RecordCheckout';

export function CheckoutScreen({ route, navigation }: StackProps<'Checkout'>): ReactNode {
  const { purpose, targetId } = route.params;
  if (targetId) return <RecordCheckout purpose={purpose} targetId={targetId} />;
  return <DraftCheckout onBooked={(rentalId) => navigation.setParams({ targetId: rentalId })} />;
}
