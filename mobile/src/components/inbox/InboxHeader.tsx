import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import SearchField from '@/components/ui/SearchField';
import { useFilterCounts } from '@/hooks/useInbox';
import type { InboxFilter } from '@/services/messaging/types';
import { space } from '@/theme';
import FilterChips from './FilterChips';
import MoreMenu from './MoreMenu';
import NewMenu from './NewMenu';

interface Props {
  filter: InboxFilter;
  onFilter: (filter: InboxFilter) => void;
  /** Null while the search field is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
}

function InboxHeader({ filter, onFilter, search, onSearch }: Props): ReactNode {
  const totals = useFilterCounts();
  const searching = search !== null;
  const searchButton = useRef<View>(null);

  function leaveSearch(): void {
    searchButton.current?.focus();
    onSearch(null);
  }

  useFocusEffect(
    useCallback(() => {
      if (!searching || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        onSearch(null);
        return true;
      });
      return () => back.remove();
    }, [searching, onSearch])
  );

  return (
    <Header
      large
      title="Messages"
      actions={
        <>
          <IconButton
            ref={searchButton}
            icon={searching ? 'close' : 'search'}
            label={searching ? 'Close search' : 'Search'}
            onPress={() => onSearch(searching ? null : '')}
          />
          <MoreMenu
            filter={filter}
            hasUnreadChat={totals.hasUnreadChat}
            hasUnreadNotices={totals.notices > 0}
          />
          <NewMenu />
        </>
      }
    >
      {searching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Search by name"
            value={search}
            onChangeText={onSearch}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && leaveSearch()}
          />
        </View>
      )}
      <FilterChips filter={filter} onChange={onFilter} totals={totals} />
    </Header>
  );
}

export default memo(InboxHeader);

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg },
});
