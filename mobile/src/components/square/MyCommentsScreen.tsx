import { squareRoutes } from '@campus/contract/square';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Header from '@/components/ui/Header';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { colors, sizes } from '@/theme';
import CommentCard from './CommentCard';

export default function MyCommentsScreen(): ReactNode {
  const router = useRouter();
  const comments = usePagedQuery(squareRoutes.myComments);
  return (
    <Screen header={<Header title="My comments" parent="/me" />}>
      <PagedList
        query={comments}
        renderItem={comment => (
          <CommentCard comment={comment}>
            {comment.postTitle === null ? (
              <Text variant="meta">Its post is no longer shown.</Text>
            ) : (
              <Touchable
                role="link"
                onPress={() => router.push(`/post/${comment.postId}`)}
                style={styles.link}
              >
                <Text variant="label" color={colors.brand}>
                  On “{comment.postTitle}”
                </Text>
              </Touchable>
            )}
          </CommentCard>
        )}
        empty={{
          icon: 'chatbox-ellipses',
          title: 'No comments yet',
          message: 'Your comments and answers are listed here.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, justifyContent: 'center' },
});
