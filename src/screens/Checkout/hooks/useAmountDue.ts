import type { PaymentPurpose } from '../../../../domain/records/rider';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import type { Live } from '../../../types/live';
import { PURPOSES, type AmountDue } from '../purposes';

export function useAmountDue(purpose: PaymentPurpose, targetId: string): Live<AmountDue> {
  const tools = { ...useText(), go: useAppNavigation() };
  const row = PURPOSES[purpose];
  const rental = useRecord('rentals', row.target === 'rentals' ? targetId : null);
  const swap = useRecord('swaps', row.target === 'swaps' ? targetId : null);
  return row.target === 'rentals'
    ? { ...rental, value: rental.value && row.amountDue(rental.value, tools) }
    : { ...swap, value: swap.value && row.amountDue(swap.value, tools) };
}
