import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import { useShelf } from '@/hooks/useInbox';
import type { InboxFilter } from '@/services/messaging/types';
import { radius, space, tones } from '@/theme';
import FilterChips from './FilterChips';
import FirstLoad from './FirstLoad';
import ShelfRow from './ShelfRow';
import { useShelfRemoval } from './useShelfRemoval';

const LINES = 3;

/** The whole shelf. */
export default function PinnedScreen(): ReactNode {
  const asked = useLocalSearchParams().filter;
  const [filter, setFilter] = useState<InboxFilter>(
    asked === 'chat' || asked === 'app' ? asked : 'all'
  );
  const { all } = useShelf(filter);
  const { remove, question } = useShelfRemoval();
  return (
    <Screen
      scroll
      header={
        <Header title="Pinned notices">
          <FilterChips filter={filter} onChange={setFilter} />
        </Header>
      }
    >
      <FirstLoad>
        {all.length === 0 ? (
          <EmptyState
            icon="tack"
            tone="amber"
            title="Nothing is pinned"
            message="Pinned notices, and tracked messages that you have not seen, wait for you here."
          />
        ) : (
          <View style={styles.items}>
            {all.map(item => (
              <ShelfRow key={item.message.id} item={item} lines={LINES} onRemove={remove} />
            ))}
          </View>
        )}
      </FirstLoad>
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  items: {
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.amber.fill,
  },
});
