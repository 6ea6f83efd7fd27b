import { useState, type ReactNode } from 'react';
import { distanceKm } from '../../../../domain/geo';
import { findModel, nearbyPoint } from '../../../../domain/rentals/offers';
import { resolveStart } from '../../../../domain/rentals/starts';
import { planTerms } from '../../../../domain/rentals/terms';
import { dueAfter } from '../../../../domain/rentals/timing';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useLocationState } from '../../../hooks/useLocationState';
import { useNow } from '../../../hooks/useNow';
import { useOpenRental } from '../../../hooks/useRecords';
import { useBookRental } from '../../../hooks/useRentalActions';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { showToast } from '../../../services/toastService';
import { draftChanged } from '../../../store/slices/draftSlice';
import { NotOffered } from '../../Rent/NotOffered';
import { Page } from '../../shared/Page';
import { rentalBill } from '../bills';
import { bookingSteps, changeBooking } from '../purposes';
import { PayPage } from './PayPage';

/** Checkout before there is a rental. */
export function DraftCheckout({ onBooked }: { onBooked(rentalId: string): void }): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const dispatch = useUiDispatch();
  const now = useNow();
  const catalogue = useCatalogue();
  const { position } = useLocationState('never');
  const draft = useUiState((state) => state.draft);
  const open = useOpenRental().value ?? undefined;
  const [earlierId] = useState(open?.id);
  const request = useBookRental(open?.id === earlierId ? undefined : open, ({ id }) => {
    if (id === earlierId) showToast('info', t('payments.resumed'));
    onBooked(id);
  });

  const model = findModel(catalogue.value ?? [], ({ plans }) => plans.some(({ id }) => id === draft.planId));
  const plan = model?.plans.find(({ id }) => id === draft.planId);
  const pickupPoint = model?.points.find(({ id }) => id === draft.pickupPointId);
  if (!model || !plan || !pickupPoint) return <NotOffered catalogue={catalogue} />;

  const change = changeBooking(model.id, { t, go });
  const start = resolveStart(draft.startAt, pickupPoint.hours, now);
  if ('reason' in start && !request.busy && !request.isOutcomeUnknown) {
    return (
      <Page title={t('payments.checkout')}>
        <EmptyState icon="time-outline" title={t('booking.gone')} hint={t(`reasons.${start.reason}`)} action={change} />
      </Page>
    );
  }

  const startAt = 'startAt' in start ? start.startAt : (draft.startAt ?? now);
  const booking = {
    ...planTerms(plan),
    modelName: model.name,
    pickupPoint,
    startAt,
    dueAt: dueAfter(startAt, plan.days),
    createdAt: now,
  };
  const choice = { planId: plan.id, pickupPointId: pickupPoint.id, startAt: draft.startAt };
  const startEarliest = { label: t('booking.takeEarliest'), onPress: () => dispatch(draftChanged({ startAt: null })) };
  const isFar = position && !nearbyPoint([pickupPoint], position);
  return (
    <PayPage
      bill={rentalBill(booking, t, format)}
      warning={isFar ? t('booking.far', { distance: format.distance(distanceKm(position, pickupPoint)) }) : undefined}
      request={request}
      steps={{ ...bookingSteps(change), earliest_start_only: startEarliest }}
      onPay={(paying) => request.send({ ...choice, ...paying })}
    />
  );
}
