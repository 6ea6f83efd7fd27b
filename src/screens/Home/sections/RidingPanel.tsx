import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { withRange } from '../../../components/stations/describe';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBattery } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { space } from '../../../styles/theme';
import { BatteryReading } from '../../Battery/BatteryReading';
import { LowBatteryBanner } from '../../Battery/LowBatteryBanner';
import { NearestStation } from './NearestStation';

/** What a rider on the road needs first: how much is left, where to get more, and the scanner. */
export function RidingPanel(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const battery = useBattery().value;
  return (
    <>
      <LowBatteryBanner />
      {battery && (
        <Card compact onPress={() => go.to('Battery')} style={styles.battery}>
          <BatteryReading battery={battery} label={withRange(t('swaps.battery'), battery.estRangeKm, t)} />
        </Card>
      )}
      <NearestStation />
      <Button kind="secondary" icon="scan-outline" label={t('stations.scanToSwap')} onPress={() => go.to('Swap')} />
    </>
  );
}

const styles = StyleSheet.create({ battery: { paddingTop: space.tight } });
