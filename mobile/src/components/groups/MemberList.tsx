import { groupRoutes, type GroupMember } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import { useSearch } from '@/hooks/useSearch';
import MemberRow from './MemberRow';

interface Props {
  groupId: string;
  pressable: (member: GroupMember) => boolean;
  onPress: (member: GroupMember) => void;
}

export default function MemberList({ groupId, pressable, onPress }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <SearchList
      label="Search members"
      typed={typed}
      onType={setTyped}
      query={useSearch(groupRoutes.members, typed, { id: groupId })}
      renderRow={member => (
        <MemberRow
          member={member}
          onPress={pressable(member) ? () => onPress(member) : undefined}
        />
      )}
      empty={{ icon: 'people', title: typed ? 'No member by that name' : 'No members yet' }}
    />
  );
}
