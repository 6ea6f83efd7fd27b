import { z } from 'zod';
import { shareThb } from '../money';
import { planSchema, type Plan } from './back-office';
import { readDocument, type Snapshot } from './documents';

const dailyPlanSchema = planSchema.pick({ modelId: true, kind: true }).refine(({ kind }) => kind === 'daily');
const dailyPriceSchema = planSchema.pick({ priceThb: true, days: true });

/** A plan with the price of a day on its model's daily plan, which is null when the model has none. */
export const pricedPlanSchema = planSchema.extend({ dailyPriceThb: z.number().nullable().default(null) });

export type PricedPlan = z.output<typeof pricedPlanSchema>;

/** By model, for those with a daily plan. Null when no daily plan's price can be read. */
function dailyPrices(snapshots: Snapshot[]): Map<string, number | null> {
  const prices = new Map<string, number | null>();
  for (const snapshot of snapshots) {
    const daily = dailyPlanSchema.safeParse(snapshot.data()).data;
    if (!daily || prices.get(daily.modelId)) continue;
    const price = dailyPriceSchema.safeParse(snapshot.data()).data;
    prices.set(daily.modelId, price ? shareThb(price.priceThb, price.days) : null);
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
