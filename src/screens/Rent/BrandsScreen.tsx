import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useText } from '../../i18n/useText';
import { space } from '../../styles/theme';
import type { TabProps } from '../../types/routes';
import { Page, PendingPage } from '../shared/Page';
import { RentalBlocker, useRentalBlocker } from './RentalBlocker';

export function BrandsScreen({ navigation }: TabProps<'Rent'>): ReactNode {
  const { t } = useText();
  const { value: brands, failed } = useCatalogue();
  const blocker = useRentalBlocker();
  if (!brands) return <PendingPage root title={t('booking.brands')} failed={failed} />;
  return (
    <Page root title={t('booking.brands')}>
      {blocker && <RentalBlocker {...blocker} />}
      {brands.length === 0 && (
        <EmptyState icon="storefront-outline" title={t('booking.none')} hint={t('booking.noneHint')} />
      )}
      {brands.map(({ id, name, logoUrl, models }) => (
        <Card key={id} compact onPress={() => navigation.navigate('Models', { brandId: id })} style={styles.brand}>
          <Picture square uri={logoUrl} height={56} />
          <View style={styles.words}>
            <Text bold size="title">
              {name}
            </Text>
            <Text size="small" color="secondary">
              {t('booking.models', { count: models.length })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} color="secondary" />
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.page },
  words: { flex: 1 },
});
