import { squareRoutes } from '@campus/contract/square';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import AccountsTab from '@/components/orgs/AccountsTab';
import ResourceList from '@/components/resources/ResourceList';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import Feed from './Feed';

const PAGES = {
  Feed: (
    <Feed
      route={squareRoutes.feed}
      about="Posts from the square and from the accounts that you follow appear here."
    />
  ),
  Accounts: <AccountsTab />,
  'External resources': <ResourceList />,
};
type PageName = keyof typeof PAGES;

export default function SquareScreen(): ReactNode {
  const router = useRouter();
  const [page, setPage] = useState<PageName>('Feed');
  const compose = (
    <IconButton
      icon="add"
      label="New post"
      variant="primary"
      onPress={() => router.push('/compose')}
    />
  );
  return (
    <Screen
      tab
      header={
        <Header large title="Square" actions={compose}>
          <ChipRow wrap>
            {(Object.keys(PAGES) as PageName[]).map(name => (
              <Chip
                key={name}
                label={name}
                selected={name === page}
                onPress={() => setPage(name)}
              />
            ))}
          </ChipRow>
        </Header>
      }
    >
      {PAGES[page]}
    </Screen>
  );
}
