import { useCallback, useMemo } from 'react';
import type { Records } from '../../domain/records';
import { arrangeOffers, type BrandOffer } from '../../domain/rentals/offers';
import { catalogueSource, plansSource, type CataloguePart } from '../services/catalogueService';
import type { Live } from '../types/live';
import { useLive } from './useLive';

export function useCataloguePart<Part extends CataloguePart>(part: Part, isNeeded = true): Live<Records[Part][]> {
  return useLive(useCallback((uid: string) => (isNeeded ? catalogueSource(uid, part) : null), [part, isNeeded]));
}

export function useCatalogue(): Live<BrandOffer[]> {
  const brands = useCataloguePart('brands');
  const models = useCataloguePart('models');
  const plans = useLive(plansSource);
  const points = useCataloguePart('pickupPoints');
  return useMemo(
    () => ({
      value:
        brands.value &&
        models.value &&
        plans.value &&
        points.value &&
        arrangeOffers(brands.value, models.value, plans.value, points.value),
      failed: [brands, models, plans, points].some(({ failed }) => failed),
      isLoading: brands.isLoading,
    }),
    [brands, models, plans, points],
  );
}
