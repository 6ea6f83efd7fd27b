import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rental } from '../../../../domain/records/rider';
import { swapsLeft } from '../../../../domain/rentals/swaps';
import { isRiding } from '../../../../domain/rentals/timing';
import { placeName } from '../../../../domain/stations/station';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Pending } from '../../../components/Pending';
import { Picture } from '../../../components/Picture';
import { Receipt } from '../../../components/Receipt';
import { rentalBadge } from '../../../components/records/badges';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useOpenRental, useRecord } from '../../../hooks/useRecords';
import { useRentalState } from '../../../hooks/useRentalState';
import { useText } from '../../../i18n/useText';
import { reconnect } from '../../../services/connectionService';
import { space } from '../../../styles/theme';
import { NextStep } from '../../Rental/NextStep';
import { RentalNotice } from '../../Rental/RentalNotice';
import { Invitation } from './Invitation';

function RentalSummary({ rental }: { rental: Rental }): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const now = useNow();
  const { id: rentalId, pendingSwapId } = rental;
  const state = useRentalState(rental, now);
  const isOnRoad = isRiding(rental);
  return (
    <Card>
      <Touch onPress={() => go.to('RentalDetail', { rentalId })} style={styles.link}>
        <Picture square uri={rental.photoUrl} height={isOnRoad ? 56 : 80} />
        <View style={styles.model}>
          <Text bold size="title" numberOfLines={2}>
            {rental.modelName}
          </Text>
          <Badge {...rentalBadge(state, t)} />
        </View>
        <Icon name="chevron-forward" size={20} color="secondary" />
      </Touch>
      <RentalNotice rental={rental} now={now} />
      <Receipt
        lines={[
          [t('history.kinds.swaps'), isOnRoad && t('swaps.left', { count: swapsLeft(rental) })],
          [t('booking.point'), state === 'paid' && placeName(rental.pickupPoint, format.language)],
          [t('booking.start'), !isOnRoad && format.dateTime(rental.startAt)],
          [t('rental.due'), format.dateTime(rental.dueAt)],
          [t('rental.plate'), rental.plate],
        ]}
      />
      {pendingSwapId && (
        <Notice
          tone="warning"
          message={t('swaps.unpaid')}
          action={{
            label: t('swaps.payNow'),
            onPress: () => go.to('Checkout', { purpose: 'swap_fee', targetId: pendingSwapId }),
          }}
        />
      )}
      {state === 'paid' && (
        <Button
          kind="secondary"
          icon="qr-code-outline"
          label={t('rental.pickupQr')}
          onPress={() => go.to('RentalDetail', { rentalId })}
        />
      )}
      <NextStep showsStation rental={rental} state={state} />
    </Card>
  );
}

export function RentalCard(): ReactNode {
  const open = useOpenRental();
  const owed = useRecord('rentals', useAccount().value?.owedRentalId).value;
  if (open.value === undefined) return <Pending failed={open.failed} onRetry={reconnect} />;
  const rental = open.value ?? owed;
  return rental ? <RentalSummary rental={rental} /> : <Invitation />;
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.wideGap },
  model: { flex: 1, gap: space.tight, alignItems: 'flex-start' },
});
