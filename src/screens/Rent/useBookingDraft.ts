import type { Point } from '../../../domain/geo';
import type { PickupPoint } from '../../../domain/records/back-office';
import { nearbyPoint, type ModelOffer } from '../../../domain/rentals/offers';
import { resolveStart } from '../../../domain/rentals/starts';
import { useUiState } from '../../hooks/useStore';

interface BookingDraft {
  plan: ModelOffer['plans'][0];
  point: PickupPoint | undefined;
  isPointChosen: boolean;
  /** Null is the earliest. */
  startAt: number | null;
  /** The saved start has passed, or the point is closed then. */
  isStartDropped: boolean;
}

/** The saved draft, as far as it fits this model at this time. */
export function useBookingDraft(model: ModelOffer, position: Point | null, now: number): BookingDraft {
  const draft = useUiState((state) => state.draft);
  const saved = model.points.find(({ id }) => id === draft.pickupPointId);
  const isPointChosen = saved !== undefined && draft.isPointChosen;
  // A point that was only preselected holds while the rider is still near it.
  const point =
    isPointChosen || (saved && nearbyPoint([saved], position)) ? saved : nearbyPoint(model.points, position);
  const isStartDropped =
    draft.startAt !== null &&
    (draft.startAt <= now || 'reason' in resolveStart(draft.startAt, point?.hours ?? '', now));
  return {
    plan: model.plans.find(({ id }) => id === draft.planId) ?? model.plans[0],
    point,
    isPointChosen,
    startAt: isStartDropped ? null : draft.startAt,
    isStartDropped,
  };
}
