import type { PaymentPurpose } from '../../../domain/records/rider';
import { bookingPayment } from '../rentals/bookingPayment';
import { lateFeePayment } from '../rentals/lateFeePayment';
import { swapFeePayment } from '../swaps/swapFeePayment';
import type { PurposeHandler } from './PurposeHandler';

export const HANDLERS_BY_PURPOSE: Record<PaymentPurpose, PurposeHandler> = {
  rental: bookingPayment,
  extra: lateFeePayment,
  swap_fee: swapFeePayment,
};
