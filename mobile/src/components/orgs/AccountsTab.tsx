import { orgRoutes, type OrgSummary, type RecommendedOrg } from '@campus/contract/orgs';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Section from '@/components/ui/Section';
import { useQuery } from '@/hooks/useQuery';
import { plural } from '@/lib/plural';
import { ORG_KIND_LABELS } from './org-labels';
import OrgMatrix from './OrgMatrix';
import OrgRow from './OrgRow';

const reasonFor = ({ peers, kind, followers }: RecommendedOrg): string =>
  peers
    ? `Followed by ${plural(peers, 'person', 'people')} in your major or grade`
    : `${ORG_KIND_LABELS[kind].one} · ${plural(followers, 'follower')}`;

export default function AccountsTab(): ReactNode {
  const router = useRouter();
  const { data, refresh } = useQuery(orgRoutes.recommended);
  const open = ({ id }: OrgSummary): void => router.push(`/org/${id}`);
  return (
    <OrgMatrix
      onPick={open}
      onRefresh={refresh}
      header={
        !!data?.orgs.length && (
          <Section title="Recommended">
            {data.orgs.map(org => (
              <OrgRow key={org.id} org={org} subtitle={reasonFor(org)} onPress={() => open(org)} />
            ))}
          </Section>
        )
      }
    />
  );
}
