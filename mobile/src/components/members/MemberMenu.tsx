import type { RosterEntry } from '@campus/contract/admin';
import type { ReactNode } from 'react';
import ActionSheet, { type SheetAction } from '@/components/ui/ActionSheet';
import { release, setAdmin, setSuspended } from './standing';

interface Props {
  entry: RosterEntry | undefined;
  onEdit: (entry: RosterEntry) => void;
  onClose: () => void;
}

function actionsFor(entry: RosterEntry, onEdit: Props['onEdit']): (SheetAction | false)[] {
  const { userId, isAdmin } = entry;
  const suspended = entry.status === 'suspended';
  return [
    { label: 'Edit details', icon: 'create', onPress: () => onEdit(entry) },
    (isAdmin || !suspended) && {
      label: isAdmin ? 'Remove as admin' : 'Make school admin',
      icon: 'shield-checkmark',
      onPress: () => setAdmin(entry, !isAdmin),
    },
    {
      label: suspended ? 'Restore' : 'Suspend',
      icon: suspended ? 'refresh' : 'ban',
      destructive: !suspended,
      onPress: () => setSuspended(entry, !suspended),
    },
    userId !== null && {
      label: 'Release entry',
      description: 'Lets a new account verify as this person',
      icon: 'unlink',
      destructive: true,
      onPress: () => release(entry, userId),
    },
  ];
}

export default function MemberMenu({ entry, onEdit, onClose }: Props): ReactNode {
  return (
    <ActionSheet
      visible={!!entry}
      title={entry?.realName ?? ''}
      actions={entry ? actionsFor(entry, onEdit) : []}
      onClose={onClose}
    />
  );
}
