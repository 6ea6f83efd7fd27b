import { useState, type ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { findModel, type ModelOffer } from '../../../domain/rentals/offers';
import { earliestStart } from '../../../domain/rentals/starts';
import { planTerms, totalThb } from '../../../domain/rentals/terms';
import { placeName } from '../../../domain/stations/station';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Receipt } from '../../components/Receipt';
import { describePlan, describeSwapTerms, priceLines } from '../../components/records/describe';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useLocationState } from '../../hooks/useLocationState';
import { useNow } from '../../hooks/useNow';
import { useUiDispatch } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { draftChanged } from '../../store/slices/draftSlice';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';
import { describePoint, PointChoices } from '../shared/PointChoices';
import { ModelCard } from './ModelCard';
import { NotOffered } from './NotOffered';
import { RentalBlocker, useRentalBlocker } from './RentalBlocker';
import { StartPicker } from './StartPicker';
import { useBookingDraft } from './useBookingDraft';

function Offer({ model }: { model: ModelOffer }): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const dispatch = useUiDispatch();
  const now = useNow();
  const { position } = useLocationState('once');
  const blocker = useRentalBlocker();
  const { plan, point, isPointChosen, startAt, isStartDropped } = useBookingDraft(model, position, now);
  const [choosing, setChoosing] = useState<'point' | 'start' | null>(null);
  const close = (): void => setChoosing(null);
  const terms = planTerms(plan);
  const earliest = point ? earliestStart(point.hours, now) : null;

  function toCheckout(): void {
    dispatch(draftChanged({ planId: plan.id, pickupPointId: point?.id, isPointChosen, startAt }));
    go.to('Checkout', { purpose: 'rental' });
  }
  function choosePoint(pickupPointId: string): void {
    dispatch(draftChanged({ pickupPointId, isPointChosen: true }));
    close();
  }

  const onward =
    earliest === null ? (
      <Button icon="location-outline" label={t('booking.choosePoint')} onPress={() => setChoosing('point')} />
    ) : (
      <Button label={t('booking.continue')} onPress={toCheckout} />
    );
  return (
    <Page title={t('booking.rent')} footer={blocker ? <RentalBlocker {...blocker} /> : onward}>
      <ModelCard compact model={model}>
        <MenuRow
          icon="location-outline"
          title={point ? t('booking.pickUpAt', { place: placeName(point, format.language) }) : t('booking.point')}
          hint={point ? describePoint(point, position, now, { t, format }) : t('booking.notChosen')}
          onPress={() => setChoosing('point')}
        />
        {earliest !== null && (
          <MenuRow
            icon="time-outline"
            title={t('booking.startsAt', { time: format.dateTime(startAt ?? earliest) })}
            hint={t(startAt === null ? 'booking.earliestHint' : 'booking.hour')}
            onPress={() => setChoosing('start')}
          />
        )}
        {point && earliest === null && <Notice tone="warning" message={t('booking.neverOpen')} />}
        {earliest !== null && isStartDropped && <Notice tone="warning" message={t('booking.startDropped')} />}
      </ModelCard>
      <Choices
        title={t('booking.plan')}
        options={model.plans.map((option) => ({
          id: option.id,
          name: describePlan(option, t),
          hint: describeSwapTerms(option, t),
          figure: formatThb(option.priceThb),
        }))}
        value={plan.id}
        onChange={(planId) => dispatch(draftChanged({ planId }))}
      />
      <Card title={t('booking.summary')}>
        <Receipt lines={priceLines(terms, plan.days, t)} total={[t('booking.total'), formatThb(totalThb(terms))]} />
        <Text size="small" color="secondary">
          {t('booking.depositHint')}
        </Text>
      </Card>
      {choosing === 'point' && (
        <Dialog title={t('booking.point')} onClose={close}>
          <PointChoices
            label={t('booking.point')}
            points={model.points}
            position={position}
            value={point?.id}
            onChange={choosePoint}
          />
        </Dialog>
      )}
      {choosing === 'start' && point && earliest !== null && (
        <Dialog title={t('booking.start')} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
          <StartPicker
            hours={point.hours}
            earliest={earliest}
            value={startAt}
            onChange={(chosen) => dispatch(draftChanged({ pickupPointId: point.id, isPointChosen, startAt: chosen }))}
          />
        </Dialog>
      )}
    </Page>
  );
}

export function ModelDetailScreen({ route }: StackProps<'ModelDetail'>): ReactNode {
  const catalogue = useCatalogue();
  const model = findModel(catalogue.value ?? [], ({ id }) => id === route.params.modelId);
  return model ? <Offer model={model} /> : <NotOffered catalogue={catalogue} />;
}
