import { orgRoutes, roleAllows, type Org } from '@campus/contract/orgs';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import EmptyState from '@/components/ui/EmptyState';
import Header from '@/components/ui/Header';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { useQuery } from '@/hooks/useQuery';
import BrandingPage from './BrandingPage';
import FollowersPage from './FollowersPage';
import PostsPage from './PostsPage';
import RolesPage from './RolesPage';

const PAGES = [
  { value: 'posts', label: 'Posts', Page: PostsPage, ownersOnly: false },
  { value: 'roles', label: 'Roles', Page: RolesPage, ownersOnly: false },
  { value: 'branding', label: 'Branding', Page: BrandingPage, ownersOnly: true },
  { value: 'followers', label: 'Followers', Page: FollowersPage, ownersOnly: true },
];

export interface PageProps {
  org: Org;
  header: ReactNode;
}

export default function ManageScreen(): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(orgRoutes.get, { params: { id } });
  const [chosen, setChosen] = useState('posts');
  const org = query.data?.org;
  const titles = { title: 'Manage account', subtitle: org?.name, parent: `/org/${id}` } as const;

  if (!org?.myRole) {
    return (
      <Screen header={<Header {...titles} />}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="lock-closed"
              title="You have no role in this account"
              message="Its owner or a school admin can give you one."
              action={{ label: 'Open its page', onPress: () => router.dismissTo(`/org/${id}`) }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const pages = PAGES.filter(page => !page.ownersOnly || roleAllows(org.myRole, 'configure'));
  const { Page, value } = pages.find(page => page.value === chosen) ?? pages[0]!;
  const header = (
    <Header {...titles}>
      <ChipRow wrap role="tablist">
        {pages.map(page => (
          <Chip
            key={page.value}
            role="tab"
            label={page.label}
            selected={page.value === value}
            onPress={() => setChosen(page.value)}
          />
        ))}
      </ChipRow>
    </Header>
  );
  return <Page org={org} header={header} />;
}
