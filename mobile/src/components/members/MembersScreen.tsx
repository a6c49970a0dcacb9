import {
  adminRoutes,
  MEMBER_FILTERS,
  type MemberFilter,
  type RosterEntry,
} from '@campus/contract/admin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import SearchField from '@/components/ui/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { space } from '@/theme';
import EntrySheet from './EntrySheet';
import MemberCard, { STATUS_LABELS } from './MemberCard';
import MemberMenu from './MemberMenu';

const FILTER_LABELS: Record<MemberFilter, string> = {
  ...STATUS_LABELS,
  all: 'All',
  admins: 'Admins',
};

export default function MembersScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [chosen, setChosen] = useState<RosterEntry>();
  const [editing, setEditing] = useState<{ entry?: RosterEntry }>();
  const members = useSearch(adminRoutes.members, typed, undefined, { filter });

  return (
    <Screen
      header={
        <Header
          title="Members"
          parent="/admin"
          actions={
            <IconButton
              variant="primary"
              icon="add"
              label="Add a person"
              onPress={() => setEditing({})}
            />
          }
        >
          <View style={styles.search}>
            <SearchField
              label="Search by name, number or e-mail"
              maxLength={100}
              value={typed}
              onChangeText={setTyped}
            />
          </View>
          <ChipRow>
            {MEMBER_FILTERS.map(option => (
              <Chip
                key={option}
                label={FILTER_LABELS[option]}
                selected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </Header>
      }
    >
      <PagedList
        query={members}
        gap={space.sm}
        renderItem={entry => <MemberCard entry={entry} onPress={() => setChosen(entry)} />}
        empty={{
          icon: 'people',
          title: 'Nobody matches',
          message: 'Try another search or filter, or add the person to the roster.',
        }}
      />
      <MemberMenu
        entry={chosen}
        onEdit={entry => setEditing({ entry })}
        onClose={() => setChosen(undefined)}
      />
      {editing && <EntrySheet entry={editing.entry} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });
