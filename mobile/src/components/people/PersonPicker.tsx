import type { ListedPerson } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import Sheet from '@/components/ui/Sheet';
import PeopleList from './PeopleList';
import PersonRow from './PersonRow';

interface Props {
  visible: boolean;
  title: string;
  /** The sheet stays open until `visible` changes. */
  onPick: (person: ListedPerson) => void;
  onClose: () => void;
}

/** A sheet for choosing one verified member of the school. */
export default function PersonPicker({ onPick, ...sheet }: Props): ReactNode {
  return (
    <Sheet scroll={false} {...sheet}>
      <PeopleList
        renderPerson={person => (
          <PersonRow person={person} trailing={null} onPress={() => onPick(person)} />
        )}
      />
    </Sheet>
  );
}
