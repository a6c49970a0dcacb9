import type { Route } from '@campus/contract/http';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmptyStateProps } from './EmptyState';
import PagedList from './PagedList';
import SearchField from './SearchField';
import type { ItemOf } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
import { space } from '@/theme';
import ListCard from './ListCard';

interface Props<R extends Route> {
  label: string;
  /** A paged route that takes `q`. */
  route: R;
  params?: object;
  filters?: object;
  /** Results that are left out. */
  omit?: (item: ItemOf<R>) => boolean;
  renderRow: (item: ItemOf<R>) => ReactNode;
  empty: EmptyStateProps;
  /** The empty state's title once something is typed. */
  noMatch: string;
  /** Above the rows, until something is typed. */
  header?: ReactNode;
}

/** A search field over its results. It fills the space that it is given. */
export default function SearchList<R extends Route>({
  label,
  route,
  params,
  filters,
  omit,
  renderRow,
  empty,
  noMatch,
  header,
}: Props<R>): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useSearch(route, typed, params, filters);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={label} maxLength={100} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={omit ? { ...query, items: query.items.filter(item => !omit(item)) } : query}
        empty={typed ? { ...empty, title: noMatch } : empty}
        header={typed ? null : header}
        gap={space.sm}
        renderItem={item => <ListCard>{renderRow(item)}</ListCard>}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingTop: space.md } });
