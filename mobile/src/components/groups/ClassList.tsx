import { peopleRoutes, type RosterClass } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import { plural } from '@/lib/plural';

export const describeClass = ({ studentCount, unclaimed, ownerName }: RosterClass): string =>
  `${plural(studentCount, 'student')} · ${unclaimed ? 'Nobody runs it yet' : `Run by ${ownerName}`}`;

interface Props {
  renderClass: (listed: RosterClass) => ReactNode;
}

/** The roster's classes, by name. */
export default function ClassList({ renderClass }: Props): ReactNode {
  return (
    <SearchList
      label="Search classes"
      route={peopleRoutes.classes}
      renderRow={renderClass}
      empty={{
        icon: 'school',
        title: 'The roster has no classes yet',
        message: 'A class comes from the roster, or from creating a class group.',
      }}
      noMatch="No class by that name"
    />
  );
}
