import type { TFunction } from 'i18next';
import type { Language } from '../../../domain/language';
import { formatThb } from '../../../domain/money';
import type { PickupPoint, Plan } from '../../../domain/records/back-office';
import type { Payment, Refund, Rental, Terms } from '../../../domain/records/rider';
import { DAY_MS } from '../../../domain/time';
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

const USUAL_DAYS: Record<Plan['kind'], number> = { daily: 1, weekly: 7, monthly: 30 };

/** A plan goes by its length alone where its kind would mislead, as with a "daily" plan of three days. */
export function describePlan({ kind, days }: Pick<Plan, 'kind' | 'days'>, t: TFunction): string {
  const length = t('booking.days', { count: days });
  return days === USUAL_DAYS[kind] ? `${t(`booking.kind.${kind}`)} · ${length}` : length;
}

export function rentalDays({ startAt, dueAt }: Pick<Rental, 'startAt' | 'dueAt'>): number {
  return Math.round((dueAt - startAt) / DAY_MS);
}

export function describePlateChange({ state, previousPlate, plate }: Rental, t: TFunction): string | undefined {
  return state === 'paid' && previousPlate && plate ? t('rental.plateChanged', { previousPlate, plate }) : undefined;
}

export function describeRefund({ reason, status }: Refund, t: TFunction): string {
  return `${t(`payments.refundReasons.${reason}`)} · ${t(`payments.refundStatuses.${status}`)}`;
}

export function pointAddress({ address, addressEn }: PickupPoint, language: Language): string | null {
  return (language === 'en' && addressEn) || address || addressEn;
}

export function priceLines({ planKind, priceThb, depositThb }: Terms, days: number, t: TFunction): ReceiptLine[] {
  return [
    [t('booking.plan'), describePlan({ kind: planKind, days }, t)],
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
