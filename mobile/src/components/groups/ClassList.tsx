import { peopleRoutes, type RosterClass } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import { useSearch } from '@/hooks/useSearch';
import { plural } from '@/lib/plural';

export const describeClass = ({ studentCount, unclaimed, ownerName }: RosterClass): string =>
  `${plural(studentCount, 'student')} · ${unclaimed ? 'Nobody runs it yet' : `Run by ${ownerName}`}`;

interface Props {
  renderClass: (listed: RosterClass) => ReactNode;
}

/** The roster's classes, by name. */
export default function ClassList({ renderClass }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <SearchList
      label="Search classes"
      typed={typed}
      onType={setTyped}
      query={useSearch(peopleRoutes.classes, typed)}
      renderRow={renderClass}
      empty={{
        icon: 'school',
        title: typed ? 'No class by that name' : 'The roster has no classes yet',
        message: 'A class comes from the roster, or from creating a class group.',
      }}
    />
  );
}
