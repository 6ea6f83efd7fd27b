import { randomInt } from 'node:crypto';
import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import { readPlans } from '../../../domain/records/plans';
import { rentalSchema, type Rental } from '../../../domain/records/rider';
import { resolveStart } from '../../../domain/rentals/starts';
import { planTerms } from '../../../domain/rentals/terms';
import { dueAfter, PAYMENT_WINDOW_MS } from '../../../domain/rentals/timing';
import { storedForms } from '../store/storedForms';
import type { UnitOfWork } from '../store/UnitOfWork';

// Without the letters and digits that look alike.
const CODE_ALPHABET = 'ACDEFGHJKLMNPQRTUVWXY34679';
const CODE_LENGTH = 8;

function newPickupCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** The rental that the catalogue gives for this request, with its terms frozen. It is not yet stored. */
export async function draftRental(unit: UnitOfWork, userId: string, input: Input<'createRental'>): Promise<Rental> {
  const [chosen, pickupPoint] = await Promise.all([
    unit.get('plans', input.planId),
    unit.get('pickupPoints', input.pickupPointId),
  ]);
  if (!chosen || !pickupPoint) throw new Refusal('not_offered');
  const start = resolveStart(input.startAt, pickupPoint.hours, unit.now);
  if ('reason' in start) throw new Refusal(start.reason);

  const [model, brand, modelPlans] = await Promise.all([
    unit.get('models', chosen.modelId),
    unit.get('brands', pickupPoint.brandId),
    unit.db.collection('plans').where('modelId', 'in', storedForms(chosen.modelId)).get(),
  ]);
  const plan = readPlans(modelPlans.docs).find(({ id }) => id === chosen.id);
  if (!plan || !brand?.active || model?.brandId !== brand.id) throw new Refusal('not_offered');

  // The schema gives every other field its starting value.
  return rentalSchema.parse({
    ...planTerms(plan),
    id: unit.newId('rentals'),
    userId,
    state: 'pending_payment',
    planId: plan.id,
    modelId: model.id,
    modelName: model.name,
    photoUrl: model.photoUrl,
    pickupPointId: pickupPoint.id,
    pickupPoint,
    pickupCode: newPickupCode(),
    startAt: start.startAt,
    dueAt: dueAfter(start.startAt, plan.days),
    paymentDeadline: unit.now + PAYMENT_WINDOW_MS,
    createdAt: unit.now,
  } satisfies Partial<Rental>);
}
