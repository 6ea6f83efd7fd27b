import type { ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { Receipt } from '../../components/Receipt';
import { describePlan } from '../../components/records/describe';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';
import { ModelCard } from './ModelCard';
import { NotOffered } from './NotOffered';

export function ModelsScreen({ route, navigation }: StackProps<'Models'>): ReactNode {
  const { t } = useText();
  const catalogue = useCatalogue();
  const brand = catalogue.value?.find(({ id }) => id === route.params.brandId);
  if (!brand) return <NotOffered catalogue={catalogue} />;
  return (
    <Page title={brand.name}>
      {brand.models.map((model) => (
        <ModelCard
          key={model.id}
          model={model}
          onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
        >
          <Receipt lines={model.plans.map((plan) => [describePlan(plan, t), formatThb(plan.priceThb)])} />
        </ModelCard>
      ))}
    </Page>
  );
}
