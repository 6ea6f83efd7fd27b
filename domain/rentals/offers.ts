import { distanceKm, nearestFirst, type Point } from '../geo';
import type { Brand, Model, PickupPoint } from '../records/back-office';
import type { PricedPlan } from '../records/plans';

// About the reach of one city.
const NEARBY_KM = 30;

export interface ModelOffer extends Model {
  /** Shortest first, and never empty. */
  plans: [PricedPlan, ...PricedPlan[]];
  points: PickupPoint[];
}

export interface BrandOffer extends Brand {
  models: ModelOffer[];
}

/** Keeps only what can be rented: an active brand with a pickup point, and a model with a plan. */
export function arrangeOffers(
  brands: Brand[],
  models: Model[],
  plans: PricedPlan[],
  allPoints: PickupPoint[],
): BrandOffer[] {
  const offers = models.flatMap((model): ModelOffer[] => {
    const [shortest, ...longer] = plans.filter(({ modelId }) => modelId === model.id).sort((a, b) => a.days - b.days);
    const points = allPoints.filter(({ brandId }) => brandId === model.brandId);
    return shortest && points.length > 0 ? [{ ...model, plans: [shortest, ...longer], points }] : [];
  });
  return brands
    .map((brand) => ({ ...brand, models: offers.filter(({ brandId }) => brandId === brand.id) }))
    .filter((brand) => brand.active && brand.models.length > 0);
}

/** The nearest point, if it is near enough to be the one that the rider means. */
export function nearbyPoint(points: readonly PickupPoint[], position: Point | null): PickupPoint | undefined {
  return position
    ? nearestFirst(points, position).find((point) => distanceKm(position, point) <= NEARBY_KM)
    : undefined;
}

export function findModel(
  brands: readonly BrandOffer[],
  matches: (model: ModelOffer) => boolean,
): ModelOffer | undefined {
  return brands.flatMap(({ models }) => models).find(matches);
}
