import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { findModel } from '../../../../domain/rentals/offers';
import { termsOf } from '../../../../domain/rentals/terms';
import { dueAfter } from '../../../../domain/rentals/timing';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useNow } from '../../../hooks/useNow';
import { useOpenRental } from '../../../hooks/useRecords';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { sendAction } from '../../../services/callService';
import { showToast } from '../../../services/toastService';
import { draftChanged } from '../../../store/slices/draftSlice';
import { NotOffered } from '../../Rent/NotOffered';
import { rentalBill } from '../bills';
import { PayPage } from './PayPage';

/** Checkout before there is a rental. */
export function DraftCheckout({ onBooked }: { onBooked(rentalId: string): void }): ReactNode {
  const { t, format } = useText();
  const now = useNow();
  const dispatch = useUiDispatch();
  const catalogue = useCatalogue();
  const draft = useUiState((state) => state.draft);
  const openId = useOpenRental().value?.id;
  const [earlierId] = useState(openId);
  const [answeredId, setAnsweredId] = useState<string>();

  // The listener may bring the new rental even when the answer is lost.
  const bookedId = answeredId ?? (openId === earlierId ? undefined : openId);
  const follow = useEffectEvent((rentalId: string) => {
    if (rentalId === earlierId) showToast('info', t('payments.resumed'));
    else dispatch(draftChanged({ startAt: null }));
    onBooked(rentalId);
  });
  useEffect(() => void (bookedId && follow(bookedId)), [bookedId]);

  const model = findModel(catalogue.value ?? [], ({ plans }) => plans.some(({ id }) => id === draft.planId));
  const plan = model?.plans.find(({ id }) => id === draft.planId);
  const pickupPoint = model?.points.find(({ id }) => id === draft.pickupPointId);
  if (!model || !plan || !pickupPoint) return <NotOffered catalogue={catalogue} />;

  const startAt = Math.max(now, draft.startAt ?? now);
  const booking = {
    ...termsOf(plan, model.plans),
    modelName: model.name,
    pickupPoint,
    startAt,
    dueAt: dueAfter(startAt, plan.days),
    createdAt: now,
  };
  const choice = { planId: plan.id, pickupPointId: pickupPoint.id, startAt: draft.startAt };
  return (
    <PayPage
      bill={rentalBill(booking, t, format)}
      send={async (paying) => setAnsweredId((await sendAction('createRental', { ...choice, ...paying })).id)}
    />
  );
}
