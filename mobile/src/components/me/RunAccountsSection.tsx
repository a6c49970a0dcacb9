import { orgRoutes } from '@campus/contract/orgs';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import OrgRow from '@/components/orgs/OrgRow';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import { usePagedQuery } from '@/hooks/usePagedQuery';

/** The way to Account manage for whoever holds a role in an organisation. */
export default function RunAccountsSection(): ReactNode {
  const router = useRouter();
  const { items, hasMore, loadMore } = usePagedQuery(orgRoutes.mine);
  if (!items.length) return null;
  return (
    <Section title="Accounts I run">
      {items.map(org => (
        <OrgRow key={org.id} org={org} onPress={() => router.push(`/org/${org.id}/manage`)} />
      ))}
      {hasMore && <Row title="Show more" onPress={loadMore} />}
    </Section>
  );
}
