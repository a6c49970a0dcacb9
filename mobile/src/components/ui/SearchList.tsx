import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmptyStateProps } from './EmptyState';
import PagedList from './PagedList';
import SearchField from './SearchField';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { space } from '@/theme';
import ListCard from './ListCard';

interface Props<Item> {
  label: string;
  typed: string;
  onType: (typed: string) => void;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  /** Above the rows, until something is typed. */
  header?: ReactNode;
}

/** A search field over its results. It fills the space that it is given. */
export default function SearchList<Item>({
  label,
  typed,
  onType,
  renderRow,
  header,
  ...list
}: Props<Item>): ReactNode {
  return (
    <>
      <View style={styles.search}>
        <SearchField label={label} maxLength={100} value={typed} onChangeText={onType} />
      </View>
      <PagedList
        {...list}
        header={typed ? null : header}
        gap={space.sm}
        renderItem={item => <ListCard>{renderRow(item)}</ListCard>}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingTop: space.md } });
