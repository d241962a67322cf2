import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Loading } from '@/ui/placeholder';
import { radius } from '@/ui/theme';

/** Asks for the camera when it is first shown. `onRead` is called for as long as a code is in view. */
export function QrScanner({ onRead }: { readonly onRead: (text: string) => void }): ReactElement {
  const [permission] = useCameraPermissions({ request: true, get: false });
  if (!permission) return <Loading />;
  if (!permission.granted) {
    return (
      <Notice
        tone="pending"
        title="The camera is off for Home Poker"
        detail="You can type the address instead."
        action={<Button kind="quiet" label="Settings" onPress={() => Linking.openSettings()} />}
      />
    );
  }
  return (
    <CameraView
      aria-label="Camera"
      style={styles.camera}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
    />
  );
}

const styles = StyleSheet.create({
  camera: { width: '100%', aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
