import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radii, space } from '../../styles/theme';
import { Button } from '../Button';
import { isDialogOpen } from '../Dialog';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { useLatestCallback } from '../useLatestCallback';
import { isInTarget, targetSide, type Size } from './target';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export interface Scan {
  instruction: string;
  /** A new name starts a new scan, with the camera and its torch left on. */
  codeName: string;
  /** For a code that is still in view from the step before. */
  ignores?(code: string): boolean;
  onCode(code: string): void;
}

interface Props extends Scan {
  isAllowed: boolean;
  busy: boolean;
  onFailure(): void;
  onType(): void;
}

export function Viewfinder({ isAllowed, busy, onFailure, onType, ...scan }: Props): ReactNode {
  const { t } = useText();
  const [preview, setPreview] = useState<Size>({ width: 0, height: 0 });
  const [isTorchOn, setTorchOn] = useState(false);
  const [missedFor, setMissedFor] = useState<string | null>(null);
  // The camera reports one code many times, faster than a render.
  const lock = useRef<string>(null);
  const [lockedFor, showLock] = useState<string | null>(null);
  function lockFor(name: string | null): void {
    lock.current = name;
    showLock(name);
    setMissedFor(null);
  }
  const read = useLatestCallback(({ data, bounds }: BarcodeScanningResult) => {
    if (lock.current === scan.codeName || busy || isDialogOpen() || scan.ignores?.(data)) return;
    // Android reports only one code of those in view, so a neighbour can hide the right one until the rider is closer.
    if (!isInTarget(bounds, preview)) return setMissedFor(scan.codeName);
    lockFor(scan.codeName);
    scan.onCode(data);
  });

  const side = targetSide(preview);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setPreview(nativeEvent.layout)}>
      {isAllowed && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        {lockedFor === scan.codeName && !busy ? (
          <Button kind="secondary" icon="scan-outline" label={t('scanner.again')} onPress={() => lockFor(null)} />
        ) : (
          <View style={[styles.middle, styles.target, { width: side, height: side }]}>
            {busy && <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onAction} />}
          </View>
        )}
      </View>
      <View style={styles.instruction}>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          bold
          centered
          color="onAction"
          maxFontSizeMultiplier={1.3}
        >
          {scan.instruction}
        </Text>
        {missedFor === scan.codeName && (
          <Text centered size="small" color="onAction" maxFontSizeMultiplier={1.3}>
            {t('scanner.aim')}
          </Text>
        )}
      </View>
      <Row style={styles.controls}>
        <Button
          kind="secondary"
          icon="keypad-outline"
          label={t('scanner.type')}
          maxFontSizeMultiplier={1.2}
          onPress={onType}
          style={styles.type}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 280,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.label,
  },
  middle: { alignItems: 'center', justifyContent: 'center' },
  target: { borderRadius: radii.card, borderWidth: 3, borderColor: colors.accent },
  instruction: { padding: space.gap, backgroundColor: colors.text },
  controls: { padding: space.wideGap },
  type: { flex: 1 },
  torch: { borderRadius: radii.round, backgroundColor: colors.card },
});
