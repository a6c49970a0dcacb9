import { peopleRoutes, type ListedPerson } from '@campus/contract/groups';
import type { MemberRole } from '@campus/contract/people';
import type { ReactNode } from 'react';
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
  return (
    <SearchList
      label="Search by name"
      route={peopleRoutes.search}
      filters={{ role }}
      omit={withoutMe ? person => person.id === myId : undefined}
      header={header}
      renderRow={renderPerson}
      empty={{
        icon: 'people',
        title: 'Nobody else is here yet',
        message: 'People appear once they have verified with your school.',
      }}
      noMatch="Nobody by that name"
    />
  );
}
