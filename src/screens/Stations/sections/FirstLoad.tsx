import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '../../../components/Pending';
import { stationFeed } from '../../../services/stationService';
import { space } from '../../../styles/theme';

export function FirstLoad({ failed }: { failed: boolean }): ReactNode {
  return (
    <View style={styles.pane}>
      <Pending failed={failed} onRetry={() => void stationFeed.check()} />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, padding: space.page } });
