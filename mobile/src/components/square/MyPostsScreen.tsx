import { squareRoutes } from '@campus/contract/square';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Feed from './Feed';

export default function MyPostsScreen(): ReactNode {
  return (
    <Screen header={<Header title="My posts" subtitle="Open one to delete it" parent="/me" />}>
      <Feed
        route={squareRoutes.myPosts}
        about="Your posts are listed here, also while they wait for review."
      />
    </Screen>
  );
}
