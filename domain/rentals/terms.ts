import { shareThb, sumThb } from '../money';
import type { PricedPlan } from '../records/plans';
import type { Terms } from '../records/rider';

export function planTerms({
  kind,
  days,
  priceThb,
  depositThb,
  includedSwaps,
  swapFeeThb,
  dailyPriceThb,
}: PricedPlan): Terms {
  const ownDayThb = shareThb(priceThb, days);
  const lateFeePerDayThb = kind === 'daily' ? ownDayThb : (dailyPriceThb ?? ownDayThb);
  return { planKind: kind, priceThb, depositThb, includedSwaps, swapFeeThb, lateFeePerDayThb };
}

export function totalThb({ priceThb, depositThb }: Terms): number {
  return sumThb(priceThb, depositThb);
}
