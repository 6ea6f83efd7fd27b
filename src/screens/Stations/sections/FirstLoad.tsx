import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '../../../components/Pending';
import { useStationRefresh } from '../../../hooks/useStations';
import { space } from '../../../styles/theme';

export function FirstLoad({ failed }: { failed: boolean }): ReactNode {
  const { refresh } = useStationRefresh();
  return (
    <View style={styles.pane}>
      <Pending failed={failed} onRetry={refresh} />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, padding: space.page } });
