import { useCallback, useMemo } from 'react';
import type { Records } from '../../domain/records';
import { arrangeOffers, type BrandOffer } from '../../domain/rentals/offers';
import { catalogueSource, type CataloguePart } from '../services/recordService';
import type { Live } from '../types/live';
import { useLive } from './useLive';

export function useCataloguePart<Part extends CataloguePart>(part: Part): Live<Records[Part][]> {
  return useLive(useCallback((uid: string) => catalogueSource(uid, part), [part]));
}

export function useCatalogue(): Live<BrandOffer[]> {
  const brands = useCataloguePart('brands');
  const models = useCataloguePart('models');
  const plans = useCataloguePart('plans');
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
