import { shareThb, sumThb } from '../money';
import type { Plan } from '../records/back-office';
import type { PricedPlan } from '../records/plans';
import type { Terms } from '../records/rider';

/** `modelPlans` are the plans of the same model, in id order. */
export function termsOf(plan: Plan, modelPlans: readonly Plan[]): Terms {
  const { kind, priceThb, depositThb, includedSwaps, swapFeeThb } = plan;
  const basis = [plan, ...modelPlans].find((other) => other.kind === 'daily') ?? plan;
  const lateFeePerDayThb = shareThb(basis.priceThb, basis.days);
  return { planKind: kind, priceThb, depositThb, includedSwaps, swapFeeThb, lateFeePerDayThb };
}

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
