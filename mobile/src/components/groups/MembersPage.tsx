import type { Group, GroupMember } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import Screen from '@/components/ui/Screen';
import { plural } from '@/lib/plural';
import MemberList from './MemberList';
import MemberMenu, { hasMenu } from './MemberMenu';
import PageHeader from './PageHeader';

export default function MembersPage({ group }: { group: Group }): ReactNode {
  const [chosen, setChosen] = useState<GroupMember>();
  return (
    <Screen header={<PageHeader group={group} title={plural(group.memberCount, 'member')} />}>
      <MemberList
        groupId={group.id}
        pressable={member => hasMenu(group, member)}
        onPress={setChosen}
      />
      {chosen && <MemberMenu group={group} member={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
