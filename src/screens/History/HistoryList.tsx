import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Records } from '../../../domain/records';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenRental } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import type { ListKind } from '../../services/historyService';
import { space } from '../../styles/theme';
import { useHistoryList } from './useHistoryList';

const ICONS: Record<ListKind, IconName> = {
  rentals: 'key-outline',
  swaps: 'battery-charging-outline',
  payments: 'receipt-outline',
  co2Records: 'leaf-outline',
};
// Anchoring would keep a new record out of sight, above the top.
const UNANCHORED = { disabled: true };

interface Props<Kind extends ListKind> {
  kind: Kind;
  header?: ReactElement;
  /** Whether there are any, where that is known without loading them. */
  hasRecords?: boolean;
  renderCard(record: Records[Kind]): ReactNode;
}

export function HistoryList<Kind extends ListKind>({ kind, header, hasRecords, renderCard }: Props<Kind>): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const { items, failed, extent, busy, loadMore } = useHistoryList(kind);
  const action = useOpenRental().value ? undefined : { label: t('booking.rent'), onPress: () => go.toTab('Rent') };
  const isEmpty = hasRecords === undefined ? items?.length === 0 : !hasRecords;
  const more = (
    <>
      {extent === 'cutShort' && <Notice tone="neutral" message={t('history.cutShort')} />}
      <Button kind="link" label={t('history.more')} busy={busy} onPress={loadMore} />
    </>
  );
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      onEndReached={() => extent === 'hasMore' && loadMore()}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState
            icon={ICONS[kind]}
            title={t(`history.empty.${kind as ListKind}`)}
            hint={t('history.emptyHint')}
            action={action}
          />
        ) : (
          <Pending failed={failed} onRetry={loadMore} />
        )
      }
      ListFooterComponent={extent === 'whole' ? null : more}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.page }, item: { paddingBottom: space.wideGap } });
