import type { squareRoutes } from '@campus/contract/square';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import PagedList from '@/components/ui/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import PostCard from './PostCard';

interface Props {
  route: typeof squareRoutes.feed | typeof squareRoutes.myPosts;
  /** What the list will hold, for when it is empty. */
  about: string;
}

export default function Feed({ route, about }: Props): ReactNode {
  const router = useRouter();
  const posts = usePagedQuery(route);
  const action = { label: 'Write a post', onPress: () => router.push('/compose') };
  return (
    <PagedList
      query={posts}
      renderItem={post => <PostCard post={post} />}
      empty={{ icon: 'newspaper', title: 'No posts yet', message: about, action }}
    />
  );
}
