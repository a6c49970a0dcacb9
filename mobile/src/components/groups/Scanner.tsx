import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';
import Text from '@/components/ui/Text';
import { loadQrDecoder } from '@/services/qr-decoder.service';
import { useConnection } from '@/store/connection.store';
import { colors, radius, sizes } from '@/theme';

const QR_ONLY = { barcodeTypes: ['qr' as const] };
const HOW_TO_ALLOW =
  Platform.OS === 'web'
    ? "Allow it in your browser's site settings, or paste the group's link below."
    : "Allow it to scan a code, or paste the group's link below.";

/** The camera, or why there is none. `onScan` is called again for as long as a code is in view. */
export default function Scanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  const foreground = useConnection(connection => connection.foreground);
  const focused = useIsFocused();
  const fail = useCallback(() => setState('failed'), []);
  const denied = permission?.granted === false;

  useEffect(() => {
    if (state === 'loading') loadQrDecoder().then(() => setState('ready'), fail);
  }, [state, fail]);

  // Coming back from the phone's settings. A browser cannot tell a missing camera by asking.
  useEffect(() => {
    if (foreground && denied && Platform.OS !== 'web') void recheck();
  }, [foreground, denied, recheck]);

  if (denied) {
    return (
      <EmptyState
        icon="camera"
        title="No access to the camera"
        message={HOW_TO_ALLOW}
        action={
          permission.canAskAgain
            ? { label: 'Allow the camera', onPress: ask }
            : { label: 'Open settings', onPress: Linking.openSettings }
        }
      />
    );
  }
  if (state === 'failed') {
    return (
      <EmptyState
        tone="red"
        icon="camera"
        title="The scanner didn't start"
        message="Check your camera and connection, or paste the group's link below."
        action={{ label: 'Try again', onPress: () => setState('loading') }}
      />
    );
  }
  return (
    <>
      <View role="img" aria-label="Camera view" style={styles.frame}>
        {permission?.granted && state === 'ready' && focused && (
          <CameraView
            facing="back"
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={fail}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.sight} />
      </View>
      <Text centered>Point the camera at a group&apos;s QR code.</Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.dialog,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.backdrop,
  },
  sight: {
    width: '70%',
    aspectRatio: 1,
    borderWidth: sizes.edge,
    borderColor: colors.onBrand,
    borderRadius: radius.card,
  },
});
