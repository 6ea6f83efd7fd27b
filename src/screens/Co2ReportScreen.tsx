import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatThb } from '../../domain/money';
import type { Savings } from '../../domain/records/rider';
import { monthBars, sumSavings } from '../../domain/rentals/savings';
import { Card } from '../components/Card';
import { Heading } from '../components/Heading';
import { MonthChart } from '../components/MonthChart';
import { Receipt } from '../components/Receipt';
import { Text } from '../components/Text';
import { TitleRow } from '../components/TitleRow';
import { useNow } from '../hooks/useNow';
import { useAccount } from '../hooks/useRecords';
import { useText } from '../i18n/useText';
import { space } from '../styles/theme';
import { HistoryList } from './History/HistoryList';
import { Page, PendingPage } from './shared/Page';

function SavingsLines({ km, fuelSavedThb }: Savings): ReactNode {
  const { t, format } = useText();
  return (
    <Receipt
      lines={[
        [t('rental.ridden'), format.distance(km)],
        [t('savings.fuel'), formatThb(fuelSavedThb)],
      ]}
    />
  );
}

export function Co2ReportScreen(): ReactNode {
  const { t, format } = useText();
  const now = useNow();
  const { value: account, failed } = useAccount();
  if (!account) return <PendingPage title={t('savings.title')} failed={failed} />;

  const total = sumSavings(Object.values(account.savingsByMonth));
  const summary = (
    <View style={styles.summary}>
      <Card>
        <View accessible>
          <Text centered size="small" color="secondary">
            {t('savings.total')}
          </Text>
          <Text bold centered size="display" color="good" maxFontSizeMultiplier={1.3}>
            {format.kg(total.kgAvoided)}
          </Text>
        </View>
        <SavingsLines {...total} />
        <Text centered size="small" color="secondary">
          {t('savings.countsOnReturn')}
        </Text>
      </Card>
      <Card title={t('savings.byMonth')}>
        <MonthChart bars={monthBars(account.savingsByMonth, now)} />
      </Card>
      <Heading>{t('savings.credits')}</Heading>
    </View>
  );
  return (
    <Page fixed title={t('savings.title')}>
      <HistoryList
        kind="co2Records"
        header={summary}
        hasRecords={Object.keys(account.savingsByMonth).length > 0}
        renderCard={(record) => (
          <Card compact>
            <TitleRow
              title={format.date(record.createdAt)}
              badge={{ tone: 'good', label: format.kg(record.kgAvoided) }}
            />
            <SavingsLines {...record} />
          </Card>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.wideGap, paddingBottom: space.gap } });
