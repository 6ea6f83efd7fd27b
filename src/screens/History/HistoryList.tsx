import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Records } from '../../../domain/records';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Pending } from '../../components/Pending';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenRental, useShownHistory } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { online, reconnect } from '../../services/connectionService';
import { loadMoreHistory, type HistoryKind } from '../../services/historyService';
import { showRefusal } from '../../services/toastService';
import { space } from '../../styles/theme';

const ICONS: Record<HistoryKind, IconName> = {
  rentals: 'key-outline',
  swaps: 'battery-charging-outline',
  payments: 'receipt-outline',
  co2Records: 'leaf-outline',
};
// Anchoring would keep a new record out of sight, above the top.
const UNANCHORED = { disabled: true };

interface Props<Kind extends HistoryKind> {
  kind: Kind;
  header?: ReactElement;
  renderCard(record: Records[Kind]): ReactNode;
}

export function HistoryList<Kind extends HistoryKind>({ kind, header, renderCard }: Props<Kind>): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const { value: history, failed } = useShownHistory(kind);
  const action = useOpenRental().value ? undefined : { label: t('booking.rent'), onPress: () => go.toTab('Rent') };
  const more = (
    <Button
      kind="link"
      label={t('history.more')}
      onPress={() => (online.get() ? loadMoreHistory(kind) : showRefusal('no_connection'))}
    />
  );
  return (
    <FlashList
      tabIndex={0}
      data={history?.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      onEndReached={() => loadMoreHistory(kind)}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        history ? (
          <EmptyState
            icon={ICONS[kind]}
            title={t(`history.empty.${kind as HistoryKind}`)}
            hint={t('history.emptyHint')}
            action={action}
          />
        ) : (
          <Pending failed={failed} onRetry={reconnect} />
        )
      }
      ListFooterComponent={history?.complete === false ? more : null}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.page }, item: { paddingBottom: space.wideGap } });
