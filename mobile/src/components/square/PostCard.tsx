import type { PostSummary } from '@campus/contract/square';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { plural } from '@/lib/plural';
import { space } from '@/theme';
import Byline from './Byline';
import ImageGrid from './ImageGrid';
import LikeButton from './LikeButton';
import PostFacts from './PostFacts';

const IMAGES_SHOWN = 3;

interface Props {
  post: PostSummary;
  /** In place of the likes and comments. */
  footer?: ReactNode;
}

export default function PostCard({ post, footer }: Props): ReactNode {
  const router = useRouter();
  const open = (): void => router.push(`/post/${post.id}`);
  const reactions = post.status === 'published' && (
    <ChipRow wrap flush>
      <LikeButton post={post} />
      <Chip icon="chatbubble-outline" label={plural(post.commentCount, 'comment')} onPress={open} />
    </ChipRow>
  );
  return (
    <Card role="article" aria-label={post.title}>
      <Touchable onPress={open} style={styles.summary}>
        <Byline of={post} />
        <Text variant="rowTitle">{post.title}</Text>
        {post.excerpt ? <Text numberOfLines={3}>{post.excerpt}</Text> : null}
        <ImageGrid urls={post.images.slice(0, IMAGES_SHOWN)} />
        <PostFacts post={post} />
      </Touchable>
      {footer ?? reactions}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
});
