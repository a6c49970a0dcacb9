import { groupRoutes, type Group } from '@campus/contract/groups';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import MuteSheet from '@/components/inbox/MuteSheet';
import Banner from '@/components/ui/Banner';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useThread } from '@/hooks/useThread';
import { messaging } from '@/store/messaging.store';
import { useSession } from '@/store/session.store';
import { askToMakeOwner } from './ask-and-change';
import GroupCard from './GroupCard';
import LeaveSection from './LeaveSection';
import MembersSection from './MembersSection';
import RenameSheet from './RenameSheet';

export default function InfoPage({ group }: { group: Group }): ReactNode {
  const { id, can, myRole, type } = group;
  const router = useRouter();
  const account = useSession(state => state.account);
  const row = useThread(id)?.row;
  const members = usePagedQuery(groupRoutes.members, { params: { id }, query: { q: '' } });
  const [sheet, setSheet] = useState<'rename' | 'mute'>();
  const close = (): void => setSheet(undefined);
  const open = (view: string): void => router.push(`/group/${id}?view=${view}`);
  const hasOthers =
    members.data && !members.hasMore
      ? members.items.some(member => member.id !== account?.id && !member.suspended)
      : group.memberCount > 1;
  const takeOver = (): unknown =>
    account?.profile && askToMakeOwner(group, { ...account.profile, id: account.id });

  return (
    <>
      <GroupCard group={group} />
      {group.ownerName === null && (
        <Banner
          rounded
          tone="yellow"
          icon="key"
          text="This group has no active owner."
          action={can.takeOver ? { label: 'Take over', onPress: takeOver } : undefined}
        />
      )}
      {myRole && (
        <Section>
          {group.joinUrl && (
            <Row icon="qr-code" title="Join QR code" onPress={() => open('code')} />
          )}
          <Row
            icon="tack"
            tone="amber"
            title="Tracked and pinned"
            onPress={() => router.push(`/conversation/${id}/tracked`)}
          />
          {row && (
            <Row
              icon={row.muted ? 'notifications' : 'notifications-off'}
              tone="grey"
              title={row.muted ? 'Unmute' : 'Mute'}
              subtitle={row.muted ? 'Muted. Tracked messages from staff still show.' : undefined}
              trailing={row.muted ? null : undefined}
              onPress={() => (row.muted ? messaging().unmute(id) : setSheet('mute'))}
            />
          )}
        </Section>
      )}
      <MembersSection group={group} members={members} onOpen={open} />
      {(can.rename || can.nameOwner) && (
        <Section title="Manage">
          {can.rename && <Row icon="create" title="Rename" onPress={() => setSheet('rename')} />}
          {can.nameOwner && (hasOthers || type === 'class') && (
            <Row
              icon="key"
              title={myRole === 'owner' ? 'Hand over' : 'Name the owner'}
              onPress={() => open('hand-over')}
            />
          )}
        </Section>
      )}
      {type === 'class' ? (
        <Text variant="meta" centered>
          A class group follows the roster. Its staff and the school&apos;s admins add and remove
          members.
        </Text>
      ) : (
        <LeaveSection group={group} hasOthers={hasOthers} onHandOver={() => open('hand-over')} />
      )}
      <RenameSheet group={group} visible={sheet === 'rename'} onClose={close} />
      {row && <MuteSheet conversation={row} visible={sheet === 'mute'} onClose={close} />}
    </>
  );
}
