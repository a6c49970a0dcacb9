import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import UploadImage from '@/components/ui/UploadImage';
import { radius, space } from '@/theme';

interface Props {
  urls: string[];
  /** Laid over each image, such as a button. */
  over?: (url: string, index: number) => ReactNode;
}

export default function ImageGrid({ urls, over }: Props): ReactNode {
  if (urls.length === 0) return null;
  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <View key={`${index} ${url}`} style={styles.cell}>
          <View style={styles.tile}>
            <UploadImage url={url} style={StyleSheet.absoluteFill} />
            {over?.(url, index)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  cell: { width: '33.33%', padding: space.xxs },
  tile: { aspectRatio: 1, alignItems: 'flex-end', borderRadius: radius.small, overflow: 'hidden' },
});
