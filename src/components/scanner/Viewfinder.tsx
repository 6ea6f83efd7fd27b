import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radii, space } from '../../styles/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { useLatestCallback } from '../useLatestCallback';
import { prepareDecoder } from './decoder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const SHARE_OF_HEIGHT = 0.34;

type Access = 'asking' | 'granted' | 'unavailable' | 'blocked';

function useCameraAccess(): [Access, (access: Access) => void] {
  const [access, setAccess] = useState<Access>('asking');
  useEffect(() => {
    async function ask(): Promise<Access> {
      const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
      if (!granted) return canAskAgain ? 'unavailable' : 'blocked';
      await prepareDecoder();
      return 'granted';
    }
    if (access === 'asking') ask().then(setAccess, () => setAccess('unavailable'));
    if (access !== 'blocked') return undefined;
    // The rider may be coming back from Settings.
    const subscription = AppState.addEventListener(
      'change',
      async () => (await Camera.getCameraPermissionsAsync()).granted && setAccess('asking'),
    );
    return () => subscription.remove();
  }, [access]);
  return [access, setAccess];
}

interface Props {
  codeName: string;
  busy: boolean;
  /** For a code that is still in view from the step before. */
  ignores?(code: string): boolean;
  onCode(code: string): void;
}

export function Viewfinder({ codeName, busy, ignores, onCode }: Props): ReactNode {
  const { t } = useText();
  const height = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const [access, setAccess] = useCameraAccess();
  const [torch, setTorch] = useState(false);
  // The camera reports one code many times, faster than a render.
  const lock = useRef<string>(null);
  const [lockedFor, showLock] = useState<string | null>(null);
  function lockFor(name: string | null): void {
    lock.current = name;
    showLock(name);
  }
  const read = useLatestCallback(({ data }: BarcodeScanningResult) => {
    if (lock.current === codeName || busy || ignores?.(data)) return;
    lockFor(codeName);
    onCode(data);
  });

  if (access === 'unavailable' || access === 'blocked') {
    // Android asks a second time, and a camera that another app held may be free by now.
    const action =
      access === 'blocked'
        ? { label: t('scanner.settings'), onPress: () => Linking.openSettings() }
        : { label: t('common.retry'), onPress: () => setAccess('asking') };
    return <Notice tone="neutral" icon="camera-outline" message={t('scanner.noCamera')} action={action} />;
  }
  return (
    <View style={[styles.frame, { height }]}>
      {access === 'granted' && (
        <CameraView
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={() => setAccess('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {lockedFor === codeName && !busy ? (
        <Button kind="secondary" icon="scan-outline" label={t('scanner.again')} onPress={() => lockFor(null)} />
      ) : (
        <View style={styles.target} />
      )}
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
        onPress={() => setTorch(!torch)}
        style={styles.torch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  target: { height: '68%', aspectRatio: 1, borderRadius: radii.card, borderWidth: 3, borderColor: colors.accent },
  torch: {
    position: 'absolute',
    right: space.gap,
    bottom: space.gap,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
