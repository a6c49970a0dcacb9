import { groupRoutes, type GroupMember } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import SearchList from '@/components/ui/SearchList';
import MemberRow from './MemberRow';

interface Props {
  groupId: string;
  pressable: (member: GroupMember) => boolean;
  onPress: (member: GroupMember) => void;
}

export default function MemberList({ groupId, pressable, onPress }: Props): ReactNode {
  return (
    <SearchList
      label="Search members"
      route={groupRoutes.members}
      params={{ id: groupId }}
      renderRow={member => (
        <MemberRow
          member={member}
          onPress={pressable(member) ? () => onPress(member) : undefined}
        />
      )}
      empty={{ icon: 'people', title: 'No members yet' }}
      noMatch="No member by that name"
    />
  );
}
