import { roleAllows } from '@campus/contract/orgs';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import OrgPostList from '@/components/square/OrgPostList';
import Banner from '@/components/ui/Banner';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import type { PageProps } from './ManageScreen';

export default function PostsPage({ org, header }: PageProps): ReactNode {
  const router = useRouter();
  const publishes = roleAllows(org.myRole, 'publish');
  const actions = publishes ? (
    <Section>
      <Row
        icon="create"
        title="New post"
        subtitle="Shown in the Square"
        onPress={() => router.push(`/compose?orgId=${org.id}`)}
      />
      <Row
        icon="megaphone"
        tone="amber"
        title="Send a notice"
        subtitle="Reaches every follower in Messages"
        onPress={() => router.push(`/conversation/${org.id}`)}
      />
    </Section>
  ) : (
    <Banner rounded icon="shield-checkmark" text="As a moderator, open a post to hide comments." />
  );
  return (
    <Screen header={header}>
      <OrgPostList orgId={org.id} manage={publishes} header={actions} />
    </Screen>
  );
}
