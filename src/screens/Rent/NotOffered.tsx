import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useText } from '../../i18n/useText';
import type { Live } from '../../types/live';
import { Page, PendingPage } from '../shared/Page';

/** Stands in for a screen whose part of the catalogue is still loading, or has been withdrawn. */
export function NotOffered({ catalogue }: { catalogue: Live<unknown> }): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  if (!catalogue.value) return <PendingPage title={t('booking.rent')} failed={catalogue.failed} />;
  return (
    <Page title={t('booking.rent')}>
      <EmptyState
        icon="storefront-outline"
        title={t('booking.gone')}
        hint={t('reasons.not_offered')}
        action={{ label: t('booking.seeBrands'), onPress: () => go.toTab('Rent') }}
      />
    </Page>
  );
}
