import { z } from 'zod';
import { shareThb } from '../money';
import { planSchema, type Plan } from './back-office';
import { readDocument, type Snapshot } from './documents';
import { orNull } from './lenient';

const DAYS_A_WEEK = 7;

/** What can be read of a plan that may be malformed. */
const partialPlanSchema = z.object({
  modelId: planSchema.shape.modelId,
  kind: orNull(planSchema.shape.kind),
  days: orNull(planSchema.shape.days),
  priceThb: orNull(planSchema.shape.priceThb),
});

/** A plan with the price of a day on its model's daily plan, which is null when the model has none. */
export const pricedPlanSchema = planSchema.extend({ dailyPriceThb: z.number().nullable().default(null) });

export type PricedPlan = z.output<typeof pricedPlanSchema>;

/** By model, for those with a daily plan. Null when no daily plan's price can be read. */
function dailyPrices(snapshots: Snapshot[]): Map<string, number | null> {
  const plans = snapshots.flatMap((snapshot) => partialPlanSchema.safeParse(snapshot.data()).data ?? []);
  const daily = plans.filter(({ kind }) => kind === 'daily');
  const perhapsDaily = plans.filter(({ kind, days }) => kind === null && (days ?? 0) < DAYS_A_WEEK);
  const prices = new Map<string, number | null>();
  for (const { modelId, priceThb, days } of [...daily, ...perhapsDaily]) {
    if (!prices.get(modelId)) prices.set(modelId, priceThb && days ? shareThb(priceThb, days) : null);
  }
  return prices;
}

/**
 * Reads all the plans of some models. The daily plan sets the others' late fee, and a fault in it must not change
 * that: its price counts even when it is itself skipped, and when the price is the fault, the others are left out too.
 */
export function readPlans(snapshots: Snapshot[]): PricedPlan[] {
  const prices = dailyPrices(snapshots);
  const hasKnownLateFee = ({ kind, modelId }: Plan): boolean => kind === 'daily' || prices.get(modelId) !== null;
  return snapshots
    .flatMap((snapshot) => readDocument(planSchema, snapshot) ?? [])
    .filter(hasKnownLateFee)
    .map((plan) => ({ ...plan, dailyPriceThb: prices.get(plan.modelId) ?? null }));
}
