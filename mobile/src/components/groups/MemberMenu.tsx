import { groupRoutes, type Group, type GroupMember } from '@campus/contract/groups';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { chatPathFor } from '@/components/people/open-chat';
import ActionSheet from '@/components/ui/ActionSheet';
import { toastError } from '@/store/feedback.store';
import { changeGroup } from '@/store/groups.store';
import { askAndChange, askToMakeOwner } from './ask-and-change';

interface Props {
  group: Group;
  member: GroupMember;
  onClose: () => void;
}

const canRemove = ({ can }: Group, { groupRole }: GroupMember): boolean =>
  groupRole !== 'owner' && (groupRole === 'admin' ? can.changeAdmins : can.changeMembers);

/** Whether the menu would offer anything. */
export const hasMenu = (group: Group, member: GroupMember): boolean =>
  !member.suspended || canRemove(group, member);

export default function MemberMenu({ group, member, onClose }: Props): ReactNode {
  const router = useRouter();
  const { id: userId, displayName, groupRole, suspended } = member;
  const params = { id: group.id, userId };
  const isClass = group.type === 'class';
  const isStaff = member.role === 'staff';
  const promotable = !suspended && groupRole !== 'owner';
  const role = groupRole === 'admin' ? 'member' : 'admin';

  const setRole = (): Promise<unknown> =>
    changeGroup(groupRoutes.setRole, { params, body: { role } }, `${displayName}'s role`).catch(
      toastError
    );
  const remove = (): Promise<boolean> =>
    askAndChange(
      groupRoutes.removeMember,
      { params },
      {
        title: `Remove ${displayName}?`,
        message: isClass
          ? 'This also takes them out of the class on the roster.'
          : 'They lose the chat, and cannot come back with the join code.',
        action: 'Remove',
        destructive: true,
        label: `Removing ${displayName} from "${group.name}"`,
        done: `${displayName} was removed.`,
      }
    );

  return (
    <ActionSheet
      visible
      title={displayName}
      onClose={onClose}
      actions={[
        !suspended && {
          label: 'Send a message',
          icon: 'chatbubble',
          onPress: () => chatPathFor(userId).then(path => router.push(path), toastError),
        },
        promotable &&
          group.can.changeAdmins &&
          !(isClass && isStaff) && {
            label: role === 'admin' ? 'Make admin' : 'Dismiss as admin',
            description:
              role === 'admin' ? 'Admins can pin messages and track reading.' : undefined,
            icon: 'shield-checkmark',
            onPress: setRole,
          },
        promotable &&
          group.can.nameOwner &&
          (!isClass || isStaff) && {
            label: 'Make owner',
            icon: 'key',
            onPress: () => askToMakeOwner(group, member),
          },
        canRemove(group, member) && {
          label: 'Remove from group',
          icon: 'person-remove',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
