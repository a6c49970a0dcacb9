import type { Group, ListedPerson } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import PeopleList from '@/components/people/PeopleList';
import PersonRow from '@/components/people/PersonRow';
import Screen from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { askToMakeOwner } from './ask-and-change';
import MemberList from './MemberList';
import PageHeader from './PageHeader';

/** A class can go to any member of staff. Any other group goes to one of its members. */
export default function HandOverPage({ group }: { group: Group }): ReactNode {
  const goBack = useGoBack(`/group/${group.id}`);
  async function choose(person: ListedPerson): Promise<void> {
    if (await askToMakeOwner(group, person)) goBack();
  }
  return (
    <Screen header={<PageHeader group={group} title="Choose the owner" />}>
      {group.type === 'class' ? (
        <PeopleList
          role="staff"
          renderPerson={person => (
            <PersonRow person={person} trailing={null} onPress={() => choose(person)} />
          )}
        />
      ) : (
        <MemberList groupId={group.id} pressable={member => !member.suspended} onPress={choose} />
      )}
    </Screen>
  );
}
