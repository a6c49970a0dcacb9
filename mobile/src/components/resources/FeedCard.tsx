import type { ResourceFeed } from '@campus/contract/resources';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { dateAndTime } from '@/lib/time';
import { toastError } from '@/store/feedback.store';
import { refreshFeed, removeFeed } from '@/store/resources.store';
import { space } from '@/theme';

export default function FeedCard({ feed }: { feed: ResourceFeed }): ReactNode {
  const { busy, run } = useAction();
  return (
    <Card role="article" aria-label={feed.source}>
      <Text variant="rowTitle">{feed.source}</Text>
      <Text selectable variant="preview">
        {feed.url}
      </Text>
      {feed.checkedAt !== null && <Text variant="meta">Checked {dateAndTime(feed.checkedAt)}</Text>}
      {feed.lastError && <Banner rounded tone="red" icon="alert-circle" text={feed.lastError} />}
      <View style={styles.actions}>
        <Button
          small
          variant="outline"
          label="Check now"
          loading={busy}
          onPress={() => run(() => refreshFeed(feed.id))}
        />
        <Button
          small
          variant="plain"
          label="Remove"
          onPress={() => removeFeed(feed).catch(toastError)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
