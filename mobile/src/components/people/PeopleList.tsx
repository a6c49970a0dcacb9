import { peopleRoutes, type ListedPerson } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagedList from '@/components/ui/PagedList';
import SearchField from '@/components/ui/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { space } from '@/theme';
import ListCard from './ListCard';

interface Props {
  renderPerson: (person: ListedPerson) => ReactNode;
  /** Someone to leave out, such as oneself. */
  exceptId?: string;
  /** Above the people, until something is typed. */
  header?: ReactNode;
}

/** The school's verified members under a search field. It fills the space that it is given. */
export default function PeopleList({ renderPerson, exceptId, header }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useSearch(peopleRoutes.search, typed);
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search by name" maxLength={100} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={{ ...query, items: query.items.filter(person => person.id !== exceptId) }}
        header={typed ? null : header}
        gap={space.sm}
        renderItem={person => <ListCard>{renderPerson(person)}</ListCard>}
        empty={{
          icon: 'people',
          title: typed ? 'Nobody by that name' : 'Nobody else is here yet',
          message: 'People appear once they have verified with your school.',
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingTop: space.md } });
