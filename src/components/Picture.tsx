import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Mark } from './Mark';

/** A logo or photo from the catalogue. PaiTor's mark stands in when it is missing or cannot be loaded. */
export function Picture({ uri, height, square }: { uri: string | null; height: number; square?: boolean }): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, { height }, square && { width: height }]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Mark size={Math.min(height, 72)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
