import type { GroupMember } from '@campus/contract/groups';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import PersonRow from '@/components/people/PersonRow';
import StatusPill from '@/components/ui/StatusPill';
import { useSession } from '@/store/session.store';

interface Props {
  member: GroupMember;
  /** Never called for my own row. */
  onPress?: () => void;
}

function pillOf({ suspended, groupRole }: GroupMember): ReactNode {
  if (suspended) return <StatusPill small tone="grey" label="Suspended" />;
  if (groupRole === 'owner') return <StatusPill small label="Owner" />;
  return groupRole === 'admin' ? <StatusPill small tone="blue" label="Admin" /> : null;
}

export default function MemberRow({ member, onPress }: Props): ReactNode {
  const isMe = useSession(state => state.account?.id) === member.id;
  return (
    <PersonRow
      person={member}
      title={isMe ? `${member.displayName} (you)` : member.displayName}
      trailing={<View>{pillOf(member)}</View>}
      onPress={isMe ? undefined : onPress}
    />
  );
}
