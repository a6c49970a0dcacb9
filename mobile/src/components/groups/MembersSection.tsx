import type { Group, GroupMember } from '@campus/contract/groups';
import { useState, type ReactNode } from 'react';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { plural } from '@/lib/plural';
import MemberMenu, { hasMenu } from './MemberMenu';
import MemberRow from './MemberRow';

interface Props {
  group: Group;
  members: PagedQuery<GroupMember>;
  onOpen: (view: string) => void;
}

const SHOWN = 5;

/** The first few members, with the ways to the rest. */
export default function MembersSection({ group, members, onOpen }: Props): ReactNode {
  const { can, memberCount, placeCount } = group;
  const [chosen, setChosen] = useState<GroupMember>();
  const shown = members.items.slice(0, SHOWN);
  const waiting = `${plural(placeCount, 'person has', 'people have')} not verified yet`;
  return (
    <>
      <Section title="Members" footnote={placeCount && !can.seePlaces ? `${waiting}.` : undefined}>
        {can.changeMembers && (
          <Row icon="person-add" title="Add members" onPress={() => onOpen('add')} />
        )}
        {shown.map(member => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={hasMenu(group, member) ? () => setChosen(member) : undefined}
          />
        ))}
        {memberCount > shown.length && (
          <Row
            icon="people"
            title={`Show all ${plural(memberCount, 'member')}`}
            onPress={() => onOpen('members')}
          />
        )}
        {can.seePlaces && placeCount > 0 && (
          <Row icon="hourglass" tone="grey" title={waiting} onPress={() => onOpen('places')} />
        )}
      </Section>
      {chosen && <MemberMenu group={group} member={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
