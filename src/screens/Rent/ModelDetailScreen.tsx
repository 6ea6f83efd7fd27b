import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { findModel, type ModelOffer } from '../../../domain/rentals/offers';
import { termsOf, totalThb } from '../../../domain/rentals/terms';
import { startOf } from '../../../domain/rentals/timing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Receipt } from '../../components/Receipt';
import { describeSwapTerms, priceLines } from '../../components/records/describe';
import { Text } from '../../components/Text';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUiDispatch, useUiState } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { showRefusal } from '../../services/toastService';
import { draftChanged } from '../../store/slices/draftSlice';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';
import { PointChoices, useNearestPoints } from '../shared/PointChoices';
import { ModelCard } from './ModelCard';
import { NotOffered } from './NotOffered';
import { RentingBarred, useRentingBar } from './RentingBarred';
import { StartPicker } from './StartPicker';

function Offer({ model }: { model: ModelOffer }): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const dispatch = useUiDispatch();
  const draft = useUiState((state) => state.draft);
  const bar = useRentingBar();
  const points = useNearestPoints(model.points);
  const plan = model.plans.find(({ id }) => id === draft.planId) ?? model.plans[0];
  const point = points.find(({ id }) => id === draft.pickupPointId) ?? points[0];
  const terms = termsOf(plan, model.plans);

  function toCheckout(): void {
    if (startOf(draft.startAt, Date.now()) === null) return showRefusal('bad_start');
    dispatch(draftChanged({ planId: plan.id, pickupPointId: point?.id }));
    go.to('Checkout', { purpose: 'rental' });
  }

  return (
    <Page
      title={t('booking.rent')}
      footer={bar ? <RentingBarred {...bar} /> : <Button label={t('booking.continue')} onPress={toCheckout} />}
    >
      <ModelCard model={model} />
      <Choices
        title={t('booking.plan')}
        options={model.plans.map((option) => ({
          id: option.id,
          name: t(`booking.kind.${option.kind}`),
          hint: describeSwapTerms(option, t),
          figure: formatThb(option.priceThb),
        }))}
        value={plan.id}
        onChange={(planId) => dispatch(draftChanged({ planId }))}
      />
      <StartPicker value={draft.startAt} onChange={(startAt) => dispatch(draftChanged({ startAt }))} />
      <PointChoices
        title={t('booking.point')}
        points={points}
        value={point?.id}
        onChange={(pickupPointId) => dispatch(draftChanged({ pickupPointId }))}
      />
      <Card title={t('booking.summary')}>
        <Receipt lines={priceLines(terms, t)} total={[t('booking.total'), formatThb(totalThb(terms))]} />
        <Text size="small" color="secondary">
          {t('booking.depositHint')}
        </Text>
      </Card>
    </Page>
  );
}

export function ModelDetailScreen({ route }: StackProps<'ModelDetail'>): ReactNode {
  const catalogue = useCatalogue();
  const model = findModel(catalogue.value ?? [], ({ id }) => id === route.params.modelId);
  return model ? <Offer model={model} /> : <NotOffered catalogue={catalogue} />;
}
