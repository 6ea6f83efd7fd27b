import type { PaymentPurpose } from '../../../domain/records/rider';
import { extraFeePayable, rentalPayable } from '../rentals/payables';
import { swapFeePayable } from '../swaps/payable';
import type { Payable } from './Payable';

export const PAYABLES: Record<PaymentPurpose, Payable> = {
  rental: rentalPayable,
  extra: extraFeePayable,
  swap_fee: swapFeePayable,
};
