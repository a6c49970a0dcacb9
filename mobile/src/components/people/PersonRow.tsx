import type { ListedPerson } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import Row, { type RowProps } from '@/components/ui/Row';
import { describePerson } from './describe-person';

interface Props extends Partial<RowProps> {
  person: ListedPerson;
}

// Below this, counted in text of the usual size, the name needs the avatar's room.
const NARROW = 260;

export default function PersonRow({ person, ...rest }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < NARROW;
  return (
    <Row
      title={person.displayName}
      subtitle={describePerson(person)}
      leading={!narrow && <Avatar name={person.displayName} url={person.avatarUrl} />}
      {...rest}
    />
  );
}
