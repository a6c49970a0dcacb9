import type { RoleHolder } from '@campus/contract/orgs';
import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import Row from '@/components/ui/Row';
import { ORG_ROLE_LABELS } from './org-labels';

interface Props {
  holder: RoleHolder;
  onPress?: () => void;
}

export default function RoleHolderRow({ holder, onPress }: Props): ReactNode {
  return (
    <Row
      title={holder.displayName}
      subtitle={ORG_ROLE_LABELS[holder.orgRole].name + (holder.suspended ? ' · Suspended' : '')}
      leading={<Avatar name={holder.displayName} url={holder.avatarUrl} />}
      onPress={onPress}
    />
  );
}
