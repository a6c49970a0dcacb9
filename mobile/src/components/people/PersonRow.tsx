import type { ListedPerson } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import Row, { type RowProps } from '@/components/ui/Row';
import { describePerson } from './describe-person';

interface Props extends Partial<RowProps> {
  person: ListedPerson;
}

export default function PersonRow({ person, ...rest }: Props): ReactNode {
  return (
    <Row
      title={person.displayName}
      subtitle={describePerson(person)}
      leading={<Avatar name={person.displayName} url={person.avatarUrl} />}
      {...rest}
    />
  );
}
