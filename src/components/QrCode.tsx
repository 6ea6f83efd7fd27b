import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

export function QrCode({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={value} size={184} quietZone={16} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });
