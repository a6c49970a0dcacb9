import type { Message } from '@campus/contract/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { summaryOf } from '@/services/messaging/views/text';
import { colors, radius, space } from '@/theme';
import { momentOf } from './moment';

interface Props {
  message: Message;
  read: number;
  unread: number;
}

export default function ReadSummary({ message, read, unread }: Props): ReactNode {
  const total = read + unread;
  return (
    <Card>
      <Text variant="message" numberOfLines={4}>
        {message.body || summaryOf(message)}
      </Text>
      <View style={styles.figures}>
        <Text variant="title" aria-live="polite">
          {read}/{total}
        </Text>
        <Text variant="preview" style={styles.caption}>
          have read it
        </Text>
        <Text variant="meta">Sent {momentOf(message.sentAt)}</Text>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * read) / Math.max(1, total)}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  caption: { flexGrow: 1 },
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.line },
  progress: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.brand },
});
