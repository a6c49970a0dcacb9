import { peopleRoutes, type ListedPerson } from '@campus/contract/groups';
import type { MemberRole } from '@campus/contract/people';
import { useState, type ReactNode } from 'react';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/store/session.store';
import SearchList from '@/components/ui/SearchList';

interface Props {
  renderPerson: (person: ListedPerson) => ReactNode;
  withoutMe?: boolean;
  /** Only students, or only staff. */
  role?: MemberRole;
  header?: ReactNode;
}

/** The school's verified members, by name. */
export default function PeopleList({ renderPerson, withoutMe, role, header }: Props): ReactNode {
  const myId = useSession(state => state.account?.id);
  const [typed, setTyped] = useState('');
  const query = useSearch(peopleRoutes.search, typed, undefined, { role });
  const items = withoutMe ? query.items.filter(person => person.id !== myId) : query.items;
  return (
    <SearchList
      label="Search by name"
      typed={typed}
      onType={setTyped}
      query={{ ...query, items }}
      header={header}
      renderRow={renderPerson}
      empty={{
        icon: 'people',
        title: typed ? 'Nobody by that name' : 'Nobody else is here yet',
        message: 'People appear once they have verified with your school.',
      }}
    />
  );
}
