import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRiding, stateAt } from '../../../../domain/rentals/timing';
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
import { useAccount, useBattery, useOpenRental, useRecord } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { reconnect } from '../../../services/connectionService';
import { space } from '../../../styles/theme';
import { BatteryReading } from '../../Battery/BatteryReading';
import { NextStep } from '../../Rental/NextStep';
import { RentalNotice } from '../../Rental/RentalNotice';
import { Invitation } from './Invitation';

export function RentalCard(): ReactNode {
  const { t, format } = useText();
  const go = useAppNavigation();
  const now = useNow();
  const open = useOpenRental();
  const owed = useRecord('rentals', useAccount().value?.owedRentalId).value;
  const battery = useBattery().value;
  if (open.value === undefined) return <Pending failed={open.failed} onRetry={reconnect} />;
  const rental = open.value ?? owed;
  if (!rental) return <Invitation />;

  const { id: rentalId, pendingSwapId } = rental;
  const state = stateAt(rental, now);
  const range = typeof battery?.estRangeKm === 'number' ? ` · ~${t('common.km', { value: battery.estRangeKm })}` : '';
  return (
    <Card>
      <Touch onPress={() => go.to('RentalDetail', { rentalId })} style={styles.link}>
        <Picture square uri={rental.photoUrl} height={80} />
        <View style={[styles.fill, styles.model]}>
          <Text bold size="title" numberOfLines={2}>
            {rental.modelName}
          </Text>
          <Badge {...rentalBadge(state, t)} />
        </View>
        <Icon name="chevron-forward" size={20} color="secondary" />
      </Touch>
      {battery && (
        <Touch onPress={() => go.to('Battery')} style={styles.link}>
          <View style={styles.fill}>
            <BatteryReading battery={battery} label={t('swaps.battery') + range} />
          </View>
          <Icon name="chevron-forward" size={20} color="secondary" />
        </Touch>
      )}
      <Receipt
        lines={[
          [t('rental.plate'), rental.plate],
          [t('booking.point'), state === 'paid' && placeName(rental.pickupPoint, format.language)],
          [t('booking.start'), !isRiding(rental) && format.dateTime(rental.startAt)],
          [t('rental.due'), format.dateTime(rental.dueAt)],
        ]}
      />
      <RentalNotice rental={rental} now={now} />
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
      <NextStep rental={rental} state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.wideGap },
  fill: { flex: 1, gap: space.tight },
  model: { alignItems: 'flex-start' },
});
