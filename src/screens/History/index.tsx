import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/Segments';
import { useText } from '../../i18n/useText';
import type { RecordKind } from '../../services/recordService';
import { space } from '../../styles/theme';
import { Page } from '../shared/Page';
import { HistoryList } from './HistoryList';
import { RecordCard } from './RecordCard';

const KINDS: RecordKind[] = ['rentals', 'swaps', 'payments'];

export function HistoryScreen(): ReactNode {
  const { t } = useText();
  const [kind, setKind] = useState<RecordKind>('rentals');
  return (
    <Page root fixed title={t('common.tabs.History')}>
      <View style={styles.segments}>
        <Segments
          label={t('common.tabs.History')}
          options={KINDS}
          value={kind}
          nameOf={(option) => t(`history.kinds.${option}`)}
          onChange={setKind}
        />
      </View>
      <HistoryList key={kind} kind={kind} renderCard={(record) => <RecordCard record={record} />} />
    </Page>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.page, paddingTop: space.wideGap } });
