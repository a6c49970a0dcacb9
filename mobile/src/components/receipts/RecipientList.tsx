import type { ReadDetail } from '@campus/contract/messages';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Segments from '@/components/ui/Segments';
import Text from '@/components/ui/Text';
import { plural } from '@/lib/plural';
import { space } from '@/theme';
import ReadSummary from './ReadSummary';
import RecipientRow from './RecipientRow';

type Side = 'unread' | 'read';

const NOBODY = { unread: 'Everyone has read it.', read: 'Nobody has read it yet.' };

export default function RecipientList({ detail }: { detail: ReadDetail }): ReactNode {
  const { read, unread, unverified } = detail;
  const [side, setSide] = useState<Side>(unread.length > 0 ? 'unread' : 'read');
  const people = useMemo(
    () =>
      side === 'unread' ? unread : [...read].sort((a, b) => (b.readAt ?? 0) - (a.readAt ?? 0)),
    [side, read, unread]
  );

  return (
    <FlashList
      data={people}
      keyExtractor={person => person.id}
      renderItem={({ item, index }) => (
        <RecipientRow person={item} first={index === 0} last={index === people.length - 1} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReadSummary message={detail.message} read={read.length} unread={unread.length} />
          {unverified > 0 && (
            <Banner
              rounded
              tone="grey"
              icon="person-add"
              text={`${plural(unverified, 'more person has', 'more people have')} a place in this group but ${unverified === 1 ? 'has' : 'have'} not verified yet, and so cannot read it.`}
            />
          )}
          <Segments
            value={side}
            onChange={setSide}
            options={[
              { value: 'unread', label: `Unread (${unread.length})` },
              { value: 'read', label: `Read (${read.length})` },
            ]}
          />
        </View>
      }
      ListEmptyComponent={
        <Text centered style={styles.nobody}>
          {NOBODY[side]}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  header: { gap: space.sm, paddingBottom: space.sm },
  nobody: { padding: space.xxxl },
});
