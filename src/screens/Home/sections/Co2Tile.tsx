import type { ReactNode } from 'react';
import { savingsThisMonth } from '../../../../domain/rentals/savings';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';

export function Co2Tile(): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const now = useNow();
  const account = useAccount().value;
  const title = account ? format.kg(savingsThisMonth(account.savingsByMonth, now).kgAvoided) : t('savings.title');
  return (
    <Card compact>
      <MenuRow icon="leaf-outline" title={title} hint={t('savings.thisMonth')} onPress={() => go.to('Co2Report')} />
    </Card>
  );
}
