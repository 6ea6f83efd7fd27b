import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

const SIZE = 184;

export interface QrPicture {
  /** Resolves to a URI. */
  toPng(): Promise<string>;
}

interface Props {
  value: string | null;
  /** A URI, for a code that comes only as a picture. */
  png?: string | null;
  label: string;
  ref?: Ref<QrPicture>;
}

export function QrCode({ value, png, label, ref }: Props): ReactNode {
  const drawing = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    async toPng() {
      if (png) return png;
      const base64 = await new Promise<string>((resolve) => drawing.current?.toDataURL(resolve));
      return `data:image/png;base64,${base64}`;
    },
  }));
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      {png ? (
        <Image source={{ uri: png }} resizeMode="contain" style={styles.picture} />
      ) : (
        <QRCode value={value ?? ''} size={SIZE} quietZone={16} getRef={(svg: Svg) => (drawing.current = svg)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' }, picture: { width: SIZE, height: SIZE } });
