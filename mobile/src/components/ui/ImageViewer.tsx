import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import UploadImage from './UploadImage';

interface Props {
  /** The viewer is closed while there is none. */
  url: string | null | undefined;
  onClose: () => void;
}

const MAX_ZOOM = 4;

export default function ImageViewer({ url, onClose }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay visible={!!url} label="Image viewer" onClose={onClose}>
      <View style={styles.backdrop}>
        <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.fill}>
          {url ? (
            <UploadImage url={url} label="Image" fit="contain" style={styles.backdrop} />
          ) : null}
        </ScrollView>
        <IconButton
          icon="close"
          label="Close"
          onPress={onClose}
          style={[styles.close, { top: top + space.md }]}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  close: { position: 'absolute', right: space.lg },
});
