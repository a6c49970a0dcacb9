import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Touchable from '@/components/ui/Touchable';
import UploadImage from '@/components/ui/UploadImage';
import type { TimelineEntry } from '@/services/messaging/types';
import { radius } from '@/theme';
import { imageOf, type MessageHost } from './message-host';

interface Props {
  entry: TimelineEntry;
  host: MessageHost;
  style?: StyleProp<ViewStyle>;
}

/** Every image has the same frame, so that none moves the list as it loads. */
export default function MessageImage({ entry, host, style }: Props): ReactNode {
  const url = imageOf(entry);
  if (!url) return null;
  return (
    <Touchable
      aria-label="View photo"
      onPress={() => host.viewImage(entry.id)}
      onLongPress={() => host.openMenu(entry.id)}
      style={style}
    >
      <UploadImage url={url} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, borderRadius: radius.small },
});
