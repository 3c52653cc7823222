import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { themedStyles, useT } from '@/components/core/appearance';
import { layout } from '@/components/core/layout';
import { Notice } from '@/components/core/Notice';
import { isChallengeLink } from '@/engine/challengeCode';
import { prepareQrReader } from '@/lib/qrReader';
import { radius } from '@/theme';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Asks for the camera. Show the scanner only on `open`. */
export async function prepareScanner() {
  try {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'refused';
    await prepareQrReader();
    return 'open';
  } catch {
    return 'broken';
  }
}

interface Props {
  onLink: (link: string) => void;
  onBroken: () => void;
}

export function Scanner({ onLink, onBroken }: Props) {
  const t = useT();
  const styles = useStyles();
  // The camera reports the same code many times a second.
  const isDone = useRef(false);
  const [sawForeignCode, setSawForeignCode] = useState(false);

  function read({ data }: { data: string }) {
    if (isDone.current) return;
    if (!isChallengeLink(data)) return setSawForeignCode(true);
    isDone.current = true;
    onLink(data);
  }

  return (
    <View style={layout.stack}>
      <View accessible role="img" aria-label={t('scan.viewfinder')} style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={onBroken}
          style={layout.fill}
        />
      </View>
      {sawForeignCode ? (
        <Notice urgent tone="amber" icon="warning" message={t('scan.foreign')} />
      ) : (
        <Notice icon="scan" message={t('scan.hint')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.night,
  },
}));
