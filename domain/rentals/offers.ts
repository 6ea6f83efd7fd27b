import type { Brand, Model, PickupPoint, Plan } from '../records/back-office';

export interface ModelOffer extends Model {
  /** Shortest first, and never empty. */
  plans: [Plan, ...Plan[]];
  points: PickupPoint[];
}

export interface BrandOffer extends Brand {
  models: ModelOffer[];
}

/** Keeps only what can be rented: an active brand with a pickup point, and a model with a plan. */
export function arrangeOffers(brands: Brand[], models: Model[], plans: Plan[], allPoints: PickupPoint[]): BrandOffer[] {
  const offers = models.flatMap((model): ModelOffer[] => {
    const [shortest, ...longer] = plans.filter(({ modelId }) => modelId === model.id).sort((a, b) => a.days - b.days);
    const points = allPoints.filter(({ brandId }) => brandId === model.brandId);
    return shortest && points.length > 0 ? [{ ...model, plans: [shortest, ...longer], points }] : [];
  });
  return brands
    .map((brand) => ({ ...brand, models: offers.filter(({ brandId }) => brandId === brand.id) }))
    .filter((brand) => brand.active && brand.models.length > 0);
}

export function findModel(
  brands: readonly BrandOffer[],
  matches: (model: ModelOffer) => boolean,
): ModelOffer | undefined {
  return brands.flatMap(({ models }) => models).find(matches);
}
