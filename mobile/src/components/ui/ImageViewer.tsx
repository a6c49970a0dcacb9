import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import UploadImage from './UploadImage';
import Zoomable from './Zoomable';

interface Props {
  /** The viewer is closed while there is none. */
  url: string | null | undefined;
  onClose: () => void;
}

export default function ImageViewer({ url, onClose }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay visible={!!url} label="Image viewer" onClose={onClose}>
      <View style={styles.backdrop}>
        <Zoomable>
          {url ? (
            <UploadImage url={url} label="Image" fit="contain" style={styles.backdrop} />
          ) : null}
        </Zoomable>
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
  close: { position: 'absolute', right: space.lg },
});
