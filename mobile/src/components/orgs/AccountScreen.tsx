import { orgRoutes } from '@campus/contract/orgs';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import OrgPostList from '@/components/square/OrgPostList';
import Button from '@/components/ui/Button';
import Header from '@/components/ui/Header';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { useQuery } from '@/hooks/useQuery';
import OrgProfile from './OrgProfile';

export default function AccountScreen(): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(orgRoutes.get, { params: { id } });
  const manage = query.data?.org.myRole && (
    <Button
      small
      variant="tinted"
      label="Manage"
      onPress={() => router.push(`/org/${id}/manage`)}
    />
  );
  return (
    <Screen
      header={
        <Header title={query.data?.org.name ?? 'Account'} parent="/square" actions={manage} />
      }
    >
      <QueryView query={query}>
        {({ org }) => <OrgPostList orgId={org.id} header={<OrgProfile org={org} />} />}
      </QueryView>
    </Screen>
  );
}
