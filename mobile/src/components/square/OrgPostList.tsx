import { squareRoutes } from '@campus/contract/square';
import type { ReactNode } from 'react';
import PagedList from '@/components/ui/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import PostCard from './PostCard';

interface Props {
  orgId: string;
  header?: ReactNode;
  /** Also lists the posts that are not published. */
  manage?: boolean;
}

export default function OrgPostList({ orgId, header, manage }: Props): ReactNode {
  const posts = usePagedQuery(squareRoutes.orgPosts, {
    params: { id: orgId },
    query: { show: manage ? 'all' : 'published' },
  });
  return (
    <PagedList
      query={posts}
      header={header}
      renderItem={post => <PostCard post={post} />}
      empty={{
        icon: 'newspaper',
        title: 'No posts yet',
        message: "This account's posts appear here.",
      }}
    />
  );
}
