import type { TFunction } from 'i18next';
import { formatThb } from '../../../domain/money';
import type { Payment, Terms } from '../../../domain/records/rider';
import type { Format } from '../../i18n/format';
import type { ReceiptLine } from '../Receipt';

export function describeSwapTerms(
  { includedSwaps, swapFeeThb }: Pick<Terms, 'includedSwaps' | 'swapFeeThb'>,
  t: TFunction,
): string {
  return t('booking.swaps', { count: includedSwaps, fee: formatThb(swapFeeThb) });
}

/** Why a payment bought nothing, if it did not. */
export function describeSetback(payment: Payment | undefined, t: TFunction): string | undefined {
  if (payment?.unusedReason) return t(`payments.unused.${payment.unusedReason}`);
  return payment?.failureReason ? t(`payments.failures.${payment.failureReason}`) : undefined;
}

export function priceLines({ planKind, priceThb, depositThb }: Terms, t: TFunction): ReceiptLine[] {
  return [
    [t('booking.plan'), t(`booking.kind.${planKind}`)],
    [t('booking.price'), formatThb(priceThb)],
    [t('booking.deposit'), formatThb(depositThb)],
  ];
}

export function paymentLines({ method, createdAt, providerRef }: Payment, t: TFunction, format: Format): ReceiptLine[] {
  return [
    [t('payments.method'), t(`payments.methods.${method}`)],
    [t('payments.date'), format.dateTime(createdAt)],
    [t('payments.reference'), providerRef],
  ];
}
