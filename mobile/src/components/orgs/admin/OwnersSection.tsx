import { orgRoutes, type Org } from '@campus/contract/orgs';
import type { Person } from '@campus/contract/people';
import { useState, type ReactNode } from 'react';
import PersonPicker from '@/components/people/PersonPicker';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import StaleBanner from '@/components/ui/StaleBanner';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { confirm, toast, toastError } from '@/store/feedback.store';
import { ORG_QUERIES } from '@/store/orgs.store';
import { write } from '@/store/writes.store';
import RoleHolderRow from '../RoleHolderRow';

export default function OwnersSection({ org }: { org: Org }): ReactNode {
  const params = { id: org.id };
  const roles = usePagedQuery(orgRoutes.roles, { params, query: {} });
  const [picking, setPicking] = useState(false);

  async function replaceOwner({ id, displayName }: Person): Promise<void> {
    const agreed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: 'Every present owner loses their role. Editors and moderators stay.',
      action: 'Make owner',
    });
    if (!agreed) return;
    setPicking(false);
    await write(
      orgRoutes.replaceOwner,
      { params, body: { userId: id } },
      { label: `The owner of ${org.name}`, refresh: ORG_QUERIES }
    ).then(({ queued }) => queued || toast(`${displayName} now owns ${org.name}`), toastError);
  }

  return (
    <>
      <StaleBanner query={roles} />
      <Section title="Who runs it">
        {roles.items.map(holder => (
          <RoleHolderRow key={holder.id} holder={holder} />
        ))}
        {roles.hasMore && <Row title="Show more" onPress={roles.loadMore} />}
        <Row icon="key" title="Replace the owner" onPress={() => setPicking(true)} />
      </Section>
      <PersonPicker
        visible={picking}
        title="Choose the new owner"
        onPick={replaceOwner}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
