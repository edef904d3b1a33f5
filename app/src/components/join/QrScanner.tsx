import { findInviteCodes } from '@attendance/core/rules';
import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';
import { Words } from '../kit/Words';

const QR_ONLY = { barcodeTypes: ['qr' as const] };

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: 'black' },
});

/** Asks for the camera only when the user wants to scan. */
export function QrScanner({ onFound }: { onFound(code: string): void }): ReactNode {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
  const [sawOtherCode, setSawOtherCode] = useState(false);

  const start = async (): Promise<void> => {
    const permission = await Camera.requestCameraPermissionsAsync();
    setSawOtherCode(false);
    setCamera(permission.granted ? 'on' : 'unavailable');
  };
  const read = ({ data }: { data: string }): void => {
    const [code] = findInviteCodes(data);
    if (code) onFound(code);
    else setSawOtherCode(true);
  };

  if (camera === 'on') {
    return (
      <>
        <View style={styles.viewfinder}>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={read}
            onMountError={() => setCamera('unavailable')}
          />
        </View>
        <Callout
          tone={sawOtherCode ? 'unsure' : 'accent'}
          text={t(sawOtherCode ? 'join.notOurQr' : 'join.aim')}
        />
        <ActionButton kind="grey" label={t('join.stopScan')} onPress={() => setCamera('off')} />
      </>
    );
  }
  return (
    <>
      <Words look="detail" ink="muted">
        {t('join.scanIntro')}
      </Words>
      <ActionButton icon="qrcode-scan" label={t('join.scan')} onPress={start} />
      {camera === 'unavailable' && <Callout tone="unsure" text={t('join.noCamera')} />}
    </>
  );
}
