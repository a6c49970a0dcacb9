import { ORG_ROLES, orgRoutes, roleAllows, type OrgRole } from '@campus/contract/orgs';
import { useState, type ReactNode } from 'react';
import ListCard from '@/components/ui/ListCard';
import PersonPicker from '@/components/people/PersonPicker';
import ActionSheet from '@/components/ui/ActionSheet';
import Button from '@/components/ui/Button';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { confirm, toast, toastError } from '@/store/feedback.store';
import { setOrgRole } from '@/store/orgs.store';
import { useSession } from '@/store/session.store';
import { space } from '@/theme';
import { ORG_ROLE_LABELS } from '../org-labels';
import RoleHolderRow from '../RoleHolderRow';
import type { PageProps } from './ManageScreen';

interface Subject {
  id: string;
  displayName: string;
  orgRole?: OrgRole;
}

export default function RolesPage({ org, header }: PageProps): ReactNode {
  const query = usePagedQuery(orgRoutes.roles, { params: { id: org.id }, query: {} });
  const myId = useSession(state => state.account?.id);
  const isOwner = roleAllows(org.myRole, 'configure');
  const [holder, setHolder] = useState<Subject>();
  const [choosingRole, setChoosingRole] = useState(false);
  const [newRole, setNewRole] = useState<OrgRole>();

  async function change({ id, displayName }: Subject, role: OrgRole | null): Promise<void> {
    const outcome = role
      ? `${displayName} is now ${role === 'moderator' ? 'a' : 'an'} ${role}`
      : `${displayName} no longer has a role`;
    const mine = id === myId && role !== org.myRole;
    const question = {
      title: mine ? `Give up your ${org.myRole} role?` : `Remove ${displayName}?`,
      message: 'Only an owner can give the role back.',
      action: mine ? 'Give up' : 'Remove',
      destructive: true,
    };
    if ((mine || !role) && !(await confirm(question))) return;
    await setOrgRole(org, id, role).then(({ queued }) => queued || toast(outcome), toastError);
  }

  const add = (
    <Button icon="person-add" label="Add a person" onPress={() => setChoosingRole(true)} />
  );
  return (
    <Screen header={header} footer={isOwner && add}>
      <PagedList
        query={query}
        gap={space.sm}
        header={!isOwner && <Text>Only an owner can change other people&apos;s roles.</Text>}
        renderItem={item => (
          <ListCard>
            <RoleHolderRow holder={item} onPress={() => setHolder(item)} />
          </ListCard>
        )}
        empty={{ icon: 'people', title: 'Nobody holds a role' }}
      />
      {holder && (
        <ActionSheet
          visible
          title={holder.displayName}
          onClose={() => setHolder(undefined)}
          actions={[
            ...ORG_ROLES.filter(role => isOwner && role !== holder.orgRole).map(role => ({
              label: `Make ${role}`,
              description: ORG_ROLE_LABELS[role].may,
              onPress: () => change(holder, role),
            })),
            { label: 'Remove role', destructive: true, onPress: () => change(holder, null) },
          ]}
        />
      )}
      <ActionSheet
        visible={choosingRole}
        title="Add a person as"
        onClose={() => setChoosingRole(false)}
        actions={ORG_ROLES.map(role => ({
          label: ORG_ROLE_LABELS[role].name,
          description: ORG_ROLE_LABELS[role].may,
          onPress: () => setNewRole(role),
        }))}
      />
      {newRole && (
        <PersonPicker
          visible
          title={`Choose the new ${newRole}`}
          onClose={() => setNewRole(undefined)}
          onPick={person => change(person, newRole).then(() => setNewRole(undefined))}
        />
      )}
    </Screen>
  );
}
