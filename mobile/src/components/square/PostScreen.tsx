import { squareRoutes } from '@campus/contract/square';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import Header from '@/components/ui/Header';
import PagedList from '@/components/ui/PagedList';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { isNotFound } from '@/lib/api-error';
import { forgetPost } from '@/store/square.store';
import CommentCard from './CommentCard';
import CommentComposer from './CommentComposer';
import PostArticle from './PostArticle';
import PostMenu from './PostMenu';

export default function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(squareRoutes.post, { params: { id } });
  const comments = usePagedQuery(squareRoutes.comments, { params: { id }, query: {} });
  const post = query.data?.post;
  const isOpen = post?.status === 'published';
  // An error from an earlier visit proves nothing: a hidden post can be restored.
  const [earlierError] = useState(query.error);
  const isGone = query.error !== earlierError && isNotFound(query.error);
  useEffect(() => {
    if (isGone) forgetPost(id);
  }, [isGone, id]);
  async function refresh(): Promise<void> {
    await Promise.all([query.refresh(), comments.refresh()]);
  }
  return (
    <Screen
      scroll={!post}
      header={
        <Header
          title={post?.isQuestion ? 'Question' : 'Post'}
          parent="/square"
          actions={post && <PostMenu post={post} />}
        />
      }
      footer={isOpen && <CommentComposer post={post} />}
    >
      {post ? (
        <PagedList
          query={{ ...comments, refresh }}
          header={<PostArticle post={post} />}
          renderItem={comment => (
            <CommentCard key={comment.id} comment={comment} canHide={post.canHideComments} />
          )}
          empty={{
            icon: 'chatbox-ellipses',
            title: post.isQuestion ? 'No answers yet' : 'No comments yet',
            message: isOpen
              ? 'Be the first to write one.'
              : 'Comments are open while a post is published.',
          }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
